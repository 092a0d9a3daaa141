import { expect, it } from 'vitest';
import { newDevice } from '../../test/device';
import { settingsOf } from '../settings';
import { catalogOf } from './catalog';
import { visibleWords } from './visible';

it('seeds 22 categories and over 1,000 words', async () => {
  const catalog = catalogOf(await newDevice().launch()).state.getState();
  expect(catalog.categories).toHaveLength(22);
  expect(new Set(visibleWords(catalog).map(tile => tile.wordId)).size).toBeGreaterThan(1000);
});

it('keeps adult words hidden in their slots until the setting shows them', async () => {
  const host = await newDevice().launch();
  const tile = (wordId: string) =>
    Object.values(catalogOf(host).state.getState().tiles)
      .flat()
      .find(each => each.wordId === wordId);
  const before = tile('beer');
  expect([before?.hidden, tile('rape')?.hidden, tile('penis')?.hidden]).toEqual([
    true,
    false,
    false,
  ]);
  await settingsOf(host).update({ showMatureWords: true });
  expect(tile('beer')).toMatchObject({ hidden: false, slot: before?.slot });
});

it("adds a later release's words after the user's own, and undoes no edit", async () => {
  const device = newDevice();
  await device.launch();
  device.sqlite.exec(`
    DELETE FROM tile WHERE id IN ('food/apple', 'food/milk');
    INSERT INTO removedBuiltIn VALUES ('food/milk'), ('nature');
    DELETE FROM category WHERE id = 'nature';
    UPDATE tile SET label = 'paani' WHERE id = 'food/water';
    INSERT INTO tile (id, categoryId, position, label) VALUES ('own', 'food', 200, 'dosa');
    UPDATE setting SET json = '900' WHERE name = 'seededTiles'`);

  const { categories, tiles } = catalogOf(await device.launch()).state.getState();
  const slotOf = (label: string) => tiles.food.find(tile => tile.label === label)?.slot;
  expect(['paani', 'dosa', 'apple', 'milk'].map(slotOf)).toEqual([0, 200, 201, undefined]);
  expect(categories).toHaveLength(21);
});
