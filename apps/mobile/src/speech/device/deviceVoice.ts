import { defineService, LATE, within, type Voice } from '../../host';
import { localeOf, settingsOf } from '../../settings';
import { voicesToTry } from './voiceChoice';
import { voiceListOf } from './voiceList';

const START_TIMEOUT_MS = 2500;
const MOST_VOICES_TRIED = 3;
/** How long a voice that failed stays at the back of the line. */
const DISTRUST_MS = 60_000;

/** Longer than any real voice takes, digits and Chinese characters included. */
const longestSpeechMs = (text: string, rate: number): number =>
  3000 + (text.length * 150 + (text.match(/[^\p{Ll}\s]/gu)?.length ?? 0) * 600) / rate;

/** Voices announce a lone capital as "capital I". */
export const asWord = (text: string): string =>
  /^\P{L}*\p{Lu}\P{L}*$/u.test(text) ? text.toLowerCase() : text;

/** Resolves to false if nothing could be heard. `isWanted` turns false once the user stops it. */
export type Speaker = (text: string, isWanted: () => boolean) => Promise<boolean>;

/** Speaks with the chosen local voice, passing to the next if it is missing, hangs or fails. */
export const deviceVoiceOf = defineService<Speaker>(host => {
  const settings = settingsOf(host).state;
  const list = voiceListOf(host);
  const failedAt = new Map<string, number>();

  function candidates(): Voice[] {
    const { language } = localeOf(host).state.getState();
    const chosenId = settings.getState().voiceIds[language.code];
    const distrust = ({ id }: Voice): number =>
      Number(host.clock.elapsed() - (failedAt.get(id) ?? -Infinity) < DISTRUST_MS);
    return voicesToTry(list.state.getState().voices ?? [], language, host.languageTags, chosenId)
      .sort((a, b) => distrust(a) - distrust(b))
      .slice(0, MOST_VOICES_TRIED);
  }

  async function finishes(voice: Voice, text: string): Promise<boolean> {
    const rate = settings.getState().speechRate;
    let started = false;
    const speaking = host.voices.speak({ text, voice, rate, onStart: () => (started = true) });
    if ((await within(START_TIMEOUT_MS, speaking)) !== LATE) return true;
    return started && (await within(longestSpeechMs(text, rate), speaking)) !== LATE;
  }

  return async (text, isWanted) => {
    let voices = candidates();
    if (voices.length === 0) {
      await list.refresh();
      voices = candidates();
    }
    for (const voice of voices) {
      if (!isWanted()) break;
      const finished = await finishes(voice, asWord(text)).catch(() => false);
      if (finished || !isWanted()) return true;
      failedAt.set(voice.id, host.clock.elapsed());
      host.voices.stop();
    }
    return false;
  };
});
