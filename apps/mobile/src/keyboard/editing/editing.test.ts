import fc from 'fast-check';
import { expect, it } from 'vitest';
import { splice, type Draft } from '../../message';
import { difference, eraseCharacter, insertChip, stepCaret, typeKey, writingOf } from '.';

const SEEDED = { seed: 5, numRuns: 300 };
const english = writingOf({ code: 'en', separator: ' ' });
const draftOf = (text: string, caret = text.length): Draft => ({ text, caret, marks: [] });
const type = (draft: Draft, key: string, afterGivenSpace = false) =>
  typeKey(draft, key, { writing: english, shift: 'auto', afterGivenSpace, addsSpaces: true }).draft;

const key = fc.constantFrom(..."aeimżß1 .,?'(", '❤️');
const text = fc.string({
  unit: fc.constantFrom(...'ab \n水ش', '\u0301', '\u200d', '👩', '👧', '🏽', '🇮', '🇪', '\ufe0f'),
  maxLength: 20,
});
const boundaries = (of: string) => [
  ...[...new Intl.Segmenter().segment(of)].map(({ index }) => index),
  of.length,
];

it('changes nothing that was typed but capitals and spaces', () => {
  const bare = (of: string) => of.toLowerCase().replaceAll(' ', '');
  fc.assert(
    fc.property(text, fc.array(key, { maxLength: 30 }), (rest, keys) => {
      const draft = keys.reduce((so, next) => type(so, next), draftOf(rest, 0));
      expect(bare(draft.text.slice(0, draft.caret))).toBe(bare(keys.join('')));
      expect(draft.text.slice(draft.caret)).toBe(rest);
    }),
    SEEDED
  );
});

it('moves and erases by the characters that a reader sees', () => {
  fc.assert(
    fc.property(text, whole => {
      boundaries(whole).forEach((caret, index, all) => {
        const [draft, previous] = [draftOf(whole, caret), all[index - 1] ?? 0];
        expect(stepCaret(draft, true).caret).toBe(all[index + 1] ?? caret);
        expect(stepCaret(draft, false).caret).toBe(previous);
        expect(eraseCharacter(draft, english).text).toBe(
          whole.slice(0, previous) + whole.slice(caret)
        );
      });
    }),
    SEEDED
  );
});

it('takes any change of the field exactly, wherever the caret is said to be', () => {
  fc.assert(
    fc.property(text, text, fc.nat(40), (before, after, caret) => {
      const { start, end, inserted } = difference(before, after, caret);
      expect(splice(draftOf(before), start, end, inserted).text).toBe(after);
    }),
    SEEDED
  );
});

it("keeps the caret in the text, and each tile's word on its own letters, through any edits", () => {
  const niamh = { label: 'Niamh', spokenText: 'Neev', pictureId: null, wordId: null };
  const edit = fc.oneof(
    fc.tuple(key, fc.boolean()).map(
      ([next, given]) =>
        (draft: Draft) =>
          type(draft, next, given && draft.text[draft.caret - 1] === ' ')
    ),
    fc.boolean().map(forward => (draft: Draft) => stepCaret(draft, forward)),
    fc.constant((draft: Draft) => eraseCharacter(draft, english)),
    fc
      .nat(3)
      .map(
        back => (draft: Draft) =>
          insertChip(
            draft,
            { ...niamh, follows: draft.text.slice(0, Math.max(0, draft.caret - back)) },
            english
          )
      )
  );
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 40, size: 'max' }), edits => {
      const {
        text: result,
        caret,
        marks,
      } = edits.reduce((draft, next) => next(draft), draftOf(''));
      expect(caret >= 0 && caret <= result.length).toBe(true);
      for (const { start, label } of marks) expect(result.startsWith(label, start)).toBe(true);
    }),
    SEEDED
  );
});
