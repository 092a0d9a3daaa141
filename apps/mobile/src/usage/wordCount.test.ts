import fc from 'fast-check';
import { expect, it } from 'vitest';
import { wordsInMessage, wordsInText, wordsOnTile } from './wordCount';

it.each([
  ["  I don't   know\nyet. ", 4],
  ['Ça va ?', 2],
  ['…', 0],
  ['أنا أريد iPad', 3],
  ['물 주세요', 2],
  ['我们喜欢苹果。', 3],
])('counts the words of %j', (text, count) => {
  expect(wordsInText(text)).toBe(count);
});

it('counts a message of tiles as the sum of its tiles, with or without spaces', () => {
  const label = fc.constantFrom('I', 'ice cream', '我', '冰淇淋', 'ありがとう', '?', '🙂');
  fc.assert(
    fc.property(fc.array(label), fc.constantFrom(' ', ''), (labels, separator) => {
      let text = '';
      const marks = labels.map(label => {
        const start = text.length;
        text += label + separator;
        return { start, label, spokenText: label };
      });
      const sum = labels.reduce((total, each) => total + wordsOnTile(each), 0);
      expect(wordsInMessage({ text, marks })).toBe(sum);
    }),
    { seed: 7 }
  );
});
