export interface Languages {
  /** The phone's language list, as "de-CH". One chosen for Roust alone is first. */
  preferred(): string[];
}
