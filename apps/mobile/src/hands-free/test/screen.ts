import { onTestFinished, vi } from 'vitest';
import { newDevice } from '../../../test/device';
import { fakeHandsFree } from '../../../test/fakeHandsFree';
import { noticesOf } from '../../notices';
import { contains, selectionOf, type TargetKind } from '../../selection';
import { centreOf } from '../order/rows';
import { statusOf } from '../status';

export const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms);

const KINDS: Record<string, TargetKind> = {
  '*': 'chip',
  '#': 'tile',
  '>': 'link',
  '!': 'emergency',
  '@': 'pointer',
  '+': 'repeat',
  '"': 'speak',
  '^': 'system',
  '-': 'cancel',
};

/** Cells of 100 points. A mark gives a control's kind, and `_` is a gap. */
const BOARD = [
  'Clear Save Speak',
  '*want *go',
  '#I _ #more',
  '#yes #no #stop',
  '>Board >Keyboard !Emergency',
];

/** A running app on fake timers, with controls that record their selection. */
export async function launchWithScreen(rows = BOARD) {
  const inputs = fakeHandsFree();
  const device = newDevice({ handsFree: inputs });
  const host = await device.launch();
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const selection = selectionOf(host);
  const status = statusOf(host).state.getState;
  const selected: string[] = [];
  const actions: Record<string, () => void> = {};

  function draw(lines: string[]) {
    const removers = lines.flatMap((line, row) =>
      line.split(' ').flatMap((cell, column) => {
        if (cell === '_') return [];
        const kind = KINDS[cell.charAt(0)];
        const label = kind ? cell.slice(1) : cell;
        return selection.register({
          label: () => label,
          kind: () => kind,
          action: () => () => {
            selected.push(label);
            actions[label]?.();
          },
          isActive: () => true,
          allowsRollover: () => false,
          measure: () => ({ x: column * 100, y: row * 100, width: 96, height: 96 }),
          showPressed() {},
        });
      })
    );
    return () => removers.forEach(remove => remove());
  }

  /** The labels under the highlight. */
  const lit = () =>
    selection
      .activeTargets()
      .filter(target => {
        const place = target.measure();
        return place && status().highlight?.rects.some(rect => contains(rect, centreOf(place)));
      })
      .map(target => target.label())
      .join(' ');

  const notice = () => noticesOf(host).state.getState().notice?.key;
  const erase = draw(rows);
  return { ...device, host, inputs, selected, actions, draw, erase, lit, status, notice };
}
