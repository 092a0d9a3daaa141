import { countCharacters } from '@vireo/contracts/allowance';
import { createStore, type StoreApi } from 'zustand';
import type { Failure } from '../../account';
import { defineService } from '../../host';
import { speechCacheOf } from '../cache';
import { generatorOf } from './generator';
import { chosenVoice, keyOf, linesOf, type Line } from './lines';

export interface Essentials {
  /** Prepared first, in case the allowance runs out. */
  emergency: readonly string[];
  core: readonly string[];
}

type Setback = Failure | 'not-stored';

export interface PreparationState {
  progress: { done: number; total: number } | null;
  /** Why the last run stopped early. What it had prepared is kept. */
  setback: Setback | null;
}

interface Preparation {
  state: StoreApi<PreparationState>;
  /** The characters that a run would use: each text once, and none that is cached. */
  costOf(texts: Essentials): number;
  /** Resolves to whether everything is now cached. */
  run(texts: Essentials): Promise<boolean>;
  stop(): void;
}

/** Fills the cache ahead of need, at a caregiver's request. */
export const preparationOf = defineService<Preparation>(host => {
  const cache = speechCacheOf(host);
  const state = createStore<PreparationState>(() => ({ progress: null, setback: null }));
  const unspeakable = new Set<string>();
  let stopped = false;

  const byKey = (texts: readonly string[]): Map<string, Line> =>
    new Map(texts.flatMap(text => linesOf(host, text)).map(line => [keyOf(line), line]));

  const isDone = (key: string): boolean => cache.has(key) || unspeakable.has(key);

  const missing = ({ emergency, core }: Essentials): [string, Line][] =>
    [...byKey([...emergency, ...core])].filter(([key]) => !isDone(key));

  async function store(key: string, line: Line): Promise<Setback | null> {
    if (cache.has(key)) return null;
    const reply = await generatorOf(host).generate(line);
    if (reply.failure === 'unspeakable') {
      unspeakable.add(key);
      return null;
    }
    if (reply.failure) return reply.failure;
    return (await cache.put(key, reply.value, countCharacters(line.text))) ? null : 'not-stored';
  }

  return {
    state,
    costOf: texts => missing(texts).reduce((sum, [, line]) => sum + countCharacters(line.text), 0),
    stop: () => void (stopped = true),
    async run(texts) {
      await cache.ready;
      if (state.getState().progress) return false;
      const lines = missing(texts);
      let setback: Setback | null = null;
      stopped = false;
      for (const [done, [key, line]] of lines.entries()) {
        if (setback || stopped || chosenVoice(host)?.voice !== line.voice) break;
        state.setState({ progress: { done, total: lines.length }, setback });
        setback = await store(key, line);
      }
      state.setState({ progress: null, setback });
      return lines.every(([key]) => isDone(key));
    },
  };
});
