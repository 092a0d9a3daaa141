import { english, loadLexicon, words } from '@vireo/vocabulary';
import { expect, test } from 'vitest';
import { newDevice } from '../../test/device';
import { catalogOf, pictureOfWord } from '../catalog';
import { languages } from '../i18n';
import { bundledPictures, ownPictures } from './pictures';
import { createPictureSearch } from './search';
import { createPictureSuggester } from './suggest';

const drawn = lexicon => bundledPictures(lexicon, { has: () => true });
const suggesterIn = lexicon => createPictureSuggester(drawn(lexicon), lexicon);
const suggest = suggesterIn(english);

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
  ['Go home', 'home'],
  ['I am lost', 'i-am-lost'],
  ['Date', null],
  ['Period', null],
  ['Bottoms', null],
  ['The light', null],
  ['I have diabetes', null],
  ['with Zed', null],
  ['Carpool', null],
  [' ? ', null],
])('“%s” is given %s', (text, id) => {
  expect(suggest(text)).toEqual(id);
});

test.each([
  ['de', 'Schuhe anziehen', 'shoes'],
  ['es', 'Ir a la escuela', 'school'],
  ['es', '¡Papá!', 'dad'],
  ['vi', 'Đi thăm bà', 'grandma'],
  ['zh-Hans', '我要苹果', 'apple'],
  ['ja', '学校に行く', 'school'],
])('in %s, “%s” is given %s', async (code, text, id) => {
  expect(suggesterIn(await loadLexicon(code))(text)).toBe(id);
});

test.each(languages)('in $code, a word gives its own picture or none', async ({ code }) => {
  const lexicon = await loadLexicon(code);
  const suggestIn = suggesterIn(lexicon);
  const wrong = Object.values(words).filter(({ id, sensitive, mature, wordClass }) => {
    const [own, given] = [pictureOfWord(id, lexicon), suggestIn(lexicon.words[id].label)];
    return own && given && ((sensitive && wordClass === 'noun') || mature || given !== own);
  });
  expect(wrong).toEqual([]);
});

async function picturesAfter(edits: string) {
  const device = newDevice();
  await device.launch();
  device.sqlite.exec(edits);
  const { tiles } = catalogOf(await device.launch()).state.getState();
  return [...ownPictures(Object.values(tiles).flat()), ...drawn(english)];
}

test('a tile that a caregiver made lends its picture, ahead of the built-in ones', async () => {
  const pictures =
    await picturesAfter(`UPDATE tile SET pictureId = 'photo-mom' WHERE wordId = 'mom';
    INSERT INTO tile (id, categoryId, position, label, pictureId) VALUES
      ('a', 'people', 90, 'Nana', 'photo-nana'), ('b', 'food', 90, 'apple slices', 'apple')`);

  const texts = ['Nana comes to the park', 'Call Mom'];
  expect(texts.map(createPictureSuggester(pictures, english))).toEqual(['photo-nana', 'photo-mom']);
  const found = query => createPictureSearch(pictures)(query).map(({ id }) => id);
  expect(found('nan')).toContain('photo-nana');
  expect(found('apple').filter(id => id === 'apple')).toHaveLength(1);
});

test('a little word, a key and a private tile lend no picture to a sentence', async () => {
  const pictures = await picturesAfter(`UPDATE tile SET pictureId = 'photo-me' WHERE wordId = 'i';
    INSERT INTO tile (id, categoryId, position, label, pictureId, actions) VALUES
      ('a', 'people', 90, 'my', 'photo-my', NULL), ('b', 'people', 91, 'B', 'photo-key', '+b'),
      ('c', 'safety', 90, 'Uncle Zed', 'photo-zed', NULL), ('d', 'body', 90, 'Willy', 'penis', NULL)`);
  const texts = ['I need my inhaler', 'Bus B', 'Uncle Zed', 'Lunch with Willy'];
  expect(texts.map(createPictureSuggester(pictures, english))).toEqual([
    'inhaler',
    'bus',
    'uncle',
    'lunch',
  ]);
});
