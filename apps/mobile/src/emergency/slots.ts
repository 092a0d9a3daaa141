/** In reading order. Null is the gap that a deleted message leaves, so that no other moves. */
export type Slots<Item> = readonly (Item | null)[];

interface Named {
  id: string;
}

function withAt<Item>(slots: Slots<Item>, index: number, item: Item): (Item | null)[] {
  const length = Math.max(slots.length, index + 1);
  return Array.from({ length }, (_, slot) => (slot === index ? item : (slots[slot] ?? null)));
}

/** Changes an item in its place, or adds it in the first free one. */
export function placed<Item extends Named>(slots: Slots<Item>, item: Item): (Item | null)[] {
  const own = slots.findIndex(each => each?.id === item.id);
  return withAt(slots, own >= 0 ? own : [...slots, null].indexOf(null), item);
}

export function without<Item extends Named>(slots: Slots<Item>, id: string): (Item | null)[] {
  const left = slots.map(each => (each?.id === id ? null : each));
  while (left.at(-1) === null) left.pop();
  return left;
}

export const missingFrom = <Item extends Named>(
  slots: Slots<Named>,
  originals: readonly Item[]
): Item[] => originals.filter(({ id }) => !slots.some(each => each?.id === id));

/** Returns each missing original to its old place, or to a free one if that has been taken. */
export function restored<Item extends Named>(
  slots: Slots<Item>,
  originals: readonly Item[]
): (Item | null)[] {
  let result = [...slots];
  for (const item of missingFrom(slots, originals)) {
    const home = originals.indexOf(item);
    if (!result[home]) result = withAt(result, home, item);
  }
  return missingFrom(result, originals).reduce(placed, result);
}
