import type { Rows } from '../order/rows';

export interface Scan {
  row: number;
  /** Steps taken since the row was entered, or null while whole rows are being offered. */
  inRow: number | null;
}

const IDLE_PASSES = 2;

export const scanFrom = (row: number): Scan => ({ row, inRow: null });

/** Where a control is on offer by itself, or null if it has gone. */
export function scanAt<Item>(item: Item, rows: Rows<Item>): Scan | null {
  const row = rows.findIndex(items => items.includes(item));
  const items = rows[row];
  return items ? { row, inRow: items.indexOf(item) } : null;
}

/** What is on offer: a whole row, or one control in it. */
export function offered<Item>({ row, inRow }: Scan, rows: Rows<Item>): readonly Item[] {
  const items = rows[row] ?? [];
  if (inRow === null) return items;
  const column = inRow % items.length;
  return items.slice(column, column + 1);
}

export function afterStep({ row, inRow }: Scan, rows: Rows<unknown>): Scan {
  if (inRow === null) return scanFrom(row + 1 < rows.length ? row + 1 : 0);
  const isIdle = inRow + 1 >= IDLE_PASSES * (rows[row]?.length ?? 0);
  return isIdle ? scanFrom(row) : { row, inRow: inRow + 1 };
}

/** A press enters a row, or chooses a control. A row of one needs no entering. */
export function afterPress<Item>(scan: Scan, rows: Rows<Item>): Scan | { chosen: Item } {
  const [chosen, ...others] = offered(scan, rows);
  if (chosen === undefined) return scan;
  return others.length === 0 ? { chosen } : { row: scan.row, inRow: 0 };
}

/** The same place after the screen has changed, or null if what was on offer has gone. */
export function carriedOver<Item>(scan: Scan, before: Rows<Item>, now: Rows<Item>): Scan | null {
  const lit = offered(scan, before);
  const row = now.findIndex(items => items.some(item => lit.includes(item)));
  const items = now[row];
  if (!items) return null;
  if (scan.inRow === null) return scanFrom(row);
  const passes = Math.floor(scan.inRow / (before[scan.row]?.length ?? 1));
  return { row, inRow: passes * items.length + items.findIndex(item => lit.includes(item)) };
}
