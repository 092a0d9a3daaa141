export type PickedDocument =
  { outcome: 'picked'; bytes: Uint8Array<ArrayBuffer> } | { outcome: 'cancelled' | 'tooLarge' };

/** The user's own files, outside the app's folder. */
export interface Documents {
  /** Offers files of every type, and reads none past `maxBytes`. Rejects if it cannot be read. */
  pick(maxBytes: number): Promise<PickedDocument>;
  /**
   * Saves where the user chooses. False if they chose nowhere, and `unknown` if the device does not
   * say. Rejects if it cannot be written.
   */
  save(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<boolean | 'unknown'>;
}
