import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { deleteImport } from '../../editor';
import { applyEditOf, toggleTile } from '../../editor/edits';
import { settingsOf } from '../../settings';
import { anySet } from '../test/anySet';
import { board, dataUri, json, svg } from '../test/boards.mts';
import { startCaregiver } from '../test/caregiver';
import { importsIn } from './importBoards';

test('export then import shows the same boards, at any grid', { timeout: 120_000 }, async () => {
  const grid = fc.record({
    gridRows: fc.integer({ min: 2, max: 8 }),
    gridCols: fc.integer({ min: 2, max: 10 }),
  });
  await fc.assert(
    fc.asyncProperty(anySet, grid, async (set, settings) => {
      const [from, to] = [await startCaregiver(), await startCaregiver()];
      await settingsOf(from.host()).update(settings);
      expect((await from.importBoards(set)).is).toBe('imported');
      const { summary } = await to.importBoards(await from.exportBoards());
      expect(summary.omissions).toEqual([]);
      expect(to.seen(Boolean)).toEqual(from.seen(() => true));
    }),
    { seed: 11, numRuns: 8, endOnFailure: true }
  );
});

test('a 3×4 board with two opposite corners filled keeps its gaps', async () => {
  const caregiver = await startCaregiver();
  const gaps = [null, null, null];
  await caregiver.importBoards(
    json(
      board('Corners', [
        ['yes', ...gaps],
        [null, ...gaps],
        [...gaps, 'no'],
      ])
    )
  );
  const file = await caregiver.exportBoards();
  await deleteImport(caregiver.host(), importsIn(caregiver.catalog().categories)[0].importId);
  await caregiver.importBoards(file);
  expect(caregiver.category('Corners').ownGrid).toEqual({ rows: 3, cols: 4 });
  expect(caregiver.tilesOf('Corners')).toMatchObject([
    { label: 'yes', slot: 0 },
    { label: 'no', slot: 11 },
  ]);
});

test('an app that knows only the standard reaches every page and picture, and no hidden word', async () => {
  const caregiver = await startCaregiver();
  await applyEditOf(caregiver.host())(toggleTile('food/banana'));
  const files = unzipSync(await caregiver.exportBoards());
  const read = (path: string) => JSON.parse(strFromU8(files[path]));
  const { root, paths } = read('manifest.json');

  const reached = new Set([root]);
  const labels = [];
  for (const path of reached) {
    const { format, id, grid, buttons, images } = read(path);
    expect([format, paths.boards[id]]).toEqual(['open-board-0.1', path]);
    expect(grid.order.map(row => row.length)).toEqual(Array(grid.rows).fill(grid.columns));
    expect(grid.order.flat().filter(Boolean)).toEqual(buttons.map(button => button.id));
    for (const image of images) expect(files[paths.images[image.id]].length).toBeGreaterThan(0);
    for (const { label, image_id, load_board, background_color } of buttons) {
      expect(background_color).toMatch(/^rgb\(\d+, \d+, \d+\)$/);
      if (image_id) expect(images.map(image => image.id)).toContain(image_id);
      if (load_board) reached.add(load_board.path);
      labels.push(label);
    }
  }
  expect(reached).toEqual(new Set(Object.values(paths.boards)));
  const firstPage = caregiver.seen(() => true)[0].pages[0].map(({ look }) => look[0]);
  expect(labels.slice(0, 19)).toEqual([...firstPage, 'Categories', 'Back', 'Next']);
  expect(labels).toContain('apple');
  expect(labels).not.toContain('banana');
});

test('an export passes on the licence notices of an import, even after a restore', async () => {
  const [from, to] = [await startCaregiver(), await startCaregiver()];
  const license = { type: 'CC BY', author_name: 'Ana' };
  const drawnBy = { type: 'CC BY-SA', author_name: 'Ben', source_url: 'https://example.com/tea' };
  const images = [{ id: 1, data: dataUri(svg('tea')), license: drawnBy }];
  await from.importBoards(
    json(board('Café', [[{ label: 'tea', image_id: 1 }]], { license, images }))
  );
  await to.restore(await from.backUp());
  const licensed = Object.entries(unzipSync(await to.exportBoards()))
    .filter(([path]) => path.endsWith('.obf'))
    .map(([, bytes]) => JSON.parse(strFromU8(bytes)))
    .filter(each => each.license);
  expect(licensed).toMatchObject([{ name: 'Café', license, images: [{ license: drawnBy }] }]);
});
