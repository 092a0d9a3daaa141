import type { ReactNativeTts, Voice as EngineVoice } from 'react-native-tts';
import type { DeviceVoices, Utterance, Voice } from '../host';
import { onReturn, type AppState } from './appState';
import type { System } from './system';

type Progress = 'tts-start' | 'tts-finish' | 'tts-cancel' | 'tts-error';

interface Turn {
  /** The engine's name for the utterance, once it has been handed over. */
  id?: Promise<string | number>;
  /** Android names an utterance by its text, so the end of a stopped one looks like its repeat's. */
  awaitsOwnStart: boolean;
  utterance: Utterance;
  end(): void;
  fail(error: unknown): void;
}

const ANDROID_HIGH_QUALITY = 400;
/** Apple's robotic and novelty voices, which it rates the same as its usual ones. */
const APPLE_ODDITY = /^com\.apple\.(speech\.synthesis|eloquence)\./;

const describeVoice = (voice: EngineVoice, system: System): Voice => ({
  id: voice.id,
  // Android's names are codes, such as en-us-x-sfg-local.
  name: system === 'ios' ? voice.name : '',
  language: voice.language,
  local: !voice.networkConnectionRequired && !voice.notInstalled,
  preferred:
    system === 'ios' ? !APPLE_ODDITY.test(voice.id) : voice.quality >= ANDROID_HIGH_QUALITY,
});

/** iOS's scale runs from 0 to 1. The usual pace is 0.5, and it climbs steeply from there. */
const appleRate = (rate: number): number => (rate <= 1 ? rate / 2 : 0.5 + (rate - 1) / 6);

export function createVoices(
  tts: ReactNativeTts,
  appState: AppState,
  system: System
): DeviceVoices {
  let current: Turn | undefined;
  let engineVoice: { id: string; chosen: Promise<unknown> } | undefined;
  let listing: Promise<EngineVoice[]> | undefined;
  const stoppedTexts = new Set<string>();

  function follow(turn: Turn, progress: Progress): void {
    if (turn !== current) return;
    if (progress === 'tts-start') {
      turn.awaitsOwnStart = false;
      turn.utterance.onStart();
    } else if (!turn.awaitsOwnStart) {
      current = undefined;
      stoppedTexts.clear();
      if (progress === 'tts-error') turn.fail(new Error('The voice failed'));
      else turn.end();
    }
  }

  function listen(progress: Progress): void {
    tts.addEventListener(progress, ({ utteranceId }) => {
      const turn = current;
      // An event can overtake the answer that names its utterance.
      turn?.id?.then(id => id === utteranceId && follow(turn, progress), turn.fail);
    });
  }

  async function begin(turn: Turn): Promise<void> {
    const { text, voice, rate } = turn.utterance;
    // Android searches all of its voices for each choice, so a tap makes one only on a change.
    if (engineVoice?.id !== voice.id)
      engineVoice = { id: voice.id, chosen: tts.setDefaultVoice(voice.id) };
    // Speaking before the choice holds could send the text to the engine's own, network, voice.
    await Promise.all([
      engineVoice.chosen,
      tts.setDefaultRate(system === 'ios' ? appleRate(rate) : rate, true),
    ]);
    if (turn !== current) return;
    turn.id = Promise.resolve(tts.speak(text));
    await turn.id;
  }

  /** Android drops an engine for good when it is updated or killed. It then lists no voices. */
  async function listOrReconnect(): Promise<EngineVoice[]> {
    const voices = await tts.voices().catch(() => []);
    if (voices.length > 0) return voices;
    const engine = (await tts.engines()).find(each => each.default);
    if (!engine) return [];
    engineVoice = undefined;
    await tts.setDefaultEngine(engine.name);
    return tts.voices();
  }

  const liveVoices = (): Promise<EngineVoice[]> =>
    (listing ??= listOrReconnect().finally(() => (listing = undefined)));

  async function beginAgain(turn: Turn): Promise<void> {
    engineVoice = turn.id = undefined;
    await liveVoices();
    if (turn === current) await begin(turn);
  }

  void tts.setIgnoreSilentSwitch('ignore');
  listen('tts-start');
  listen('tts-finish');
  listen('tts-cancel');
  // iOS has no such event, and reports a listener for it as a fault.
  if (system === 'android') listen('tts-error');

  return {
    async list() {
      await Promise.allSettled([tts.getInitStatus()]);
      const voices = await liveVoices();
      // Android lists them in no fixed order, and the first one is the default.
      return voices
        .sort((a, b) => b.quality - a.quality || (a.id < b.id ? -1 : 1))
        .map(voice => describeVoice(voice, system));
    },
    // Neither system says when a voice is installed, but that happens outside the app.
    onListChange: listener => void onReturn(appState, listener),
    speak: utterance =>
      new Promise((end, fail) => {
        const turn = { utterance, end, fail, awaitsOwnStart: stoppedTexts.has(utterance.text) };
        current = turn;
        begin(turn)
          .catch(() => beginAgain(turn))
          .catch((error: unknown) => {
            engineVoice = undefined;
            fail(error);
          });
      }),
    stop() {
      if (current?.id) stoppedTexts.add(current.utterance.text);
      current?.end();
      current = undefined;
      // Android refuses while its engine is starting, when there is nothing to stop.
      void Promise.allSettled([tts.stop(false)]);
    },
  };
}
