import { describe, expect, it } from 'vitest';
import { newDevice } from '../../test/device';
import { catalogOf, visibleWords } from '../catalog';
import { createTileSearch } from './search';
import { boardView, litStep, stepToward } from './view';

const catalog = catalogOf(await newDevice().launch()).state.getState();
const search = createTileSearch(visibleWords(catalog));

it.each([
  [' Ban', 'banana'],
  ['dont', "don't"],
  ['icecr', 'ice cream'],
  ['mice', 'mouse'],
  ['café', 'cafe'],
])('finds "%s" as %s', (query, label) => {
  expect(
    search
      .find(query)
      .slice(0, 4)
      .map(tile => tile.label)
  ).toContain(label);
});

it('does not find a hidden word', () => {
  expect(search.find('beer')).toEqual([]);
});

it('leads to every word by its lit steps', () => {
  for (const tile of visibleWords(catalog)) {
    let view = boardView(catalog, 'time', 1);
    for (let steps = 0; steps < 8; steps++) {
      const { tabId, turn } = stepToward(tile, view, catalog);
      if (tabId) view = boardView(catalog, tabId, 0);
      if (turn)
        view = boardView(
          catalog,
          view.categoryId,
          (view.page + view.pageCount + (turn === 'next' ? 1 : -1)) % view.pageCount
        );
    }
    expect(stepToward(tile, view, catalog)).toEqual({ tileId: tile.id });
  }
});

describe('while the way to a tile is lit, and a caregiver then', () => {
  async function stepAfter(edit: string, from: string) {
    const device = newDevice();
    const edited = catalogOf(await device.launch());
    const [water] = edited.state.getState().tiles.food;
    device.sqlite.exec(edit);
    await edited.refresh(['food']);
    const now = edited.state.getState();
    return litStep(water.id, boardView(now, from, 0), now);
  }

  it.each([
    ['hides it', `UPDATE tile SET hidden = 1 WHERE id = 'food/water'`],
    ['deletes it', `DELETE FROM tile WHERE id = 'food/water'`],
    ['hides its category', `UPDATE category SET hidden = 1 WHERE id = 'food'`],
  ])('%s, the light goes out', async (_, edit) => {
    expect([await stepAfter(edit, 'time'), await stepAfter(edit, 'food')]).toEqual([{}, {}]);
  });

  it('moves it, the light follows', async () => {
    const move = `UPDATE tile SET position = 500 WHERE id = 'food/water'`;
    expect(await stepAfter(move, 'food')).toEqual({ turn: 'previous' });
  });
});

it('two people of one name are both found, and a copy of a tile only once', () => {
  const sam = { ...visibleWords(catalog)[0], label: 'Sam', altText: 'Sam', spokenText: 'Sam' };
  const tiles = ['user-a', 'user-b', 'user-a'].map(pictureId => ({ ...sam, pictureId }));
  expect(createTileSearch(tiles).find('sam')).toEqual(tiles.slice(0, 2));
});
