import { expect, it } from 'vitest';
import { defineLexicon } from './lexicon';

const define = (lines: string, patterns = {}) =>
  defineLexicon({ categories: {}, words: [lines], patterns });

it('works a word out once, and only when it is read', () => {
  const { words } = define('cat = gato | gatos\ndog = perro ; @unknown');
  expect(Object.keys(words)).toEqual(['cat', 'dog']);
  expect(words.cat).toMatchObject({ label: 'gato', forms: ['gatos'] });
  expect(words.cat).toBe(words.cat);
  expect(() => words.dog).toThrow('Cannot read "dog = perro ; @unknown"');
});

it("knows whether the speaker's gender matters, from a word or from its pattern", () => {
  expect(define('i = yo ; >self').grammar?.speaker).toBe('m');
  expect(define('i = yo ; @p', { p: '* >self' }).grammar?.speaker).toBe('m');
  expect(define('cafe = self').grammar?.speaker).toBeUndefined();
});
