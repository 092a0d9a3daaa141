import type { Numbers } from './format';

/** The positions from `from` up to, but without, `to`. */
export interface Range {
  from: number;
  to: number;
}

/** Keys in UTF-16 order, so that those with one prefix are a range. */
export interface SortedKeys {
  all(): Range;
  /** A key's unit at `depth`, or -1 past its end. */
  unitAt(position: number, depth: number): number;
}

/** The first position in a sorted stretch whose value is at least `value`. */
export function lowerBound(values: Numbers, from: number, to: number, value: number): number {
  while (from < to) {
    const middle = (from + to) >>> 1;
    if ((values[middle] ?? 0) < value) from = middle + 1;
    else to = middle;
  }
  return from;
}

/** The position of `value` in a sorted stretch, or -1. */
export function positionOf(values: Numbers, from: number, to: number, value: number): number {
  const at = lowerBound(values, from, to, value);
  return at < to && values[at] === value ? at : -1;
}

function firstWithUnit(
  keys: SortedKeys,
  from: number,
  to: number,
  depth: number,
  unit: number
): number {
  while (from < to) {
    const middle = (from + to) >>> 1;
    if (keys.unitAt(middle, depth) < unit) from = middle + 1;
    else to = middle;
  }
  return from;
}

/** Of keys that agree before `depth`, those that have `unit` there. */
export function narrow(keys: SortedKeys, range: Range, depth: number, unit: number): Range {
  const from = firstWithUnit(keys, range.from, range.to, depth, unit);
  if (from === range.to || keys.unitAt(from, depth) !== unit) return { from, to: from };
  return { from, to: firstWithUnit(keys, from + 1, range.to, depth, unit + 1) };
}

/** Of keys that agree before `depth`, those that go on with `text`. */
export function startingWith(keys: SortedKeys, text: string, range = keys.all(), depth = 0): Range {
  for (let at = 0; at < text.length && range.from < range.to; at++) {
    range = narrow(keys, range, depth + at, text.charCodeAt(at));
  }
  return range;
}

export function equalTo(keys: SortedKeys, key: string): Range {
  return narrow(keys, startingWith(keys, key), key.length, -1);
}

export function byKey(a: { key: string }, b: { key: string }): number {
  return a.key < b.key ? -1 : Number(a.key > b.key);
}
