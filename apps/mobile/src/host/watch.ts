/** `away` is a watch that has the app, and cannot be sent anything until it is near. */
export type Pairing = 'none' | 'noApp' | 'away' | 'ready';

export interface Watch {
  pairing(): Promise<Pairing>;
  /** Calls back whenever the pairing may have changed, or a watch may lack the list. */
  onChange(listener: () => void): void;
  /** Hands over the whole list, in place of any earlier one. Rejects if the system refuses it. */
  send(message: string): Promise<void>;
  /** A stored picture as a JPEG in base64, with no side over `maxSide`. */
  thumbnail(uri: string, maxSide: number): Promise<string>;
}
