declare module 'espeak-ng' {
  interface Options {
    arguments: string[];
    locateFile?(name: string): string;
    instantiateWasm?(
      imports: WebAssembly.Imports,
      receive: (instance: WebAssembly.Instance) => void
    ): object;
    quit?(status: number, exit: unknown): void;
  }

  /** Runs the espeak-ng command once, on a file system of its own. */
  export default function runEspeak(
    options: Options
  ): Promise<{ FS: { readFile(path: string): Uint8Array<ArrayBuffer> } }>;
}
