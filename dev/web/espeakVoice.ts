import type { DeviceVoices, Voice } from '@vireo/mobile/host';
import { createAudioPlayer } from '@vireo/web';
import wasmUrl from 'espeak-ng/dist/espeak-ng.wasm?url';
import { espeak } from '../espeak';

const TAGS = 'en-US es fr de it pt nl pl ro ru uk tr ar he hi id vi ja ko sv cs da cmn yue';

const standIns = TAGS.split(' ').map((language): Voice => ({
  id: `espeak:${language}`,
  name: 'eSpeak',
  language,
  local: true,
  preferred: false,
}));

let compiled: Promise<WebAssembly.Module> | undefined;
const compile = (): Promise<WebAssembly.Module> =>
  (compiled ??= WebAssembly.compileStreaming(fetch(wasmUrl)));

/** Gives a machine with no local voice one that speaks real words. */
export function withEspeak(device: DeviceVoices): DeviceVoices {
  const player = createAudioPlayer();
  let turn = 0;
  return {
    onListChange: device.onListChange,
    async list() {
      const own = await device.list();
      if (own.some(voice => voice.local)) return own;
      void compile();
      return standIns;
    },
    async speak(utterance) {
      const { text, voice, rate, onStart } = utterance;
      if (!standIns.includes(voice)) return device.speak(utterance);
      const ownTurn = ++turn;
      onStart();
      const clip = await espeak(await compile(), ['-v', voice.language.toLowerCase()], text);
      if (ownTurn === turn) await player.play(clip, rate);
    },
    stop() {
      turn++;
      player.stop();
      device.stop();
    },
  };
}
