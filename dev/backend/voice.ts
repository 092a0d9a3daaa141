import type { NaturalVoice } from '@vireo/contracts';
import type { SpeechEngine } from '@vireo/server';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

// No Cantonese, which Piper lacks too, and no Japanese, since espeak cannot read kanji.
const LANGUAGES = 'en es fr de it pt nl sv da pl cs ro ru uk tr ar he hi id vi ko zh';
const ESPEAK_NAMES: Record<string, string> = { en: 'en-us', zh: 'cmn' };
// Both are high and female, where espeak's default, the dev device voice, is low and male.
const SPEAKERS = { Wren: 'f3', Lark: 'f5' };

const VOICES = LANGUAGES.split(' ').flatMap(language =>
  Object.entries(SPEAKERS).map(([name, variant]) => ({
    id: `${language}-${name.toLowerCase()}-medium`,
    name,
    language,
    espeakName: `${ESPEAK_NAMES[language] ?? language}+${variant}`,
  }))
);

let compiled: Promise<WebAssembly.Module> | undefined;

/** 18 MB, so it is read on first use and compiled once. */
function espeakModule(): Promise<WebAssembly.Module> {
  const path = createRequire(import.meta.url).resolve('espeak-ng/dist/espeak-ng.wasm');
  return (compiled ??= readFile(path).then(bytes => WebAssembly.compile(bytes)));
}

export const espeakVoice: SpeechEngine = {
  listVoices: async () => VOICES.map(({ espeakName, ...voice }): NaturalVoice => voice),
  async synthesize({ text, voice }) {
    const espeakName = VOICES.find(({ id }) => id === voice)?.espeakName ?? voice;
    const [{ espeak }, wasm] = await Promise.all([import('../espeak'), espeakModule()]);
    return espeak(wasm, ['-v', espeakName, '-p', '65'], text);
  },
};
