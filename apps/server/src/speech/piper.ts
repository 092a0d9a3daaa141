import type { NaturalVoice } from '@vireo/contracts';
import * as z from 'zod/mini';
import { connectEngine } from '../engine';
import type { SpeechEngine } from '../services';

const TIMEOUT_MS = 15_000;
const VOICE_LIST_MS = 60_000;

const configsSchema = z.record(
  z.string(),
  z.object({ language: z.optional(z.object({ code: z.string() })) })
);

/** Ids read `en_GB-northern_english_male-medium`; a home-trained voice may name no language. */
function parseVoices(reply: Buffer): NaturalVoice[] {
  const configs = configsSchema.parse(JSON.parse(reply.toString()));
  const voices = Object.entries(configs).map(([id, config]) => {
    const [locale = id, speaker = id] = id.split('-');
    return {
      id,
      name: speaker.replaceAll('_', ' ').replace(/^./, first => first.toUpperCase()),
      language: (config.language?.code ?? locale).replaceAll('_', '-'),
    };
  });
  // One speaker often comes in several qualities, which a caregiver must be able to tell apart.
  return voices.map(voice => {
    const { id, name, language } = voice;
    const alike = voices.filter(other => other.name === name && other.language === language);
    return alike.length > 1 ? { ...voice, name: `${name} (${id.split('-').at(-1)})` } : voice;
  });
}

export function createPiper(url: string, timeoutMs: number = TIMEOUT_MS): SpeechEngine {
  const call = connectEngine('Piper', url, timeoutMs);
  let list: { voices: Promise<NaturalVoice[]>; staleAt: number } | undefined;

  return {
    listVoices() {
      if (!list || list.staleAt < performance.now()) {
        const voices = call('/voices').then(parseVoices);
        list = { voices, staleAt: performance.now() + VOICE_LIST_MS };
        voices.catch(() => (list = undefined));
      }
      return list.voices;
    },
    synthesize({ text, voice }, gone) {
      // Piper would read [[…]] as raw phonemes, and stop at a NUL.
      const words = text.replace(/\[{2,}|\]{2,}|\p{Cc}/gu, ' ');
      return call('/synthesize', { text: words, voice }, gone);
    },
  };
}
