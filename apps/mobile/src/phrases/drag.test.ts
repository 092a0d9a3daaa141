import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createDrag } from './drag';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function start(offset = 0) {
  const moves: number[][] = [];
  const drag = createDrag({
    measure: () => ({ count: 40, rowHeight: 50, height: 300, offset }),
    scrollTo: to => void (offset = to),
    move: (from, to) => void moves.push([from, to]),
  });
  return { drag, moves };
}

it('drops a row on the nearest place of a scrolled list', () => {
  const { drag, moves } = start(500);
  drag.lift(11, 200);
  drag.follow(330);
  drag.release(true);
  expect(moves).toEqual([[11, 14]]);
});

it.each([
  [600, 39],
  [50, 0],
])('scrolls while the row is held past the edge, at %i, and stops at row %i', (y, place) => {
  const { drag, moves } = start(500);
  drag.lift(11, 200);
  drag.follow(y);
  vi.advanceTimersByTime(5000);
  drag.release(true);
  expect(moves).toEqual([[11, place]]);
});

it('moves nothing and stops scrolling when the system cancels the touch', () => {
  const { drag, moves } = start();
  drag.lift(0, 100);
  drag.follow(900);
  drag.release(false);
  expect(moves).toEqual([]);
  expect(vi.getTimerCount()).toBe(0);
});
