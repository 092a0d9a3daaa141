import { english, words } from '@vireo/vocabulary';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { noticesOf } from '../../notices';
import { localeOf, settingsOf } from '../../settings';
import { editorView } from '../grid/view';
import { startEditing, word } from '../test/editing';
import {
  allTiles,
  deleteTile,
  moveTile,
  newTileId,
  resetTile,
  restorables,
  restore,
  saveTile,
  setTilesHidden,
  tileAt,
  toggleTile,
} from '.';

const grids = [2, 3, 4, 5, 6, 7, 8].flatMap(rows =>
  [2, 3, 4, 5, 6, 7, 8, 9, 10].map(cols => ({ rows, cols }))
);

const place = fc.record({ categoryId: fc.constantFrom('core', 'food'), slot: fc.nat(260) });
const step = fc.record({
  kind: fc.constantFrom('add', 'hide', 'move', 'delete'),
  pick: fc.nat(),
  to: place,
});
const where = ({ categoryId, slot }) => `${categoryId} ${slot}`;

test.each(grids)(
  'at $rows×$cols, adding, hiding, moving or deleting a tile moves no other',
  async ({ rows, cols }) => {
    const { host, boards, apply, tilesOf } = await startEditing();
    await settingsOf(host).update({ gridRows: rows, gridCols: cols });
    const tiles = () => [...tilesOf('core'), ...tilesOf('food')];
    const places = () => Object.fromEntries(tiles().map(tile => [tile.id, where(tile)]));
    let made = 0;

    const holds = fc.asyncProperty(step, async ({ kind, pick, to }) => {
      const expected = places();
      const tile = tiles()[pick % tiles().length];
      const occupant = tileAt(boards(), to);
      if (kind === 'add' && !occupant) {
        const id = `new-${made++}`;
        await apply(saveTile(id, to, word(id)));
        expected[id] = where(to);
      } else if (kind === 'move') {
        await apply(moveTile(tile.id, to));
        if (occupant) expected[occupant.id] = where(tile);
        expected[tile.id] = where(to);
      } else if (kind === 'delete') {
        await apply(deleteTile(tile.id));
        expected[tile.id] = undefined;
      } else await apply(toggleTile(tile.id));
      expect(places()).toEqual(expected);
    });
    await fc.assert(holds, { seed: rows * 100 + cols, numRuns: 16 });
  }
);

test('the editor shows Core’s row as not its own, and an empty page after the last', async () => {
  const { boards, tilesOf } = await startEditing();
  const { cells, pageCount } = editorView(boards(), 'food', 1);
  expect(cells.slice(0, 4).map(({ tile, place }) => [tile.categoryId, place])).toEqual(
    Array(4).fill(['core', null])
  );
  expect(cells[4]).toMatchObject({
    tile: tilesOf('food')[12],
    place: { slot: 12 },
    row: 2,
    column: 1,
  });
  const last = editorView(boards(), 'food', pageCount - 1).cells;
  expect(last.filter(({ tile, place }) => place && !tile)).toHaveLength(12);
});

test('a double tap on Save makes one tile, which is there after a restart', async () => {
  const { device, apply } = await startEditing();
  const save = saveTile(
    'n',
    { categoryId: 'people', slot: 200 },
    word("  Niamh   O'B ", { spokenText: 'Neev' })
  );
  await Promise.all([apply(save), apply(save)]);
  const { tilesOf } = await startEditing(device);
  expect(tilesOf('people').filter(tile => tile.wordId === null)).toMatchObject([
    { label: "Niamh O'B", spokenText: 'Neev', slot: 200, pictureId: null },
  ]);
});

test('the unedited parts of a built-in word follow the language, and a reset leaves it in place', async () => {
  const { host, apply, tile } = await startEditing();
  await apply(moveTile('food/apple', { categoryId: 'people', slot: 300 }));
  const moved = tile('food/apple');
  await apply(saveTile(moved.id, moved, word('apple', { colour: 'red' })));
  expect(tile(moved.id)).toMatchObject({ colour: 'red', pictureId: null });

  const apple = { label: 'Apfel', alt: 'Apfel', forms: [] };
  localeOf(host).state.setState({ lexicon: { ...english, words: { ...english.words, apple } } });
  expect(tile(moved.id).label).toBe('Apfel');
  await apply(resetTile(moved.id));
  expect(tile(moved.id).row).toEqual(moved.row);
});

test('a deleted word returns to its own slot, or to the end if that is taken', async () => {
  const { device, boards, apply, tile, tilesOf } = await startEditing();
  const [want, apple] = [tile('core/want'), tile('food/apple')];
  const recorded = () => device.sqlite.selectValues('SELECT id FROM removedBuiltIn');
  await apply(deleteTile(want.id));
  await apply(deleteTile(apple.id));
  await apply(saveTile('dosa', apple, word('dosa')));
  expect(recorded()).toEqual([want.id, apple.id]);
  expect(restorables(boards())).toMatchObject([
    { name: 'want', placeIsTaken: false },
    { name: 'apple', placeIsTaken: true },
  ]);

  await Promise.all([want, apple, apple].map(({ id }) => apply(restore(id))));
  expect(tile(want.id)).toEqual(want);
  expect(tile('dosa').slot).toBe(apple.slot);
  expect(tilesOf('food').at(-1).id).toBe(apple.id);
  expect(recorded()).toEqual([]);
});

test('hidden words are revealed one by one, and showing them all shows no mature word', async () => {
  const { boards, apply } = await startEditing();
  const before = allTiles(boards());
  const ids = before.map(({ id }) => id);
  const shown = () =>
    allTiles(boards())
      .filter(tile => !tile.hidden)
      .map(({ id }) => id);
  await apply(setTilesHidden(ids, true));
  await apply(toggleTile('core/want'));
  expect(shown()).toEqual(['core/want']);

  await apply(setTilesHidden(ids, false));
  expect(allTiles(boards())).toEqual(before);

  const mature = before.find(tile => words[tile.wordId].mature);
  expect(shown()).not.toContain(mature.id);
  await apply(toggleTile(mature.id));
  expect(shown()).toContain(mature.id);
});

test('a word made in Safety stays private wherever it is moved', async () => {
  const { apply, tile } = await startEditing();
  const inSafety = { categoryId: 'safety', slot: 200 };
  const id = newTileId(inSafety);
  await apply(saveTile(id, inSafety, word('he shouts')));
  await apply(moveTile(id, { categoryId: 'people', slot: 200 }));
  expect(tile(id)).toMatchObject({ categoryId: 'people', sensitive: true });
});

test('a swap that cannot be stored moves neither tile, and says so', async () => {
  const { device, host, apply, tile } = await startEditing();
  const [want, apple] = [tile('core/want'), tile('food/apple')];
  device.sqlite.exec(`CREATE TRIGGER diskFull BEFORE UPDATE ON tile WHEN old.id = 'food/apple'
    BEGIN SELECT RAISE(ABORT, 'disk full'); END`);
  expect(await apply(moveTile(want.id, apple))).toBe(false);
  expect(noticesOf(host).state.getState().notice.key).toBe('storage.writeFailed');
  for (const find of [tile, (await startEditing(device)).tile])
    expect([find(want.id), find(apple.id)]).toEqual([want, apple]);
});

test('a screen reader hears an own tile by its label, and by its drawing’s sense if that fits', async () => {
  const { apply, tile } = await startEditing();
  const altOf = async (label: string, pictureId: string | null) => {
    await apply(saveTile('own', { categoryId: 'food', slot: 900 }, word(label, { pictureId })));
    return tile('own').altText;
  };
  expect(await altOf('Orange', 'orange-fruit')).toMatch(/^Orange, .*fruit/);
  expect(await altOf('orange', 'orange-colour')).toMatch(/^orange, .*color/);
  for (const pictureId of ['orange-fruit', 'user-photo', null])
    expect(await altOf('snack', pictureId)).toBe('snack');
});
