import type { Files } from '@vireo/mobile/host';

// Cache Storage writes a file whole or not at all, and lasts as long as the database does.
const store = (): Promise<Cache> => caches.open('vireo-files');

const keyOf = (path: string): string => `/${encodeURIComponent(path)}`;

async function find(path: string): Promise<Response> {
  const file = await (await store()).match(keyOf(path));
  if (!file) throw new Error('No such file');
  return file;
}

export const files: Files = {
  read: async path => new Uint8Array(await (await find(path)).arrayBuffer()),
  write: async (path, bytes) => (await store()).put(keyOf(path), new Response(bytes)),
  remove: async path => void (await (await store()).delete(keyOf(path))),
  uri: async path => URL.createObjectURL(await (await find(path)).blob()),
  async list(folder) {
    const keys = await (await store()).keys();
    return keys
      .map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)))
      .filter(path => path.startsWith(`${folder}/`));
  },
};
