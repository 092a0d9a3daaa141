import { MAX_TEXT_CHARACTERS } from '@vireo/contracts/allowance';
import { createStore, type StoreApi } from 'zustand';
import { defineService } from '../host';
import { noticesOf } from '../notices';
import { deviceVoiceOf } from './device/deviceVoice';
import { createLoudness } from './loudness';
import type { SpeechKind } from './kinds';
import { naturalVoiceOf, type Recital } from './natural/naturalVoice';
import { passagesOf } from './passages';

interface Job {
  text: string;
  kind: SpeechKind;
  /** What to put on screen if it cannot be heard. */
  shownText: string;
  recital: Recital | null;
}

interface SpeechState {
  speaking: SpeechKind | null;
  /** Text that fills the screen, and whether that is because it could not be spoken. */
  shown: { text: string; unheard: boolean } | null;
}

export interface Speech {
  state: StoreApi<SpeechState>;
  /** Starts speaking before it returns, unless it has to wait its turn or for a natural voice. */
  say(text: string, kind: SpeechKind, shownText?: string): void;
  stop(): void;
  show(text: string | null): void;
}

/** With more than this waiting, the oldest is dropped, so speech never lags far behind the hand. */
const MOST_WORDS_WAITING = 3;
const NO_VOICE_REMINDER_MS = 5 * 60_000;

/** The one way to speak: from the cache, else the natural voice, else the device voice. */
export const speechOf = defineService<Speech>(host => {
  const state = createStore<SpeechState>(() => ({ speaking: null, shown: null }));
  const speak = deviceVoiceOf(host);
  const natural = naturalVoiceOf(host);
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
    const unsaid = job.recital ? await job.recital(isWanted) : job.text;
    if (!isWanted()) return;
    for (const passage of passagesOf(unsaid, MAX_TEXT_CHARACTERS)) {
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
    if (current?.recital) host.audio.stop();
    start(job);
  }

  return {
    state,
    say(text, kind, shownText = text) {
      if (!text.trim()) return;
      const job = { text, kind, shownText, recital: natural(text, kind) };
      if (kind === 'word' && current) waiting = [...waiting, job].slice(-MOST_WORDS_WAITING);
      else replace(job);
    },
    stop: () => replace(undefined),
    show: text => state.setState({ shown: text === null ? null : { text, unheard: false } }),
  };
});
