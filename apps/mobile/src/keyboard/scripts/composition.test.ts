import fc from 'fast-check';
import { expect, it } from 'vitest';
import { HALF_VOICED, SMALL, toneSigns, VOICED } from '.';
import { keystrokes } from '../test/keystrokes';
import { typed } from '../test/typist';

const SEEDED = { seed: 9, numRuns: 300 };
const between = (from: string, to: string) =>
  fc.integer({ min: from.charCodeAt(0), max: to.charCodeAt(0) }).map(n => String.fromCharCode(n));
const wordOf = (unit: fc.Arbitrary<string>) => fc.string({ unit, minLength: 1, maxLength: 5 });

const hangul = wordOf(between('가', '힣'));
const devanagari = wordOf(
  fc
    .tuple(between('क', 'न'), fc.constantFrom('', '़', '्र'), fc.constantFrom('', ...'ािीुूेैोौं'))
    .map(parts => parts.join(''))
);

it.each([
  ['ko', hangul],
  ['hi', devanagari],
  ['ja', wordOf(between('ぁ', 'ゔ'))],
])('%s: any syllables come out as they were spelled', (code, words) => {
  fc.assert(
    fc.property(words, word => void expect(typed(code, keystrokes(code, word))).toBe(word)),
    SEEDED
  );
});

it.each([
  ['ko', hangul],
  ['hi', devanagari],
])('%s: Backspace takes back one key', (code, words) => {
  fc.assert(
    fc.property(words, word => {
      const keys = keystrokes(code, word);
      expect(keystrokes(code, typed(code, [...keys, '⌫']))).toEqual(keys.slice(0, -1));
    }),
    SEEDED
  );
});

it('loses no jamo, in whatever order they come', () => {
  fc.assert(
    fc.property(fc.string({ unit: between('ㄱ', 'ㅣ'), maxLength: 12 }), jamo => {
      const keys = keystrokes('ko', jamo);
      expect(keystrokes('ko', typed('ko', keys))).toEqual(keys);
    }),
    { ...SEEDED, numRuns: 2000 }
  );
});

it('never leaves a loose mark among kana, nor adds or drops one', () => {
  const key = fc.oneof(between('ぁ', 'ん'), fc.constantFrom(VOICED, HALF_VOICED, SMALL));
  fc.assert(
    fc.property(fc.array(key), keys => {
      const kana = keys.filter(each => /[ぁ-ん]/.test(each));
      expect(typed('ja', keys)).toMatch(new RegExp(`^[ぁ-ゔ]{${kana.length}}$`));
    }),
    SEEDED
  );
});

const SYLLABLES = `tôi muốn nước người rượu khỏe hòa hoàn ngoài thủy khuỷu chuyện quá quý quốc quyển
  gì già giữa giếng gìn giường của mía cửa tuổi yếu ấy xoáy hoặc thuở huỳnh được nghĩ màu kẹo`;

it.each(SYLLABLES.split(/\s+/))('puts the tone of %s in place, whenever it is typed', syllable => {
  const keys = keystrokes('vi', syllable);
  const letters = keys.filter(key => !(key in toneSigns));
  const tone = keys.filter(key => key in toneSigns);
  const firstVowel = letters.findIndex(letter => /[aăâeêioôơuưy]/.test(letter));
  for (let at = firstVowel + 1; at <= letters.length; at++) {
    const presses = [...'a ', ...letters.slice(0, at), ...tone, ...letters.slice(at)];
    expect(typed('vi', presses)).toBe(`A ${syllable}`);
  }
});
