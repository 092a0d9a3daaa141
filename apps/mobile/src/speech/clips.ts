import { countCharacters } from '@vireo/contracts/allowance';
import { defineService } from '../host';
import { settingsOf } from '../settings';
import { speechCacheOf } from './cache';
import { keyOf, type Line } from './lines';
import type { Clip } from './wav';

/** Enough for the longest message, at about 3 kB a character. */
const MEMORY_BYTES = 16_000_000;

/** Keeps what one utterance uses, as far as "Don't remember" allows. */
export interface Keeper {
  keep(line: Line, clip: Clip): void;
  markUsed(key: string, pin: boolean): void;
}

interface Clips {
  /** False only if the clip is certainly not on the device. */
  mayHave(key: string): boolean;
  read(key: string): Promise<Clip | null>;
  keeper(): Keeper;
  clear(): Promise<void>;
}

/**
 * The clips on this device. A file is a recording of what was said, and its row tells when, so what
 * is said under "Don't remember" touches neither: its clips stay in memory until that ends.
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
    keeper() {
      const held = memory;
      const mayWrite = (): boolean => held === memory && settings.getState().remember;
      return {
        keep(line, clip) {
          const key = keyOf(line);
          if (held.has(key)) return;
          hold(held, key, clip);
          if (!mayWrite()) return;
          void cache
            .put(key, clip, countCharacters(line.text))
            .then(stored => stored && held.delete(key));
        },
        markUsed(key, pin) {
          if (mayWrite()) void cache.touch(key, pin);
        },
      };
    },
    clear() {
      memory = new Map();
      return cache.clear();
    },
  };
});
