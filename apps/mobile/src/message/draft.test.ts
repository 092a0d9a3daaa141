import fc from 'fast-check';
import { expect, it } from 'vitest';
import { appendWord, EMPTY_DRAFT, endOf, splice, spokenTextOf } from './draft';
import { piecesOf, removeLastPiece } from './pieces';

const word = (label: string, spokenText = label) => ({
  label,
  spokenText,
  pictureId: label,
  wordId: null,
});
const tapped = (words: ReturnType<typeof word>[], separator = ' ') =>
  words.reduce((draft, each) => appendWord(draft, each, separator), EMPTY_DRAFT);
const strip = (draft: typeof EMPTY_DRAFT) => piecesOf(draft).map(piece => piece.text);

it('shows labels and speaks spoken text', () => {
  const draft = tapped([word('hello'), word('Niamh', 'Neev'), word('ice cream')]);
  expect(strip(draft)).toEqual(['hello', 'Niamh', 'ice cream']);
  expect(spokenTextOf(draft)).toBe('hello Neev ice cream');
  expect(strip(removeLastPiece(draft))).toEqual(['hello', 'Niamh']);
});

it('joins words without spaces where the language has none', () => {
  const draft = tapped([word('我'), word('要'), word('iPad'), word('TV')], '');
  expect(spokenTextOf(draft)).toBe('我要iPad TV');
  expect(strip(draft)).toEqual(['我', '要', 'iPad', 'TV']);
});

it("keeps a tile's word until someone types inside it or on to it", () => {
  const draft = tapped([word('Niamh', 'Neev')]);
  expect(spokenTextOf(splice(draft, 0, 0, 'Hi '))).toBe('Hi Neev');
  expect(spokenTextOf(splice(draft, 5, 6, '?'))).toBe('Neev?');
  expect(strip(splice(draft, 5, 6, '?'))).toEqual(['Niamh?']);
  expect(spokenTextOf(splice(draft, 2, 2, 'x'))).toBe('Nixamh');
  expect(spokenTextOf(splice(draft, 5, 5, 's'))).toBe('Niamhs');
});

it('keeps every mark on its own label through any edits, and shows all of the text', () => {
  const edit = fc.oneof(
    fc.record({ label: fc.constantFrom('I', 'ice cream', '水', 'why?') }),
    fc.record({
      at: fc.nat(),
      length: fc.nat(4),
      text: fc.constantFrom('', 'a', ' ', '.', 'so so', '\n'),
    })
  );
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 30 }), edits => {
      const draft = edits.reduce((now, each) => {
        if ('label' in each) return appendWord(now, word(each.label), ' ');
        const start = each.at % (now.text.length + 1);
        return splice(now, start, Math.min(now.text.length, start + each.length), each.text);
      }, EMPTY_DRAFT);
      expect(draft.marks.map(mark => draft.text.slice(mark.start, endOf(mark)))).toEqual(
        draft.marks.map(mark => mark.label)
      );
      expect(strip(draft).join('').replace(/\s/g, '')).toBe(draft.text.replace(/\s/g, ''));
    }),
    { seed: 2, numRuns: 300 }
  );
});
