import type { Files } from '@vireo/mobile/host';

// Cache Storage writes a file whole or not at all, and lasts as long as the database does.
const store = (): Promise<Cache> => caches.open('vireo-files');

const keyOf = (path: string): string => `/${encodeURIComponent(path)}`;

async function find(path: string): Promise<Response> {
  const file = await (await store()).match(keyOf(path));
  if (!file) throw new Error('No such file');
  return file;
}

/**
 * A browser shows an SVG only when told its type. As a blob it would then share Vireo's origin if
 * opened in a tab, so an imported one is given a data address, which has none.
 */
function svgAddress(file: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = reject;
    reader.readAsDataURL(new Blob([file], { type: 'image/svg+xml' }));
  });
}

export const files: Files = {
  read: async path => new Uint8Array(await (await find(path)).arrayBuffer()),
  write: async (path, bytes) => (await store()).put(keyOf(path), new Response(bytes)),
  remove: async path => void (await (await store()).delete(keyOf(path))),
  async uri(path) {
    const file = await (await find(path)).blob();
    return path.endsWith('.svg') ? svgAddress(file) : URL.createObjectURL(file);
  },
  async list(folder) {
    const keys = await (await store()).keys();
    return keys
      .map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)))
      .filter(path => path.startsWith(`${folder}/`));
  },
};
