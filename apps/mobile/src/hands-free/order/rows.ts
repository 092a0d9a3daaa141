import type { Point, Rect, TargetKind } from '../../selection';

export interface Placed {
  rect: Rect;
  kind?: TargetKind;
}

export type Rows<Item> = readonly (readonly Item[])[];

export const centreOf = ({ x, y, width, height }: Rect): Point => ({
  x: x + width / 2,
  y: y + height / 2,
});

export function boundsOf(items: readonly Placed[]): Rect {
  const x = Math.min(...items.map(({ rect }) => rect.x));
  const y = Math.min(...items.map(({ rect }) => rect.y));
  return {
    x,
    y,
    width: Math.max(...items.map(({ rect }) => rect.x + rect.width)) - x,
    height: Math.max(...items.map(({ rect }) => rect.y + rect.height)) - y,
  };
}

function areLevel(a: Rect, b: Rect): boolean {
  const overlap = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return overlap > Math.min(a.height, b.height) / 2;
}

/** Controls that stand side by side, from the top down and from left to right. */
export function linesOf<Item extends Placed>(items: readonly Item[]): Item[][] {
  const lines: Item[][] = [];
  for (const item of [...items].sort((a, b) => a.rect.y - b.rect.y || a.rect.x - b.rect.x)) {
    const line = lines.at(-1);
    if (line?.every(other => areLevel(other.rect, item.rect))) line.push(item);
    else lines.push([item]);
  }
  return lines.map(line => line.sort((a, b) => a.rect.x - b.rect.x));
}

const isOfFrame = ({ kind }: Placed): boolean =>
  kind === 'link' || kind === 'caregiver' || kind === 'emergency';

/**
 * The screen's lines, then the frame's links as one row whether they form a bar or a rail, then
 * Emergency by itself, which puts it one press away in every loop.
 */
export function rowsOf<Item extends Placed>(
  items: readonly Item[],
  direction: 'ltr' | 'rtl'
): Rows<Item> {
  const read = (wanted: (item: Item) => boolean): Item[][] =>
    linesOf(items.filter(wanted)).map(line => (direction === 'rtl' ? line.reverse() : line));
  const all = (wanted: TargetKind): Item[] => read(({ kind }) => kind === wanted).flat();
  return [
    ...read(item => !isOfFrame(item)),
    [...all('link'), ...all('caregiver')],
    all('emergency'),
  ].filter(row => row.length > 0);
}

/**
 * Where to begin. After a word or a letter the chips are new and the likeliest choice; after a
 * change of category, page or screen it is the tiles. The message's buttons come round last.
 * A question begins at Cancel, where one press too many does no harm.
 */
export function firstRow(rows: Rows<Placed>, afterWriting: boolean): number {
  const kinds: TargetKind[] = afterWriting ? ['chip', 'tile', 'key'] : ['tile', 'chip', 'key'];
  const found = ['cancel', ...kinds].map(kind =>
    rows.findIndex(row => row.some(item => item.kind === kind))
  );
  return found.find(row => row >= 0) ?? 0;
}
