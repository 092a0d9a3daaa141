import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { contains } from '../../selection';
import { startCursor } from '../order/cursor';
import { panesAround } from '../takeover/panes';
import { launchWithScreen, pass } from '../test/screen';
import { createStrokes } from './strokes';

const ORIGIN = { x: 0, y: 0 };

describe('gestures', () => {
  it.each([
    { x: 25, y: 10, ms: 300, holdMs: 0, stroke: 'tap' },
    { x: 90, y: 60, ms: 4000, holdMs: 0, stroke: 'right' },
    { x: -20, y: -70, ms: 100, holdMs: 500, stroke: 'up' },
    { x: 0, y: 0, ms: 5000, holdMs: 0, stroke: null },
    { x: 0, y: 0, ms: 200, holdMs: 500, stroke: null },
  ])('reads $x, $y in $ms ms as $stroke', ({ x, y, ms, holdMs, stroke }) => {
    const strokes = createStrokes();
    strokes.down(1, ORIGIN, 0);
    expect(strokes.up(1, { x, y }, ms, holdMs)).toBe(stroke);
  });

  it('takes a whole hand for one tap, whichever finger lifts first', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray([1, 2, 3, 4], { minLength: 4 }), lifted => {
        const strokes = createStrokes();
        [1, 2, 3, 4].forEach(finger => strokes.down(finger, ORIGIN, finger));
        expect(lifted.flatMap(finger => strokes.up(finger, ORIGIN, 90, 0) ?? [])).toEqual(['tap']);
      }),
      { seed: 8 }
    );
  });

  it('moves the highlight the way of each swipe, and stays on what it selects', async () => {
    const { host, lit, selected } = await launchWithScreen();
    const cursor = startCursor(host);
    const path = (['right', 'down', 'left', 'down', 'up'] as const).map(swipe => {
      cursor.swipe(swipe);
      return lit();
    });
    cursor.select();
    await pass(500);
    expect([path, selected, lit()]).toEqual([
      ['more', 'stop', 'no', 'Keyboard', 'no'],
      ['no'],
      'no',
    ]);
  });

  it('takes over every point of the window once, except in the holes', () => {
    const point = { x: fc.nat(19), y: fc.nat(19) };
    const holes = fc.array(fc.record({ ...point, width: fc.nat(9), height: fc.nat(9) }), {
      maxLength: 3,
    });
    fc.assert(
      fc.property(holes, fc.record(point), (open, touch) => {
        const panes = panesAround({ ...ORIGIN, width: 20, height: 20 }, open);
        const expected = open.some(hole => contains(hole, touch)) ? 0 : 1;
        expect(panes.filter(pane => contains(pane, touch))).toHaveLength(expected);
      }),
      { seed: 8, numRuns: 500 }
    );
  });
});
