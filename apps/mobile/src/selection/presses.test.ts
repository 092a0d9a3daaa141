import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { newDevice } from '../../test/device';
import { lullOf } from '../host';
import { settingsOf } from '../settings';
import { pressesOf } from './presses';
import { selectionOf } from './selection';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function start(settings = {}) {
  const hapticTap = vi.fn();
  const host = await newDevice({ hapticTap }).launch();
  await settingsOf(host).update(settings);
  const presses = pressesOf(host);
  const selected: string[] = [];

  function down(label: string, rollover = false) {
    const control = { label };
    const target = {
      label: () => control.label,
      action: () => selected.push.bind(selected, control.label),
      isActive: () => true,
      allowsRollover: () => rollover,
      measure: () => ({ x: 0, y: 0, width: 100, height: 100 }),
      showPressed() {},
    };
    presses.begin(label, target, { x: 90, y: 50 });
    return control;
  }

  return {
    host,
    hapticTap,
    selected,
    down,
    up: presses.end,
    move: presses.move,
    wait: vi.advanceTimersByTime,
  };
}

it('takes two of three taps at 0, 200 and 700 ms with a 500 ms debounce', async () => {
  const { down, up, wait, selected, hapticTap } = await start({ debounceMs: 500 });
  for (const pause of [0, 200, 500]) {
    wait(pause);
    down('more');
    up('more');
  }
  expect(selected).toEqual(['more', 'more']);
  expect(hapticTap).toHaveBeenCalledTimes(2);
});

it('selects once when a hold is long enough, and never when it is short', async () => {
  const { host, down, up, wait, selected } = await start({ holdMs: 800 });
  down('no');
  wait(700);
  expect(selectionOf(host).state.getState().progress?.durationMs).toBe(800);
  up('no');
  down('yes');
  wait(800);
  expect(selected).toEqual(['yes']);
  wait(5000);
  up('yes');
  expect([selected, selectionOf(host).state.getState().progress]).toEqual([['yes'], null]);
});

it('forgives a small slide, and takes a long one as a change of mind', async () => {
  const { down, up, move, selected } = await start();
  for (const [label, x] of [
    ['yes', 130],
    ['no', 300],
  ] as const) {
    down(label);
    move(label, { x, y: 50 });
    up(label);
  }
  expect(selected).toEqual(['yes']);
});

it.each([false, true])(
  'lets the newest touch win over a resting palm (on keys: %s)',
  async onKeys => {
    const { down, up, selected } = await start();
    down('palm', onKeys);
    down('want', onKeys);
    up('want');
    up('palm');
    expect(selected).toEqual(['want']);
  }
);

it('keeps both of two keys that overlap in quick typing', async () => {
  const { down, up, wait, selected } = await start();
  down('h', true);
  wait(60);
  down('i', true);
  up('h');
  up('i');
  expect(selected).toEqual(['h', 'i']);
});

it('does what a control showed when it was touched', async () => {
  const { down, up, selected } = await start();
  down('water').label = 'walk';
  up('water');
  expect(selected).toEqual(['water']);
});

it.each([
  ['a tap has been drawn', 200, 350],
  ['a finger proves to be resting', 5000, 1000],
])('holds background work back until %s', async (_, liftedAt, resumedAt) => {
  const { host, down, up } = await start();
  const work = vi.fn();
  down('more');
  setTimeout(() => up('more'), liftedAt);
  void lullOf(host).wait().then(work);
  await vi.advanceTimersByTimeAsync(resumedAt - 1);
  expect(work).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(work).toHaveBeenCalledOnce();
});
