import fc from 'fast-check';
import { expect, test } from 'vitest';
import { catalogOf, tabCategories } from '../../catalog';
import { sql, storageOf, upsert } from '../../storage';
import { editorView } from '../grid/view';
import { startEditing, word } from '../test/editing';
import {
  allTiles,
  deleteCategory,
  deleteTile,
  moveCategory,
  moveTile,
  resetCategory,
  restorables,
  restore,
  saveCategory,
  saveTile,
  toggleCategory,
} from '.';

const named = (name, rest = {}) => ({
  name,
  pictureId: null,
  colour: 'blue',
  hidden: false,
  ...rest,
});
const idsOf = items => items.map(({ id }) => id);

/** Board a has a tab. It opens b, which opens c; each leads home to a, and c back to b. */
async function importBoards({ host }) {
  const own = { builtIn: false, gridRows: 3, gridCols: 5, importId: 'set' };
  const parents = { a: null, b: 'a', c: 'b' };
  const tiles = ['a>b', 'b>c', 'b>a', 'c>a', 'c>b', 'a', 'b', 'c'].map((label, position) => {
    const [categoryId, opensCategoryId = null] = label.split('>');
    return { id: `tile ${label}`, label, position, categoryId, opensCategoryId, colour: '#abcdef' };
  });
  await storageOf(host).write([
    sql`DELETE FROM category WHERE importId = 'set'`,
    ...upsert(
      'category',
      Object.entries(parents).map(([id, parentId], index) => ({
        ...own,
        id,
        name: id,
        parentId,
        position: 30 + index,
      }))
    ),
    ...upsert('tile', tiles),
  ]);
  await catalogOf(host).refresh(['a', 'b', 'c', 'food']);
}

test('Core cannot be deleted, hidden or put second', async () => {
  const { boards, apply, tilesOf } = await startEditing();
  const tiles = tilesOf('core');
  await apply(deleteCategory('core', null));
  await apply(saveCategory('core', named('Home', { hidden: true })));
  await apply(toggleCategory('core'));
  await apply(moveCategory('core', 1));
  await apply(moveCategory(boards().categories[1].id, -1));
  expect(boards().categories[0]).toMatchObject({ id: 'core', name: 'Home', hidden: false });
  expect(tilesOf('core')).toEqual(tiles);
});

test('a category goes to the front in one move, and back, and hides in its place', async () => {
  const { boards, apply } = await startEditing();
  const before = boards().categories;
  const [core, ...others] = idsOf(before);
  const last = others.pop();
  await apply(moveCategory(last, -others.length));
  expect(idsOf(boards().categories)).toEqual([core, last, ...others]);
  await apply(moveCategory(last, others.length));
  await apply(toggleCategory(last));
  expect(boards().categories.at(-1)).toMatchObject({ id: last, hidden: true });
  await apply(toggleCategory(last));
  expect(boards().categories).toEqual(before);
});

test('a category is added last and reordered, and a built-in one is reset', async () => {
  const { device, boards, apply, category } = await startEditing();
  const [before, food] = [idsOf(boards().categories), category('food')];
  await apply(saveCategory('trains', named('Trains')));
  await apply(moveCategory('trains', -1));
  await apply(saveCategory('food', named('Meals')));
  expect(category('food')).toMatchObject({ name: 'Meals', pictureId: null });
  await apply(resetCategory('food'));

  const later = await startEditing(device);
  expect(idsOf(later.boards().categories)).toEqual([
    ...before.slice(0, -1),
    'trains',
    before.at(-1),
  ]);
  expect(later.category('food')).toEqual(food);
});

test.each(['core', 'people'])(
  'a deleted category’s tiles move to %s and displace none',
  async heir => {
    const { apply, category, tilesOf, tile } = await startEditing();
    const [own, moved] = [tilesOf(heir), tilesOf('food')];
    await apply(deleteCategory('food', heir));
    expect(category('food')).toBeUndefined();
    expect(own.map(({ id }) => tile(id))).toEqual(own);
    expect(new Set(tilesOf(heir).map(({ slot }) => slot)).size).toBe(own.length + moved.length);
  }
);

test('a deleted category stays away through an update, until it is brought back', async () => {
  const first = await startEditing();
  const before = first.boards();
  await first.apply(deleteCategory('food', null));
  first.device.sqlite.exec(`DELETE FROM setting WHERE name = 'seededTiles'`);

  const { boards, apply } = await startEditing(first.device);
  expect(idsOf(restorables(boards()))).toEqual(['food']);
  await apply(restore('food'));
  expect(boards()).toEqual(before);
});

test('an imported category keeps its grid, parent, links and colours through edits', async () => {
  const editing = await startEditing();
  const { boards, apply, category, tile } = editing;
  await importBoards(editing);
  await apply(saveCategory('b', named('Snacks')));
  await apply(saveTile('tile b>c', tile('tile b>c'), word('sweets', { colour: '#abcdef' })));
  expect(category('b')).toMatchObject({ name: 'Snacks', parentId: 'a', row: { importId: 'set' } });
  expect(tile('tile b>c')).toMatchObject({
    label: 'sweets',
    opensCategoryId: 'c',
    colour: '#abcdef',
  });
  expect(editorView(boards(), 'b', 0).cells.filter(cell => cell.place)).toHaveLength(15);
});

test('deleting the only way into an imported category gives it the last tab', async () => {
  const editing = await startEditing();
  await importBoards(editing);
  await editing.apply(saveCategory('trains', named('Trains')));
  await editing.apply(deleteTile('tile a>b'));
  expect(idsOf(tabCategories(editing.boards().categories)).slice(-3)).toEqual(['a', 'trains', 'b']);
  expect(editing.category('c').parentId).toBe('b');
});

test('no edits to imported boards strand a category or leave a tile that opens nothing', async () => {
  const editing = await startEditing();
  const { boards, apply, category, tilesOf } = editing;
  const board = fc.constantFrom('a', 'b', 'c');
  const link = fc.constantFrom('a>b', 'b>c', 'c>b').map(label => `tile ${label}`);
  const edit = fc.oneof(
    fc
      .tuple(board, fc.constantFrom(null, 'a', 'b', 'c', 'food'))
      .map(pair => deleteCategory(...pair)),
    link.map(deleteTile),
    fc
      .tuple(link, board, fc.nat(9))
      .map(([id, categoryId, slot]) => moveTile(id, { categoryId, slot }))
  );

  const holds = fc.asyncProperty(fc.array(edit, { minLength: 1, maxLength: 4 }), async edits => {
    await importBoards(editing);
    await Promise.all(edits.map(apply));
    const links = allTiles(boards()).filter(tile => tile.opensCategoryId !== null);
    expect(links.filter(tile => !category(tile.opensCategoryId))).toEqual([]);

    const reached = new Set(idsOf(tabCategories(boards().categories)));
    for (const id of reached) {
      for (const { opensCategoryId } of tilesOf(id))
        if (opensCategoryId && category(opensCategoryId).parentId === id)
          reached.add(opensCategoryId);
    }
    expect(reached.size).toBe(boards().categories.length);
  });
  await fc.assert(holds, { seed: 7, numRuns: 80 });
});
