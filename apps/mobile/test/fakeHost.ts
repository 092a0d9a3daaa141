import { systemClock, type Files, type Host } from '../src/host';
import { fakeHandsFree } from './fakeHandsFree';
import { fakeVoices } from './fakeVoices';

function memoryFiles(stored = new Map<string, Uint8Array<ArrayBuffer>>()) {
  const read = async (path: string) =>
    stored.get(path) ?? Promise.reject(new Error('No such file'));
  const files: Files = {
    read,
    write: async (path, bytes) => void stored.set(path, bytes),
    remove: async path => void stored.delete(path),
    list: async folder => [...stored.keys()].filter(path => path.startsWith(`${folder}/`)),
    uri: path => read(path).then(() => `file:///${path}`),
  };
  return { ...files, stored };
}

/** Every edge of a device but its database, in memory. */
export function fakeHost() {
  let token: string | null = null;
  return {
    files: memoryFiles(),
    packs: { read: () => Promise.reject(new Error('No such pack')) },
    voices: fakeVoices(),
    audio: { play: async () => {}, stop() {} },
    documents: { pick: async () => ({ outcome: 'cancelled' }), save: async () => false },
    drawings: {
      has: () => true,
      View: () => null,
      file: async id => new TextEncoder().encode(`<svg id="${id}"/>`),
    },
    photos: { pick: async () => ({ outcome: 'cancelled' }) },
    handsFree: fakeHandsFree(),
    clock: systemClock,
    sharing: { copy: async () => {} },
    ownerCheck: { enrol: async () => null, verify: async () => false },
    languageTags: ['en-US'],
    randomBytes: count => Uint8Array.from({ length: count }, () => Math.random() * 256),
    hapticTap() {},
    keepAwake() {},
    network: { isOnline: () => true },
    tokenStore: {
      read: async () => token,
      write: async value => void (token = value),
      clear: async () => void (token = null),
    },
  } satisfies Omit<Host, 'openDatabase'>;
}
