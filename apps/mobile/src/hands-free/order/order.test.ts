import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { TargetKind } from '../../selection';
import { afterPress, afterStep, offered, scanFrom } from '../switch/scan';
import { moveFor, moveFrom } from './moves';
import { rowsOf } from './rows';

const at = (name: string, x: number, y: number, height = 40, kind?: TargetKind) => ({
  name,
  kind,
  rect: { x, y, width: 40, height },
});

const rail = [
  at('Board', 0, 0, 70, 'link'),
  at('Keyboard', 0, 70, 70, 'link'),
  at('Caregiver', 0, 140, 70, 'caregiver'),
  at('Emergency', 0, 210, 70, 'emergency'),
];

/** A grid with gaps beside a rail, each tile a little out of line, registered in any order. */
const screens = fc
  .array(fc.array(fc.option(fc.nat(4)), { maxLength: 10 }), { maxLength: 8 })
  .map(grid =>
    grid
      .map((cells, row) =>
        cells.flatMap((drop, column) =>
          drop === null ? [] : at(`${row},${column}`, 50 + column * 44, row * 44 + drop)
        )
      )
      .filter(row => row.length > 0)
  )
  .chain(grid => {
    const all = [...grid.flat(), ...rail];
    return fc.shuffledSubarray(all, { minLength: all.length }).map(items => ({ grid, items }));
  });

const direction = fc.constantFrom('ltr', 'rtl');

describe('rows from measured places', () => {
  it('finds the rows that the eye sees, then the links, then Emergency', () => {
    fc.assert(
      fc.property(screens, ({ grid, items }) => {
        expect(rowsOf(items, 'ltr')).toEqual([...grid, rail.slice(0, 3), rail.slice(3)]);
      }),
      { seed: 8 }
    );
  });

  it('reads a row from the right in a language that does', () => {
    const rows = rowsOf([at('left', 0, 0), at('tall', 50, 0, 80), at('right', 100, 0)], 'rtl');
    expect(rows.map(row => row.map(item => item.name))).toEqual([['right', 'tall', 'left']]);
  });

  it('puts every control within two switch presses', () => {
    fc.assert(
      fc.property(screens, direction, fc.nat(), ({ items }, way, pick) => {
        const [rows, wanted] = [rowsOf(items, way), items[pick % items.length]];
        let scan = scanFrom(pick % rows.length);
        for (let presses = 1; presses <= 2; presses++) {
          for (let steps = 0; steps < 10 && !offered(scan, rows).includes(wanted); steps++)
            scan = afterStep(scan, rows);
          const outcome = afterPress(scan, rows);
          if ('chosen' in outcome) return outcome.chosen === wanted;
          scan = outcome;
        }
        return false;
      }),
      { seed: 8 }
    );
  });

  it('lets swipes reach every control from any other', () => {
    fc.assert(
      fc.property(screens, direction, ({ items }, way) => {
        const rows = rowsOf(items, way);
        const reached = new Set(items.slice(0, 1));
        for (const item of reached) {
          const row = rows.find(members => members.includes(item)) ?? [];
          for (const swipe of ['left', 'right', 'up', 'down'] as const)
            reached.add(moveFrom(rows, item, moveFor(swipe, row, way)));
        }
        expect(reached.size).toBe(items.length);
      }),
      { seed: 8 }
    );
  });
});
