import type { ReactNativeTts } from 'react-native-tts';
import type { System } from '../system';

const android = (id: string, more = {}) => ({
  ...{ id, name: id, language: 'en-US', quality: 400 },
  ...{ networkConnectionRequired: false, notInstalled: false, ...more },
});
const apple = (id: string, name: string) => ({ id, name, language: 'en-US', quality: 300 });

export const USUAL_VOICE = {
  ios: 'com.apple.voice.compact.en-US.Samantha',
  android: 'en-us-x-sfg-local',
};

const VOICES = {
  ios: [
    apple('com.apple.speech.synthesis.voice.Bubbles', 'Bubbles'),
    apple('com.apple.eloquence.en-US.Grandpa', 'Grandpa'),
    apple(USUAL_VOICE.ios, 'Samantha'),
  ],
  android: [
    android('en-us-x-iob-network', { networkConnectionRequired: true }),
    android('en-us-x-iog-local', { notInstalled: true }),
    android(USUAL_VOICE.android),
  ],
};

/** react-native-tts, patched, as TextToSpeech.m and TextToSpeechModule.java behave. */
export function fakeTts(system: System, { ready = true, hasEngine = true } = {}) {
  const listeners = new Map<string, (event: object) => void>();
  const spoken: { text: string; voice: string; rate: number; audible: boolean }[] = [];
  const queue: (string | number)[] = [];
  const unsent: [string, string | number][] = [];
  const awaitingEngine: (() => void)[] = [];
  const installed = [...VOICES[system]];
  const state = { ready, voice: "the engine's own", rate: 0, ignoresSwitch: false };

  /** An engine that has gone is still `ready`. One that was missing at the start refuses calls. */
  const link = { bound: hasEngine, refused: !hasEngine, hasEngine };

  const whenStarted =
    (action: (...args: never[]) => unknown) =>
    async (...args: never[]) => {
      if (!state.ready) throw new Error('not_ready');
      return action(...args);
    };

  const call = (action: (...args: never[]) => unknown) =>
    whenStarted((...args) => {
      if (link.refused) throw new Error('no_engine');
      return action(...args);
    });

  const library = {
    getInitStatus: async () =>
      state.ready ? call(() => true)() : new Promise<void>(resolve => awaitingEngine.push(resolve)),
    setIgnoreSilentSwitch: async (mode: string) => (state.ignoresSwitch = mode === 'ignore'),
    addEventListener(type: string, listener: (event: object) => void) {
      if (system === 'ios' && type === 'tts-error') throw new Error('Not a supported event type');
      listeners.set(type, listener);
    },
    voices: call(() => (link.bound ? [...installed] : [])),
    engines: whenStarted(() =>
      system === 'android' && link.hasEngine
        ? [{ name: 'com.google.android.tts', default: true }]
        : []
    ),
    setDefaultEngine: whenStarted(() => {
      Object.assign(link, { bound: true, refused: false });
      Object.assign(state, { voice: "the engine's own", rate: 0 });
    }),
    setDefaultVoice: call((id: string) => {
      if (!link.bound || !installed.some(voice => voice.id === id)) throw new Error('not_found');
      state.voice = id;
    }),
    setDefaultRate: call((rate: number, skipTransform: boolean) => {
      if (system === 'ios' && !(rate > 0 && rate < 1)) throw new Error('bad_rate');
      const transformed = rate < 0.5 ? rate * 2 : rate * 4 - 1;
      state.rate = system === 'android' && !skipTransform ? transformed : rate;
    }),
    speak: call((text: string) => {
      if (!link.bound) throw new Error('Unknown error code: -1');
      const audible = system === 'android' || state.ignoresSwitch;
      spoken.push({ text, voice: state.voice, rate: state.rate, audible });
      queue.push(system === 'android' ? `hash of ${text}` : spoken.length);
      return queue.at(-1);
    }),
    stop: call((onWordBoundary?: boolean) => {
      if (system === 'ios' && onWordBoundary === undefined) throw new Error('Expected a BOOL');
      queue.splice(0).forEach(id => unsent.push(['tts-cancel', id]));
    }),
  };

  /** Events cross from the native side later than the call that caused them. */
  const deliver = () =>
    unsent.splice(0).forEach(([type, utteranceId]) => listeners.get(type)?.({ utteranceId }));

  return {
    library: library as unknown as ReactNativeTts,
    spoken,
    installed,
    deliver,
    /** Takes everything queued through these events. */
    play(events = ['tts-start', 'tts-finish']) {
      for (const id of queue.splice(0)) events.forEach(type => unsent.push([type, id]));
      deliver();
    },
    loseEngine: () => void (link.bound = false),
    installEngine: () => void (link.hasEngine = true),
    finishStarting() {
      state.ready = true;
      awaitingEngine.forEach(resolve => resolve());
    },
  };
}
