import { centreOf, linesOf, type Placed, type Rows } from './rows';

export type Move = 'next' | 'previous' | 'nextRow' | 'previousRow';
export type Swipe = 'left' | 'right' | 'up' | 'down';

/** The control that one move leads to. Every move goes round at the ends. */
export function moveFrom<Item extends Placed>(rows: Rows<Item>, from: Item, move: Move): Item {
  const by = move === 'next' || move === 'nextRow' ? 1 : -1;
  if (move === 'next' || move === 'previous') {
    const all = rows.flat();
    return all.at((all.indexOf(from) + by) % all.length) ?? from;
  }
  const row = rows.at((rows.findIndex(items => items.includes(from)) + by) % rows.length) ?? [];
  const offset = ({ rect }: Item): number => Math.abs(centreOf(rect).x - centreOf(from.rect).x);
  return [...row].sort((a, b) => offset(a) - offset(b))[0] ?? from;
}

const ALONG_A_ROW: Record<'ltr' | 'rtl', Record<Swipe, Move>> = {
  ltr: { right: 'next', left: 'previous', down: 'nextRow', up: 'previousRow' },
  rtl: { left: 'next', right: 'previous', down: 'nextRow', up: 'previousRow' },
};
const ALONG_A_RAIL: Record<Swipe, Move> = {
  down: 'next',
  up: 'previous',
  left: 'previousRow',
  right: 'previousRow',
};

/** The move that takes the highlight the way of the swipe, from within `row`. */
export function moveFor(swipe: Swipe, row: readonly Placed[], direction: 'ltr' | 'rtl'): Move {
  const isRail = row.length > 2 && linesOf(row).length === row.length;
  return (isRail ? ALONG_A_RAIL : ALONG_A_ROW[direction])[swipe];
}
