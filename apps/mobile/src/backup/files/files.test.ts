import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { expect, test } from 'vitest';
import { pack, unpack } from './archive';
import { pictureSize, pictureType } from './pictureType';

const unheard = async () => {};

test('an archive with any bit changed is refused as damaged, or gives only whole files', async () => {
  const files = new Map([
    ['a.json', strToU8('{"allergy": "penicillin"}')],
    ['b.jpg', strToU8('a photograph')],
  ]);
  const archive = await pack(files, unheard);
  expect(await unpack(archive, unheard)).toEqual(files);
  await fc.assert(
    fc.asyncProperty(fc.nat(archive.length - 1), fc.nat(7), async (at, bit) => {
      await unpack(archive.with(at, archive[at] ^ (1 << bit)), unheard).then(
        read => expect([...files.values()]).toEqual(expect.arrayContaining([...read.values()])),
        ({ cause }) => expect(['damaged', 'tooLarge']).toContain(cause)
      );
    }),
    { seed: 11, numRuns: 1000 }
  );
});

const hex = (text: string) => Buffer.from(text.replaceAll(' ', ''), 'hex');

test.each([
  ['png', hex('89504e470d0a1a0a 0000000d 49484452 00000280 000001e0'), { width: 640, height: 480 }],
  ['jpg', hex('ffd8 ffe0 0004 0000 ffc2 0011 08 01e0 0280 03'), { width: 640, height: 480 }],
  ['jpg', hex('ffd8 ffe0 0000 0000 0000 0000'), undefined],
  ['webp', strToU8('RIFF\n\0\0\0WEBPVP8L'), undefined],
  ['svg', strToU8('\ufeff<?xml version="1.0"?>\r\n<!-- credit -->\r\n<svg\r\n/>'), undefined],
  [undefined, strToU8('<!DOCTYPE html><svg />'), undefined],
])('a picture is known by its first bytes: %s', (extension, bytes, size) => {
  expect([pictureType(bytes)?.extension, pictureSize(bytes)]).toEqual([extension, size]);
});
