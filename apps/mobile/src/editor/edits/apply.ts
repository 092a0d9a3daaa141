import { builtInCategoryRows, catalogOf } from '../../catalog';
import { defineService, type Host, type Statement } from '../../host';
import { noticesOf } from '../../notices';
import { localeOf, settingsOf } from '../../settings';
import { sql, storageOf, upsert } from '../../storage';
import { allBuiltInTileRows, allTiles, type Boards, type Change, type Edit } from './change';
import { keepReachable } from './reachable';

export const currentBoards = (host: Host): Boards => ({
  ...catalogOf(host).state.getState(),
  lexicon: localeOf(host).state.getState().lexicon,
  showMatureWords: settingsOf(host).state.getState().showMatureWords,
});

const idList = (rows: readonly { id: string }[]): string =>
  JSON.stringify(rows.map(({ id }) => id));

function statementsOf(change: Change): Statement[] {
  const { categories = [], tiles = [], deletedCategoryIds = [], deletedTileIds = [] } = change;
  const deleted = new Set([...deletedCategoryIds, ...deletedTileIds]);
  const deletedBuiltIns = [...builtInCategoryRows(), ...allBuiltInTileRows()].filter(({ id }) =>
    deleted.has(id)
  );
  return [
    ...upsert('category', categories),
    ...upsert('tile', tiles),
    sql`DELETE FROM tile WHERE id IN (SELECT value FROM json_each(${JSON.stringify(deletedTileIds)}))`,
    sql`DELETE FROM category
      WHERE id IN (SELECT value FROM json_each(${JSON.stringify(deletedCategoryIds)}))`,
    sql`INSERT OR IGNORE INTO removedBuiltIn SELECT value FROM json_each(${idList(deletedBuiltIns)})`,
    sql`DELETE FROM removedBuiltIn
      WHERE id IN (SELECT value FROM json_each(${idList([...categories, ...tiles])}))`,
  ];
}

/** The categories that a change makes, or whose tiles it alters. */
function touchedBy(
  { categories = [], tiles = [], deletedTileIds = [] }: Change,
  boards: Boards
): string[] {
  const tileIds = new Set([...deletedTileIds, ...tiles.map(({ id }) => id)]);
  const before = allTiles(boards).filter(({ id }) => tileIds.has(id));
  const homes = [...before, ...tiles].map(({ categoryId }) => categoryId);
  return [...new Set([...homes, ...categories.map(({ id }) => id)])];
}

/** Stores edits one at a time, each whole or not at all. False is a failure that the user is told of. */
export const applyEditOf = defineService(host => {
  const catalog = catalogOf(host);
  const storage = storageOf(host);
  let last = Promise.resolve(true);

  async function apply(edit: Edit): Promise<boolean> {
    await catalog.loadAll();
    if (!storage.state.getState().usable) {
      noticesOf(host).show('storage.unusable');
      return false;
    }
    const boards = currentBoards(host);
    const change = keepReachable(boards, edit(boards));
    if (!(await storage.write(statementsOf(change)))) return false;
    // If the result cannot be read back, later edits would be worked out from stale rows.
    await catalog.refresh(touchedBy(change, boards)).catch(storage.giveUp);
    return true;
  }

  return (edit: Edit): Promise<boolean> => {
    const run = (): Promise<boolean> => apply(edit);
    return (last = last.then(run, run));
  };
});
