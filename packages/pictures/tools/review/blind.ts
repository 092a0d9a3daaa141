import path from 'node:path';
import { writeByRename } from '../build/files';
import type { WantedPicture } from '../wanted';
import { writeSheets } from './contact-sheet';

function shuffled<Item>(items: readonly Item[]): Item[] {
  return items
    .map(item => ({ item, place: Math.random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);
}

/** The key has a folder of its own, so that `blind/` can be handed over whole. */
export async function writeBlindCheck(
  folder: string,
  name: string,
  pictures: readonly (WantedPicture & { markup: string })[]
): Promise<string[]> {
  const cells = shuffled(pictures).map((picture, index) => ({ ...picture, label: `${index + 1}` }));
  const sheets = await writeSheets(path.join(folder, 'blind'), name, cells);

  const list = path.join(folder, 'blind', `${name}-words.tsv`);
  const listRows = shuffled(pictures).map(({ id, alt }) => `${id}\t${alt}\n`);
  writeByRename(list, listRows.join(''));

  const key = path.join(folder, 'blind-key', `${name}.tsv`);
  const keyRows = cells.map(({ label, id, wordClass }) => `${label}\t${id}\t${wordClass}\n`);
  writeByRename(key, keyRows.join(''));
  return [...sheets, list, key];
}
