import { narrow, startingWith, type Range, type SortedKeys } from '../pack/search';

export const QWERTY = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];

/** Keys that the user may have meant, and the chance of the slip that hid them. */
export interface Slip {
  range: Range;
  chance: number;
}

const CHANCE = { neighbour: 0.01, doubled: 0.02, missing: 0.005, swapped: 0.01, stray: 0.001 };

/** With fewer letters, any key in place of any other would match too much of the language. */
const SHORTEST_WITH_FAR_KEY = 3;

/** The keys around each typed key. Rows are taken to be centred on each other. */
export function neighboursOf(typed: string, rows: readonly string[]): string[] {
  return typed.split('').map(key => {
    const home = rows.findIndex(row => row.includes(key));
    const homeRow = rows[home];
    if (homeRow === undefined) return '';
    const offset = homeRow.indexOf(key) - homeRow.length / 2;
    return rows
      .slice(Math.max(0, home - 1), home + 2)
      .map(row => {
        const column = offset + row.length / 2;
        return row.slice(Math.max(0, Math.ceil(column - 1)), Math.max(0, Math.floor(column + 2)));
      })
      .join('');
  });
}

/** The keys that begin as `typed` would without one slip, or without any repeated press. */
export function slipsOf(keys: SortedKeys, typed: string, neighbours: readonly string[]): Slip[] {
  const slips: Slip[] = [];
  const attempt = (rest: string, within: Range, depth: number, chance: number): void => {
    const range = startingWith(keys, rest, within, depth);
    if (range.from < range.to) slips.push({ range, chance });
  };

  let matched = keys.all();
  for (const once of ['$1', '$1$1']) {
    const steadied = typed.replace(/(.)\1+/g, once);
    if (steadied.length < typed.length - 1) attempt(steadied, matched, 0, CHANCE.stray);
  }
  for (let at = 0; at < typed.length && matched.from < matched.to; at++) {
    const pressed = typed.charAt(at);
    const rest = typed.slice(at + 1);
    if (pressed === typed[at - 1]) attempt(rest, matched, at, CHANCE.doubled);
    else if (rest) attempt(rest, matched, at, CHANCE.stray);
    if (rest && !rest.startsWith(pressed))
      attempt(rest.charAt(0) + pressed + rest.slice(1), matched, at, CHANCE.swapped);

    for (let from = matched.from; from < matched.to;) {
      const unit = keys.unitAt(from, at);
      const branch = narrow(keys, { from, to: matched.to }, at, unit);
      from = branch.to;
      if (unit === typed.charCodeAt(at)) continue;
      const isNear = neighbours[at]?.includes(String.fromCharCode(unit));
      if (isNear) attempt(rest, branch, at + 1, CHANCE.neighbour);
      else if (typed.length >= SHORTEST_WITH_FAR_KEY) attempt(rest, branch, at + 1, CHANCE.stray);
      attempt(pressed + rest, branch, at + 1, CHANCE.missing);
    }
    matched = narrow(keys, matched, at, typed.charCodeAt(at));
  }
  return slips;
}
