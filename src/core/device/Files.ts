interface ChosenFile {
  /** Not every source tells. */
  bytes: number | null;
  /** Gives null as soon as the file proves longer than `maxBytes`. */
  readText(maxBytes: number): Promise<string | null>;
}

/** The user's own files, through the phone's chooser. Roust sees no others. */
export interface Files {
  /** Offers every type of file. Gives null if the user backs out. */
  choose(): Promise<ChosenFile | null>;
  /** Gives false if the user backs out, and rejects if the write fails. */
  saveJson(name: string, text: string): Promise<boolean>;
}
