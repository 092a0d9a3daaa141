import { existsSync, mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { compileOrThrow } from '../compile';
import { rasterise } from '../rasterise';
import { listFiles, type Sources } from '../sources';
import { fingerprint, readIfPresent, writeByRename } from './files';

const SIZE = 512;
// Lossy WebP smears colour along the outlines, and flat fills compress well without it.
const WEBP = { lossless: true, effort: 2 };

/** Writes `bitmaps.ts` and its images. Each is named by its content, so only changes are drawn. */
export async function buildBitmaps(sources: Sources, directory: string): Promise<void> {
  const folder = path.join(directory, 'webp');
  mkdirSync(folder, { recursive: true });
  const images = [...compileOrThrow(sources)].map(([id, markup]) => ({
    id,
    markup,
    name: `${fingerprint([markup, SIZE, WEBP])}.webp`,
  }));

  await Promise.all(
    images.map(async ({ markup, name }) => {
      const file = path.join(folder, name);
      if (existsSync(file)) return;
      writeByRename(file, await rasterise(markup, SIZE).webp(WEBP).toBuffer());
    })
  );

  const index = path.join(directory, 'bitmaps.ts');
  const rows = images.map(
    ({ id, name }) => `  ${JSON.stringify(id)}: require('./webp/${name}'),\n`
  );
  // Without a prototype, an id such as "constructor" finds nothing.
  const text = `export const bitmaps = {\n  __proto__: null,\n${rows.join('')}};\n`;
  if (readIfPresent(index) !== text) writeByRename(index, text);

  const current = new Set(images.map(({ name }) => name));
  for (const name of listFiles(folder, '.webp')) {
    if (!current.has(name)) rmSync(path.join(folder, name));
  }
}
