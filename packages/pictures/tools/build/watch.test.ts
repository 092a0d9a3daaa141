import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { expect, it, onTestFinished } from 'vitest';
import { listFiles } from '../sources';
import { disc, svgFile } from '../test/sources';
import { buildWatchPictures } from './watch';

it('names each picture by its id, replaces a lost one and drops one that is no longer drawn', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'vireo-watch-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const build = (id: string) =>
    buildWatchPictures({ parts: [], drawings: [svgFile(id, disc('#ffffff'))] }, folder);
  const file = path.join(folder, 'pictures/go.png');
  await build('go');
  rmSync(file);
  await build('go');
  expect(await sharp(file).metadata()).toMatchObject({ format: 'png', width: 96, hasAlpha: true });
  await build('stop');
  expect(listFiles(path.dirname(file), '.png')).toEqual(['stop.png']);
});
