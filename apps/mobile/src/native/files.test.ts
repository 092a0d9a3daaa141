import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFiles } from './files';
import { fakeFs } from './test/fakeFs';

const BYTES = Uint8Array.of(0, 128, 255);

function setUp() {
  const fs = fakeFs();
  return { fs, files: createFiles(fs.library) };
}

test('of writes made together, the last one stays, byte for byte', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.uint8Array(), { minLength: 1 }), async versions => {
      const { files } = setUp();
      await Promise.all(versions.map(bytes => files.write('speech/a.wav', bytes)));
      expect(await files.read('speech/a.wav')).toEqual(versions.at(-1));
    }),
    { seed: 1, numRuns: 40 }
  ));

test('lists nested files, none of which is backed up', async () => {
  const { fs, files } = setUp();
  for (const path of ['pictures/a.jpg', 'pictures/old/b.png', 'speech/c.wav'])
    await files.write(path, BYTES);
  expect(await files.list('pictures')).toEqual(['pictures/a.jpg', 'pictures/old/b.png']);
  expect(await files.uri('pictures/a.jpg')).toBe('file:///app%201/Documents/vireo/pictures/a.jpg');
  expect([...fs.files.keys()].map(fs.isBackedUp)).toEqual([false, false, false]);
});

test('a missing file cannot be read or shown, but can be removed', async () => {
  const { files } = setUp();
  await expect(files.read('pictures/a.jpg')).rejects.toThrow();
  await expect(files.uri('pictures/a.jpg')).rejects.toThrow();
  await files.remove('pictures/a.jpg');
  expect(await files.list('pictures')).toEqual([]);
});

test('a full disk keeps the old file and leaves nothing behind', async () => {
  const { fs, files } = setUp();
  await files.write('pictures/a.jpg', BYTES);
  fs.disk.full = true;
  await expect(files.write('pictures/a.jpg', Uint8Array.of(1))).rejects.toThrow('ENOSPC');
  expect(await files.read('pictures/a.jpg')).toEqual(BYTES);
  expect(fs.files.size).toBe(1);
});

test.each(['', '.', '/a', 'pictures/', 'pictures/../vireo.sqlite'])(
  'refuses to remove "%s"',
  path => expect(setUp().files.remove(path)).rejects.toThrow("not inside the app's folder")
);
