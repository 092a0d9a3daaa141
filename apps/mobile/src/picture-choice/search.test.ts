import { english } from '@vireo/vocabulary';
import { expect, test } from 'vitest';
import { bundledPictures } from './pictures';
import { createPictureSearch } from './search';

const idsIn = (lexicon, query, has = () => true) =>
  createPictureSearch(bundledPictures(lexicon, { has }))(query).map(({ id }) => id);

test.each([
  ['  APPLE ', 'apple'],
  ['bana', 'banana'],
  ['eaten', 'eat'],
  ['ice  créam!', 'ice-cream'],
  ['I want a banana', 'banana'],
  ['back of the body', 'back-body'],
])('“%s” finds %s first', (query, id) => {
  expect(idsIn(english, query)[0]).toBe(id);
});

test('it searches in the current language, with or without spaces', () => {
  const chinese = { categories: {}, words: { apple: { label: '苹果', alt: '苹果', forms: [] } } };
  expect(idsIn(chinese, '我要苹果')).toEqual(['apple']);
  expect(idsIn(chinese, '果')).toEqual(['apple']);
});

test('it offers nothing for no word, and no picture that the host cannot draw', () => {
  for (const query of ['', ' ? ', 'zzqx']) expect(idsIn(english, query)).toEqual([]);
  expect(idsIn(english, 'apple', id => id !== 'apple')).not.toContain('apple');
});
