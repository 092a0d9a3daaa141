import { builtInCategoryRows, catalogOf, type Category } from '../../catalog';
import type { Host } from '../../host';
import { photosOf } from '../../picture-choice';
import { storageOf, upsert } from '../../storage';
import { part, Refusal, requireStorage, type Bytes, type Progress } from '../files';
import type { Omission } from './omissions';
import { planImport } from './plan';

export interface ImportSummary {
  /** The root board's, which its tab bears. */
  name: string;
  boards: number;
  buttons: number;
  pictured: number;
  links: number;
  omissions: Omission[];
}

/** Adds the boards of an .obf or .obz file after the user's own: all of them, or none. */
export async function importBoards(
  host: Host,
  file: Bytes,
  progress: Progress
): Promise<ImportSummary> {
  requireStorage(host);
  const storage = storageOf(host);
  const catalog = catalogOf(host);
  const plan = await planImport(host, file, part(progress, 0, 0.3));
  const { categories, tiles, pictures, omissions } = plan;
  const files = [...new Set(pictures.values())].filter(picture => typeof picture !== 'string');

  function commit(storedIds: readonly string[]): Promise<boolean> {
    const idOf = new Map(files.map((picture, index) => [picture, storedIds[index]]));
    function pictured<Row extends { id: string; pictureId: string | null }>(row: Row): Row {
      const picture = pictures.get(row.id);
      const pictureId = typeof picture === 'object' ? idOf.get(picture) : picture;
      return { ...row, pictureId: pictureId ?? row.pictureId };
    }
    // A deleted built-in category's place is kept for its return.
    const first = Math.max(
      (catalog.state.getState().categories.at(-1)?.row.position ?? 0) + 1,
      builtInCategoryRows().length
    );
    const appended = categories.map(row => ({ ...row, position: first + row.position }));
    return storage.write([
      ...upsert('category', appended.map(pictured)),
      ...upsert('tile', tiles.map(pictured)),
    ]);
  }

  if (!(await photosOf(host).addAll(files, part(progress, 0.3, 0.95), commit)))
    throw new Refusal('notStored');
  await catalog.refresh(categories.map(({ id }) => id)).catch(storage.giveUp);
  return {
    name: categories[0]?.name ?? '',
    boards: categories.length,
    buttons: tiles.length,
    pictured: tiles.filter(({ id }) => pictures.has(id)).length,
    links: tiles.filter(({ opensCategoryId }) => opensCategoryId !== null).length,
    omissions,
  };
}

export interface ImportedSet {
  importId: string;
  name: string;
  boards: number;
}

/** Each import that still has a board, named after its first tab. */
export function importsIn(categories: readonly Category[]): ImportedSet[] {
  const importIds = new Set(categories.flatMap(({ row }) => row.importId ?? []));
  return [...importIds].map(importId => {
    const own = categories.filter(({ row }) => row.importId === importId);
    const first = own.find(({ parentId }) => parentId === null) ?? own[0];
    return { importId, name: first?.name ?? '', boards: own.length };
  });
}
