import type { SpeechEngine } from '@vireo/server';
import { silentWav } from '../instantVoice';
import { espeakVoice } from '../voice';

const SAMPLE_BYTES = 2200;

/** What a clip from `labelledVoice` says, as in `en-wren-medium: more`. */
export const labelOf = (clip: Uint8Array): string =>
  Buffer.from(clip.subarray(-SAMPLE_BYTES)).toString().replace(/\0+$/, '');

/** An instant engine whose samples spell its voice and text, so a test can tell what was played. */
export const labelledVoice: SpeechEngine = {
  listVoices: espeakVoice.listVoices,
  async synthesize({ text, voice }) {
    const clip = silentWav(SAMPLE_BYTES);
    clip.write(`${voice}: ${text}`, clip.length - SAMPLE_BYTES);
    return /[\p{L}\p{N}]/u.test(text) ? clip : silentWav(0);
  },
};
