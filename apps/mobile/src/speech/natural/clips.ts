import { countCharacters } from '@vireo/contracts/allowance';
import { catalogOf } from '../../catalog';
import { defineService, type Host } from '../../host';
import { settingsOf } from '../../settings';
import { speechCacheOf } from '../cache';
import { keyOf, type Line } from './lines';
import type { Clip } from '../wav';

/** Enough for the longest message, at about 3 kB a character. */
const MEMORY_BYTES = 16_000_000;

/** Keeps what one utterance uses, on disk unless it is private. */
export interface Keeper {
  keep(line: Line, clip: Clip): void;
  markUsed(key: string): void;
}

interface Clips {
  /** False only if the clip is certainly not on the device. */
  mayHave(key: string): boolean;
  read(key: string): Promise<Clip | null>;
  keeper(text: string): Keeper;
  clear(): Promise<void>;
}

async function isSensitive(host: Host, text: string): Promise<boolean> {
  // Imported late, to stay out of the web app's first chunk.
  const { sensitiveTestOf } = await import('../../usage');
  await catalogOf(host).loadAll();
  return sensitiveTestOf(host)(text);
}

/**
 * The clips on this device. A file is a recording of what was said, and its row tells when. So a
 * message with a Safety or private word, or one said under "Don't remember", stays in memory.
 * Memory also holds a clip while it is written, or if it cannot be, so that it is not paid for twice.
 */
export const clipsOf = defineService<Clips>(host => {
  const cache = speechCacheOf(host);
  const settings = settingsOf(host).state;
  // Replaced, not emptied, so that a clip still on its way lands where nothing will read it.
  let memory = new Map<string, Clip>();

  settings.subscribe((now, before) => {
    if (now.remember !== before.remember) memory = new Map();
  });

  function hold(held: Map<string, Clip>, key: string, clip: Clip): void {
    held.set(key, clip);
    let room = MEMORY_BYTES;
    for (const [newest, { length }] of [...held].reverse()) {
      room -= length;
      if (room < 0) held.delete(newest);
    }
  }

  return {
    mayHave: key => memory.has(key) || cache.has(key) || !cache.state.getState().loaded,
    read: async key => memory.get(key) ?? cache.read(key),
    keeper(text) {
      const held = memory;
      async function mayWrite(): Promise<boolean> {
        const isPrivate = await isSensitive(host, text).catch(() => true);
        return !isPrivate && held === memory && settings.getState().remember;
      }
      return {
        keep(line, clip) {
          const key = keyOf(line);
          if (held.has(key)) return;
          hold(held, key, clip);
          void mayWrite()
            .then(may => may && cache.put(key, clip, countCharacters(line.text)))
            .then(stored => stored && held.delete(key));
        },
        markUsed: key => void mayWrite().then(may => may && void cache.touch(key)),
      };
    },
    clear() {
      memory = new Map();
      return cache.clear();
    },
  };
});
