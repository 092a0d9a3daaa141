/** The files that word prediction reads, one for each language. */
export interface Packs {
  /** Rejects where the language has no pack, or where it cannot be had just now. */
  read(language: string): Promise<Uint8Array>;
  /** Drops a copy that turned out to be damaged, so that the next read gets a fresh one. */
  discard?(language: string): Promise<void>;
}
