import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand';
import { defineService } from '../host';
import { flag, sql, storageOf, upsert } from '../storage';
import { durationMs, type Clip } from './wav';

export const CACHE_BYTES = 500_000_000;
const FOLDER = 'speech';

const entryRow = z.object({
  key: z.string(),
  filePath: z.string(),
  chars: z.number(),
  bytes: z.number(),
  pinned: flag,
  createdAt: z.number(),
  lastUsedAt: z.number(),
});

type Entry = z.infer<typeof entryRow>;

interface SpeechCache {
  state: StoreApi<{ loaded: boolean; clips: number; bytes: number }>;
  /** Settles once `has` knows every clip. */
  ready: Promise<void>;
  has(key: string): boolean;
  /** Null for a miss. A missing or broken file is one, and is forgotten. */
  read(key: string): Promise<Clip | null>;
  /** Resolves to whether the clip is now stored. */
  put(key: string, clip: Clip, chars: number): Promise<boolean>;
  /** Marks a clip as just used. */
  touch(key: string): Promise<void>;
  /** These clips are never evicted, whether they are stored already or later. */
  pin(keys: readonly string[]): Promise<void>;
  clear(): Promise<void>;
}

/** The first entries that free this many bytes, or null if pinned ones leave too few. */
function oldestUnpinned(entries: Iterable<Entry>, needed: number): Entry[] | null {
  const chosen: Entry[] = [];
  let freed = 0;
  for (const entry of entries) {
    if (freed >= needed) break;
    if (entry.pinned) continue;
    chosen.push(entry);
    freed += entry.bytes;
  }
  return freed >= needed ? chosen : null;
}

/**
 * Clips on disk, least recently used out first. A row is written before its file and deleted after
 * it, so being killed in between leaves a miss, and never a recording that nothing knows of.
 */
export const speechCacheOf = defineService<SpeechCache>(host => {
  const storage = storageOf(host);
  const state = createStore(() => ({ loaded: false, clips: 0, bytes: 0 }));
  /** In order of use. */
  const entries = new Map<string, Entry>();
  const toPin = new Set<string>();
  let bytes = 0;
  let lastStamp = 0;

  /** Always later than the last, so that setting the clock back reorders nothing. */
  const stamp = (): number => (lastStamp = Math.max(lastStamp + 1, host.clock.now()));
  const publish = (): void => state.setState({ loaded: true, clips: entries.size, bytes });

  function unlist(key: string): void {
    bytes -= entries.get(key)?.bytes ?? 0;
    entries.delete(key);
  }

  function list(entry: Entry): void {
    unlist(entry.key);
    entries.set(entry.key, entry);
    bytes += entry.bytes;
    lastStamp = entry.lastUsedAt;
  }

  const ready = storage
    .read(entryRow, sql`SELECT * FROM speechCache ORDER BY lastUsedAt`)
    .then(rows => rows.forEach(list))
    .then(publish, publish);
  let lastChange = ready;

  /** One change at a time. One that fails costs a clip at most, so the next goes ahead. */
  const change = (work: () => Promise<unknown>): Promise<void> =>
    (lastChange = lastChange.then(work).then(publish, publish));

  async function remove({ key, filePath }: Entry): Promise<void> {
    unlist(key);
    await host.files.remove(filePath);
    await storage.write([sql`DELETE FROM speechCache WHERE key = ${key}`]);
  }

  async function add(key: string, clip: Clip, chars: number): Promise<void> {
    const evicted = oldestUnpinned(entries.values(), bytes + clip.length - CACHE_BYTES);
    if (entries.has(key) || !evicted) return;
    for (const oldest of evicted) await remove(oldest);
    const now = stamp();
    const filePath = `${FOLDER}/${key}.wav`;
    const times = { createdAt: now, lastUsedAt: now };
    const entry = { key, filePath, chars, bytes: clip.length, pinned: toPin.has(key), ...times };
    if (!(await storage.write(upsert('speechCache', [entry])))) return;
    await host.files.write(filePath, clip).then(
      () => list(entry),
      () => remove(entry)
    );
  }

  return {
    state,
    ready,
    has: key => entries.has(key),
    async read(key) {
      await ready;
      const entry = entries.get(key);
      if (!entry) return null;
      const clip = await host.files.read(entry.filePath).catch(() => null);
      if (clip?.length === entry.bytes && durationMs(clip) !== null) return clip;
      unlist(key);
      void change(async () => entries.has(key) || remove(entry));
      return null;
    },
    put: (key, clip, chars) => change(() => add(key, clip, chars)).then(() => entries.has(key)),
    touch: key =>
      change(async () => {
        const entry = entries.get(key);
        if (!entry) return;
        const used = { ...entry, lastUsedAt: stamp() };
        list(used);
        await storage.write(upsert('speechCache', [used]));
      }),
    pin: keys =>
      change(async () => {
        for (const key of keys) {
          toPin.add(key);
          const entry = entries.get(key);
          if (!entry || entry.pinned) continue;
          entry.pinned = true;
          await storage.write(upsert('speechCache', [entry]));
        }
      }),
    clear: () =>
      change(async () => {
        for (const path of await host.files.list(FOLDER)) await host.files.remove(path);
        [...entries.keys()].forEach(unlist);
        await storage.write([sql`DELETE FROM speechCache`]);
      }),
  };
});
