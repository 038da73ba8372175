export interface Picture {
  /** Safe as a file name, with no extension. */
  name: string;
  pngBase64: string;
}

/** Both resolve if the user backs out, and reject if the phone cannot do it. */
export interface Sharing {
  share(picture: Picture): Promise<void>;
  /** Not every phone's share sheet offers a printer. */
  print(picture: Picture): Promise<void>;
}
