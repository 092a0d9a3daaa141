import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import { compileOrThrow } from '../compile';
import { rasterise } from '../rasterise';
import type { Sources } from '../sources';
import { fingerprint, readIfPresent, writeByRename } from './files';

/** A card's picture is 48 points wide, on a screen of two pixels a point. */
const SIZE = 96;
const PNG = { palette: true, effort: 1 };

/** Writes `pictures/<id>.png` for each drawing, unless all are there and none has changed. */
export async function buildWatchPictures(sources: Sources, directory: string): Promise<void> {
  const folder = path.join(directory, 'pictures');
  const fileOf = (id: string): string => path.join(folder, `${id}.png`);
  const stampFile = path.join(folder, '.stamp');
  const pictures = [...compileOrThrow(sources)];
  const stamp = fingerprint([pictures, SIZE, PNG]);
  if (readIfPresent(stampFile) === stamp && pictures.every(([id]) => existsSync(fileOf(id))))
    return;

  rmSync(folder, { recursive: true, force: true });
  await Promise.all(
    pictures.map(async ([id, markup]) =>
      writeByRename(fileOf(id), await rasterise(markup, SIZE).png(PNG).toBuffer())
    )
  );
  writeByRename(stampFile, stamp);
}
