/** Something that was said: how often, and when last. */
export interface Said {
  gram: string;
  count: number;
  lastUsed: number;
}

/** A map that holds a bounded number of entries. */
export interface Table<Entry extends Said> {
  entries: ReadonlyMap<string, Entry>;
  /** Adds a new entry, and makes room for it if the table is full. */
  add(id: string, entry: Entry): void;
  remove(id: string): void;
}

const EVICTION_SAMPLE = 6;
const HALF_LIFE_MS = 90 * 24 * 3_600_000;

/** Ranks as the count would if it halved with age. */
function worth({ count, lastUsed }: Said): number {
  return Math.log2(count) + lastUsed / HALF_LIFE_MS;
}

export function createTable<Entry extends Said>(
  limit: number,
  onRemove: (entry: Entry) => void
): Table<Entry> {
  const entries = new Map<string, Entry>();
  let hand: Iterator<[string, Entry], undefined> | undefined;

  function remove(id: string): void {
    const entry = entries.get(id);
    entries.delete(id);
    if (entry) onRemove(entry);
  }

  /** A hand goes round the table and drops the weakest of the next few, so nothing is sorted. */
  function evict(): void {
    let weakest: [string, Entry] | undefined;
    for (let seen = 0; seen < EVICTION_SAMPLE; seen++) {
      hand ??= entries.entries();
      const next = hand.next().value;
      if (!next) hand = undefined;
      else if (!weakest || worth(next[1]) < worth(weakest[1])) weakest = next;
    }
    if (weakest) remove(weakest[0]);
  }

  return {
    entries,
    remove,
    add(id, entry) {
      if (entries.size >= limit) evict();
      entries.set(id, entry);
    },
  };
}
