import type { DeviceVoices, Voice } from '../src/host';

export const voice = (id: string, language: string, rest: Partial<Voice> = {}): Voice => ({
  id,
  name: id,
  language,
  local: true,
  preferred: false,
  ...rest,
});

/** Voices that take 60 ms a character, on whatever timers the test uses. */
export function fakeVoices(listed = [voice('ada', 'en-US')]) {
  const log: { text: string; voiceId: string; rate: number; finished: boolean }[] = [];
  const faults: Record<string, 'fails' | 'neverStarts' | 'neverEnds'> = {};
  let stopCurrent = () => {};

  const voices: DeviceVoices = {
    list: async () => [...listed],
    onListChange() {},
    speak: ({ text, voice: { id }, rate, onStart }) =>
      new Promise((resolve, reject) => {
        const entry = { text, voiceId: id, rate, finished: false };
        log.push(entry);
        if (faults[id] === 'fails') return reject(new Error('synthesis-failed'));
        if (faults[id] !== 'neverStarts') onStart();
        const finish = () => {
          entry.finished = true;
          resolve();
        };
        const timer = faults[id] ? undefined : setTimeout(finish, 200 + text.length * 60);
        stopCurrent = () => {
          clearTimeout(timer);
          resolve();
        };
      }),
    stop: () => stopCurrent(),
  };

  const heard = () => log.filter(entry => entry.finished).map(entry => entry.text);
  return { ...voices, listed, log, faults, heard };
}
