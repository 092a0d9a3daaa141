import { english, loadLexicon } from '@vireo/vocabulary';
import { expect, test } from 'vitest';
import { newDevice } from '../../test/device';
import { catalogOf } from '../catalog';
import { bundledPictures, ownPictures } from './pictures';
import { createPictureSearch } from './search';
import { createPictureSuggester } from './suggest';

const drawn = lexicon => bundledPictures(lexicon, { has: () => true });
const suggest = createPictureSuggester(drawn(english));

test.each([
  [' BRUSH  teeth! ', 'brush-teeth'],
  ['Wake up', 'wake'],
  ['Eat breakfast', 'breakfast'],
  ['Put on shoes', 'shoes'],
  ['School bus', 'bus'],
  ['Bath time', 'bath'],
  ['Come back', 'come'],
  ['I want ice cream, please', 'ice-cream'],
  ['I don’t want milk', 'dont'],
  ['Chicken breast', 'chicken'],
  ['with Zed', null],
  ['Carpool', null],
  [' ? ', null],
])('“%s” is given %s', (text, id) => {
  expect(suggest(text)).toEqual(id);
});

test.each([
  ['de', 'Schuhe anziehen', 'shoes'],
  ['es', 'Ir a la escuela', 'school'],
  ['zh-Hans', '我要苹果', 'apple'],
  ['ja', '学校に行く', 'school'],
])('in %s, “%s” is given %s', async (code, text, id) => {
  expect(createPictureSuggester(drawn(await loadLexicon(code)))(text)).toBe(id);
});

test('a tile that a caregiver made lends its picture, ahead of the built-in ones', async () => {
  const device = newDevice();
  await device.launch();
  device.sqlite.exec(`UPDATE tile SET pictureId = 'photo-mom' WHERE wordId = 'mom';
    INSERT INTO tile (id, categoryId, position, label, pictureId) VALUES
      ('a', 'people', 90, 'Nana', 'photo-nana'), ('b', 'food', 90, 'apple slices', 'apple')`);
  const { tiles } = catalogOf(await device.launch()).state.getState();
  const pictures = [...ownPictures(Object.values(tiles).flat()), ...drawn(english)];

  const texts = ['Nana comes to the park', 'Call Mom'];
  expect(texts.map(createPictureSuggester(pictures))).toEqual(['photo-nana', 'photo-mom']);
  const found = query => createPictureSearch(pictures)(query).map(({ id }) => id);
  expect(found('nan')).toContain('photo-nana');
  expect(found('apple').filter(id => id === 'apple')).toHaveLength(1);
});
