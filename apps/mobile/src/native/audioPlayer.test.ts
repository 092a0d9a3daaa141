import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createAudioPlayer } from './audioPlayer';
import { fakeAudio } from './test/fakeAudio';

const TWO_SECONDS = Uint8Array.of(1, 0);
const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);
let audio, player;

beforeEach(() => {
  vi.useFakeTimers();
  audio = fakeAudio();
  player = createAudioPlayer(() => audio.context);
});
afterEach(() => vi.useRealTimers());

test('plays just the clip, faster but at its own pitch', async () => {
  const playing = player.play(Uint8Array.of(9, 1, 0, 9).subarray(1, 3), 2);
  await pass();
  expect(audio.heard()).toMatchObject([
    { buffer: { duration: 2 }, playbackRate: { value: 2 }, pitchCorrection: true },
  ]);
  audio.heard()[0].onEnded();
  await playing;
  expect(audio.heard()).toEqual([]);
});

test('a clip stopped while it is being decoded is never heard', async () => {
  const playing = player.play(TWO_SECONDS, 1);
  player.stop();
  await Promise.all([playing, pass()]);
  expect(audio.heard()).toEqual([]);
});

test('a new clip ends the last, and outlives its timers', async () => {
  const first = player.play(TWO_SECONDS, 1);
  await pass();
  void player.play(new Uint8Array(20).fill(1), 1);
  await Promise.all([first, pass(10_000)]);
  expect(audio.heard()).toMatchObject([{ buffer: { duration: 20 } }]);
});

test('a clip whose end is never reported still ends, but not early', async () => {
  const ended = vi.fn();
  void player.play(TWO_SECONDS, 0.5).then(ended);
  await pass(4000);
  expect(ended).not.toHaveBeenCalled();
  await pass(2000);
  expect(ended).toHaveBeenCalled();
});

test('after a broken clip the output rests, and wakes for the next', async () => {
  void player.play(TWO_SECONDS, 1);
  await pass();
  await expect(player.play(Uint8Array.of(0), 1)).rejects.toThrow('decode');
  await pass(5000);
  expect(audio.context.state).toBe('suspended');
  void player.play(TWO_SECONDS, 1);
  await pass();
  expect(audio.heard()).toHaveLength(1);
});
