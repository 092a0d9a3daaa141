import { expect, it, vi } from 'vitest';
import { onLeavingApp } from './leavingApp';

it.each([undefined, () => false])(
  'counts the background at once with no picker (%#)',
  isBehindPicker => {
    const left = vi.fn();
    onLeavingApp({ clock: { now: () => 0 }, isBehindPicker }, left)('background');
    expect(left).toHaveBeenCalledOnce();
  }
);

it.each([
  [[59, 59], 0],
  [[60], 1],
  [[-1], 1],
])('counts trips of %j seconds to a picker as leaving %i times', (trips, times) => {
  let now = 0;
  const left = vi.fn();
  const report = onLeavingApp({ clock: { now: () => now }, isBehindPicker: () => true }, left);
  for (const seconds of trips) {
    report('background');
    now += seconds * 1000;
    report('active');
  }
  expect(left).toHaveBeenCalledTimes(times);
});
