import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AI_COST, countCharacters, fitsAllowance, speechCost } from './allowance';

test.each([
  ['I want water', 12],
  ['cafe\u0301', 4],
  ['我要水', 3],
  ['𠮷😀', 2],
  ['물'.normalize('NFD'), 1],
])('%s is %i characters', (text, count) => {
  expect(countCharacters(text)).toBe(count);
});

test('text costs the same composed or decomposed', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(speechCost(text.normalize('NFD'))).toEqual(speechCost(text));
    }),
    { seed: 6 }
  );
});

test('a limit can be reached but not passed, and one full meter leaves the other usable', () => {
  const used = { charsUsed: 49_990, aiUsed: 100 };
  expect(fitsAllowance(used, speechCost('a'.repeat(10)))).toBe(true);
  expect(fitsAllowance(used, speechCost('a'.repeat(11)))).toBe(false);
  expect(fitsAllowance(used, AI_COST)).toBe(false);
  expect(fitsAllowance({ charsUsed: 50_000, aiUsed: 99 }, AI_COST)).toBe(true);
});
