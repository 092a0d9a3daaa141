import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { newDevice } from '../../test/device';
import { speechOf } from '../speech';
import { splice } from './draft';
import { messageOf } from './message';
import { talkOf } from './talk';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it.each(['Stop', 'Clear'])('%s silences 400 characters, and a word behind them', async control => {
  const device = newDevice();
  const host = await device.launch();
  const [talk, message] = [talkOf(host), messageOf(host)];
  message.edit(draft => splice(draft, 0, 0, 'word '.repeat(80)));
  talk.speakOrStop();
  talk.echo('more');
  await vi.advanceTimersByTimeAsync(1000);
  expect(speechOf(host).state.getState().speaking).toBe('message');

  if (control === 'Stop') talk.speakOrStop();
  else message.clear();
  expect(speechOf(host).state.getState().speaking).toBeNull();
  await vi.advanceTimersByTimeAsync(600_000);
  expect(device.voices.log).toMatchObject([{ finished: false }]);
});
