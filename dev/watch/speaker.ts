import type { WatchList } from '@vireo/contracts/watch';
import { createVoices } from '@vireo/web';
import { languageByCode } from '../../apps/mobile/src/i18n';
import { voicesFor } from '../../apps/mobile/src/speech';
import { withEspeak } from '../web/espeakVoice';

const voices = withEspeak(createVoices(window.speechSynthesis));
// Some browsers only start to load their voices when first asked.
void voices.list();

/** Rejects if no local voice said it. */
export async function say(text: string, { language, voiceTags, rate }: WatchList): Promise<void> {
  const wanted = { ...languageByCode(language), voiceTags };
  const [voice] = voicesFor(await voices.list(), wanted, navigator.languages);
  if (!voice) throw new Error('No local voice speaks this language');
  voices.stop();
  await voices.speak({ text, voice, rate, onStart() {} });
}
