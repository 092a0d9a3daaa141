import { expect, test } from 'vitest';
import { createDocuments } from './documents';
import { createBitmapReader } from './drawingFiles';

const BYTES = Uint8Array.of(1, 2, 3);

/** expo-file-system and expo-document-picker, each in the stricter of its two systems' ways. */
function phone({ closedWith = '', full = false, system = 'android' } = {}) {
  const disk = new Map<string, Uint8Array>();
  class File {
    constructor(readonly uri: string) {}
    get size() {
      return disk.get(this.uri)?.length ?? 0;
    }
    bytes = async () => disk.get(this.uri) ?? Promise.reject(new Error('No such file'));
    write(bytes: Uint8Array) {
      if (full) throw new Error('ENOSPC');
      disk.set(this.uri, bytes);
    }
    delete() {
      if (!disk.delete(this.uri)) throw new Error('No such file');
    }
  }
  function createFile(name: string, type: string | null) {
    const uri = `chosen/${name}${type === 'application/octet-stream' ? '' : '.txt'}`;
    if (disk.has(uri)) throw new Error('The file already exists');
    disk.set(uri, new Uint8Array());
    return new File(uri);
  }
  const pickDirectoryAsync = async () =>
    closedWith ? Promise.reject(Object.assign(new Error(), { code: closedWith })) : { createFile };
  async function getDocumentAsync({ type, copyToCacheDirectory }) {
    // A file of an unknown type cannot be chosen under any filter.
    if (closedWith || type !== '*/*') return { canceled: true, assets: null };
    const handed = system === 'ios' ? 'inbox/copy' : 'original';
    const uri = copyToCacheDirectory ? 'cache/copy' : handed;
    for (const each of ['original', handed, uri]) disk.set(each, BYTES);
    return { canceled: false, assets: [{ uri, name: 'boards' }] };
  }
  const libraries = { File, Directory: { pickDirectoryAsync }, getDocumentAsync };
  return { disk, File, ...createDocuments(libraries, system) };
}

test.each(['ios', 'android'])(
  'a file of any type opens on %s, and no copy is left',
  async system => {
    const { pick, disk } = phone({ system });
    expect(await pick(3)).toEqual({ outcome: 'picked', bytes: BYTES });
    expect(await pick(2)).toEqual({ outcome: 'tooLarge' });
    expect([...disk.keys()]).toEqual(['original']);
  }
);

test('a file is saved under its own name, and never over another', async () => {
  const { save, disk } = phone();
  expect(await save('a.vireo', BYTES)).toBe(true);
  await expect(save('a.vireo', Uint8Array.of(9))).rejects.toThrow('exists');
  expect([...disk]).toEqual([['chosen/a.vireo', BYTES]]);
});

test('a full disk leaves no file that could pass for a backup', async () => {
  const { save, disk } = phone({ full: true });
  await expect(save('a.vireo', BYTES)).rejects.toThrow('ENOSPC');
  expect(disk.size).toBe(0);
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'closing a picker is no failure (%s)',
  async closedWith => {
    const { pick, save } = phone({ closedWith });
    expect([await pick(9), await save('a', BYTES)]).toEqual([{ outcome: 'cancelled' }, false]);
  }
);

test('a drawing is read as a PNG, and neither its pixels nor its file are left', async () => {
  const { disk, File } = phone();
  const held = new Set();
  function hold(members: object) {
    const pixels = { ...members, release: () => held.delete(pixels) };
    held.add(pixels);
    return pixels;
  }
  function manipulate({ bitmap }) {
    const saveAsync = async ({ format }) => {
      disk.set('cache/drawn', Buffer.from(`${bitmap} as ${format}`));
      return { uri: 'cache/drawn' };
    };
    const context = hold({ resize: () => context, renderAsync: async () => hold({ saveAsync }) });
    return context;
  }
  const read = createBitmapReader({
    File,
    images: { loadAsync: async bitmap => hold({ bitmap }) },
    manipulator: { ImageManipulator: { manipulate }, SaveFormat: { PNG: 'png' } },
  });
  expect([String(await read(7)), held.size, disk.size]).toEqual(['7 as png', 0, 0]);
});
