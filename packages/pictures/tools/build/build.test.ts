import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { categories, words } from '@vireo/vocabulary';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { unpack } from '../../src/unpack';
import { compileOrThrow } from '../compile';
import { readSources } from '../sources';
import { disc, svgFile } from '../test/sources';
import { buildBitmaps } from './bitmaps';
import { buildInline } from './inline';
import { pack } from './pack';

const oneDisc = fill => ({ parts: [], drawings: [svgFile('go', disc(fill))] });

let folder;
const at = (...names) => path.join(folder, ...names);
beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'vireo-pictures-'));
  return () => rmSync(folder, { recursive: true });
});

describe('the inline build', () => {
  it('gives back every picture, self-contained, and nothing for another id', () => {
    const pictures = compileOrThrow(readSources());
    const inlinePicture = unpack(pack(pictures));
    for (const [id, markup] of pictures) {
      expect(inlinePicture(id)).toBe(markup);
      expect(markup).not.toMatch(/ (id|href|class)=|url\(|currentColor|context-fill/);
    }
    expect(inlinePicture('constructor')).toBeUndefined();
  });

  it('has a picture for every word and category that wants one', () => {
    const inlinePicture = unpack(pack(compileOrThrow(readSources())));
    const wanted = [...Object.values(words), ...categories].flatMap(item => item.pictureId ?? []);
    expect(wanted.length).toBeGreaterThan(1000);
    expect(wanted.filter(id => !inlinePicture(id))).toEqual([]);
  });

  it('stays within 400 kB gzipped', () => {
    buildInline(readSources(), folder);
    expect(gzipSync(readFileSync(at('inline.ts'))).length).toBeLessThanOrEqual(400_000);
  });

  it('writes again only when a source has changed', () => {
    buildInline(oneDisc('#fff'), folder);
    const first = statSync(at('inline.ts')).ino;
    buildInline(oneDisc('#fff'), folder);
    expect(statSync(at('inline.ts')).ino).toBe(first);
    buildInline(oneDisc('#e5484d'), folder);
    expect(readFileSync(at('inline.ts'), 'utf8')).toContain('#e5484d');
  });
});

describe('the bitmap build', () => {
  it('writes a 512 px WebP on a clear ground, and requires it by id', async () => {
    await buildBitmaps(oneDisc('#fff'), folder);
    const [name] = readdirSync(at('webp'));
    const image = sharp(readFileSync(at('webp', name)));
    expect(await image.metadata()).toMatchObject({ format: 'webp', width: 512, height: 512 });
    expect((await image.stats()).isOpaque).toBe(false);
    expect(readFileSync(at('bitmaps.ts'), 'utf8')).toContain(`"go": require('./webp/${name}')`);
  });

  it('keeps an unchanged image and replaces a changed one', async () => {
    await buildBitmaps(oneDisc('#fff'), folder);
    const [name] = readdirSync(at('webp'));
    const first = statSync(at('webp', name)).ino;
    await buildBitmaps(oneDisc('#fff'), folder);
    expect(statSync(at('webp', name)).ino).toBe(first);
    await buildBitmaps(oneDisc('#e5484d'), folder);
    expect(readdirSync(at('webp'))).toEqual([expect.not.stringContaining(name)]);
  });
});
