import type { StoreApi } from 'zustand';
import type { Host } from '../../host';
import { localeOf, settingsOf } from '../../settings';
import { speechCacheOf } from '../cache';
import { keyOf, linesOf } from './lines';

type Messages = StoreApi<{ messages: readonly { text: string }[] }>;

/** Pins these messages' clips however they come to be cached, as the wording and the voice change. */
export function keepPinned(host: Host, source: Pick<Messages, 'getState' | 'subscribe'>): void {
  function pin(): void {
    const lines = source.getState().messages.flatMap(({ text }) => linesOf(host, text));
    void speechCacheOf(host).pin(lines.map(keyOf));
  }
  for (const store of [source, settingsOf(host).state, localeOf(host).state]) store.subscribe(pin);
  pin();
}
