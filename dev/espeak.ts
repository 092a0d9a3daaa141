import runEspeak from 'espeak-ng';

/** Runs the espeak-ng command on `text` and returns its WAV file. */
export async function espeak(
  wasm: WebAssembly.Module,
  options: string[],
  text: string
): Promise<Uint8Array<ArrayBuffer>> {
  const { FS } = await runEspeak({
    arguments: [...options, '-b', '1', '-w', 'speech.wav', '--', text],
    instantiateWasm(imports, receive) {
      void WebAssembly.instantiate(wasm, imports).then(receive);
      return {};
    },
    // Its own way of ending sets the process's exit code.
    quit(_status, exit) {
      throw exit;
    },
  });
  return FS.readFile('speech.wav');
}
