import type * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand';
import { defineService, type Service, type Statement } from '../host';
import { upsert } from './sql';
import { storageOf } from './storage';

export interface StoredState<State> {
  state: StoreApi<State>;
  /** Shows the change at once, then writes it. Resolves to whether it was written. */
  update(change: Partial<State>): Promise<boolean>;
  /** The statements that store a change, for a caller with a larger transaction. */
  statements(change: Partial<State>): Statement[];
}

/**
 * A small record that is always in memory, stored a row for each field.
 * Every field of `shape` needs a `z.catch` default, which serves a missing or damaged value.
 */
export function defineStoredState<State extends object>(
  scope: string,
  shape: z.ZodMiniType<State>
): Service<StoredState<State>> {
  return defineService(host => {
    const storage = storageOf(host);
    const state = createStore<State>(() => shape.parse(storage.settingsAtOpen(scope)));
    const statements = (change: Partial<State>): Statement[] =>
      upsert(
        'setting',
        Object.entries(change).map(([name, value]) => ({
          scope,
          name,
          json: JSON.stringify(value),
        }))
      );
    return {
      state,
      statements,
      update(change) {
        state.setState(change);
        return storage.write(statements(change));
      },
    };
  });
}
