import { MAX_TEXT_CHARACTERS } from '@vireo/contracts/allowance';
import { createStore, type StoreApi } from 'zustand';
import { defineService } from '../host';
import { noticesOf } from '../notices';
import { deviceVoiceOf } from './deviceVoice';
import { createLoudness } from './loudness';
import { passagesOf } from './passages';

/**
 * A tapped `word` waits its turn. The others replace whatever is being said: `message` is the
 * draft, `sample` tries a device voice, and `phrase` is anything else that is said whole.
 */
export type SpeechKind = 'word' | 'message' | 'phrase' | 'emergency' | 'sample';

interface Job {
  text: string;
  kind: SpeechKind;
  /** What to put on screen if it cannot be heard. */
  shownText: string;
}

interface SpeechState {
  speaking: SpeechKind | null;
  /** Text that fills the screen, and whether that is because it could not be spoken. */
  shown: { text: string; unheard: boolean } | null;
}

export interface Speech {
  state: StoreApi<SpeechState>;
  /** Starts speaking before it returns, unless it has to wait its turn. */
  say(text: string, kind: SpeechKind, shownText?: string): void;
  stop(): void;
  show(text: string | null): void;
}

/** With more than this waiting, the oldest is dropped, so speech never lags far behind the hand. */
const MOST_WORDS_WAITING = 3;
const NO_VOICE_REMINDER_MS = 5 * 60_000;

export const speechOf = defineService<Speech>(host => {
  const state = createStore<SpeechState>(() => ({ speaking: null, shown: null }));
  const speak = deviceVoiceOf(host);
  const setLoud = createLoudness(host.volume);
  let current: Job | undefined;
  let waiting: Job[] = [];
  let remindedAt = -Infinity;

  function reportUnheard({ kind, shownText }: Job): void {
    if (kind !== 'word') return state.setState({ shown: { text: shownText, unheard: true } });
    // The strip already shows a tapped word, and covering the board would stop the sentence.
    waiting = [];
    if (host.clock.elapsed() - remindedAt < NO_VOICE_REMINDER_MS) return;
    remindedAt = host.clock.elapsed();
    noticesOf(host).show('speech.noVoice');
  }

  async function utter(job: Job): Promise<void> {
    const isWanted = (): boolean => current === job;
    for (const passage of passagesOf(job.text, MAX_TEXT_CHARACTERS)) {
      const heard = await speak(passage, isWanted);
      if (!isWanted()) return;
      if (heard) continue;
      reportUnheard(job);
      break;
    }
    start(waiting.shift());
  }

  function start(job: Job | undefined): void {
    current = job;
    if (job) void utter(job);
    setLoud(job?.kind === 'emergency');
    state.setState({ speaking: job?.kind ?? null });
  }

  function replace(job: Job | undefined): void {
    waiting = [];
    if (current) host.voices.stop();
    start(job);
  }

  return {
    state,
    say(text, kind, shownText = text) {
      if (!text.trim()) return;
      const job = { text, kind, shownText };
      if (kind === 'word' && current) waiting = [...waiting, job].slice(-MOST_WORDS_WAITING);
      else replace(job);
    },
    stop: () => replace(undefined),
    show: text => state.setState({ shown: text === null ? null : { text, unheard: false } }),
  };
});
