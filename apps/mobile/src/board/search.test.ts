import { expect, it } from 'vitest';
import { newDevice } from '../../test/device';
import { catalogOf, visibleWords } from '../catalog';
import { createTileSearch } from './search';
import { boardView, stepToward } from './view';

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
