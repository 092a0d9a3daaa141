/** The `limit` items with the highest positive scores, best first. */
export function best<Item>(
  items: readonly Item[],
  limit: number,
  scoreOf: (item: Item) => number
): Item[] {
  if (items.length === 0) return [];
  const kept: { item: Item; score: number }[] = [];
  let floor = 0;
  items.forEach(item => {
    const score = scoreOf(item);
    if (score <= floor) return;
    let slot = kept.length;
    while (slot > 0 && (kept[slot - 1]?.score ?? 0) < score) slot--;
    kept.splice(slot, 0, { item, score });
    if (kept.length > limit) kept.pop();
    floor = kept[limit - 1]?.score ?? 0;
  });
  return kept.map(entry => entry.item);
}
