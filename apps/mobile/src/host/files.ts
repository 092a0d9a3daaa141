/** The app's private folder. Paths are relative to it, as in `pictures/a1.jpg`. */
export interface Files {
  /** Rejects if the file is missing. */
  read(path: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Makes any missing folders. */
  write(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Succeeds if the file is already gone. */
  remove(path: string): Promise<void>;
  /** The paths of all the files under a folder, which need not exist. */
  list(folder: string): Promise<string[]>;
  /** An address from which an image view can load the file. Rejects if the file is missing. */
  uri(path: string): Promise<string>;
}
