import { existsSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { createTranslator, languages, loadScreenText } from '..';
import * as english from '../en';
import { textFaults } from '../test/textFaults';

const translated = languages.map(({ code }) => code).filter(code => code !== 'en');

it.each(translated)('%s: screen text is whole, with no English left', async code => {
  const list = new URL(`../translations/${code}/sameAsEnglish.json`, import.meta.url);
  const same = existsSync(list) ? JSON.parse(readFileSync(list, 'utf8')) : [];
  expect(textFaults({ ...english }, await loadScreenText(code), code, same)).toEqual([]);
});

const original = {
  a: { hello: 'Hello, {{name}}', pin: 'PIN', size: '{{rows}}\u00a0×\u00a0{{cols}}' },
  steps_one: '{{count}} step',
  steps_other: '{{count}} steps',
};

it('finds each kind of fault in a translation', () => {
  const russian = {
    a: {
      hello: 'Привет, {{имя}}',
      pin: 'PIN',
      size: '{{rows}}\u00a0×\u00a0{{cols}}',
      old: 'Старое',
    },
    steps_one: 'один шаг',
    steps_few: '{{count}} шага',
    steps_other: '{{count}} шага',
  };
  expect(textFaults(original, russian, 'ru').sort()).toEqual([
    'a.hello needs exactly: {{name}}',
    'a.old is extra',
    'a.pin is still English',
    'steps_many is missing',
    'steps_one needs exactly: {{count}}',
  ]);
});

it('accepts a listed loanword, and a dual without its number', () => {
  const hebrew = {
    a: { ...original.a, hello: 'שלום, {{name}}' },
    steps_one: 'שלב אחד',
    steps_two: 'שני שלבים',
    steps_other: '{{count}} שלבים',
  };
  expect(textFaults(original, hebrew, 'he', ['a.pin'])).toEqual([]);
});

it.each([
  ['pl', 'few', 10_002, '10\u00a0002'],
  ['de', 'other', 1200, '1.200'],
  ['zh-Hans', 'other', 1, '1'],
  ['zh-HK', 'other', 1, '1'],
])('counts in %s as soon as it is chosen', (code, category, count, written) => {
  const translator = createTranslator();
  const phrases = { [`count_${category}`]: '{{count, number}}' };
  translator.addResourceBundle(code, 'translation', { phrases });
  void translator.changeLanguage(code);
  expect(translator.t('phrases.count', { count })).toBe(written);
});
