import type { Packs } from '@vireo/mobile/host';

const urls = import.meta.glob<string>('../../../../packages/prediction/packs/*.pack', {
  query: '?url',
  import: 'default',
  eager: true,
});

/** The service worker stores this one with the app. */
const PRECACHED = 'en';

const cacheName = (language: string): string => `pack-${language}`;

/** Keeps one pack for a language, in place of any from an earlier release. */
async function keep(language: string, url: string, bytes: ArrayBuffer): Promise<void> {
  await caches.delete(cacheName(language));
  const cache = await caches.open(cacheName(language));
  await cache.put(url, new Response(bytes));
}

/** The page keeps packs itself, since on a first visit no service worker sees its requests yet. */
export const packs: Packs = {
  async read(language) {
    const url = Object.entries(urls).find(([path]) => path.endsWith(`/${language}.pack`))?.[1];
    if (!url) throw new Error(`There is no prediction pack for "${language}".`);
    const kept = await caches.match(url, { cacheName: cacheName(language) });
    const response = kept ?? (await fetch(url));
    if (!response.ok) throw new Error(`The prediction pack answered ${response.status}.`);
    const bytes = await response.arrayBuffer();
    // On a full disk the pack still serves this visit.
    if (!kept && language !== PRECACHED) await Promise.allSettled([keep(language, url, bytes)]);
    return new Uint8Array(bytes);
  },
  discard: async language => void (await caches.delete(cacheName(language))),
};
