import { categories, english, loadLexicon, words, type Lexicon } from '@vireo/vocabulary';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { samplesOf } from '../../../../../packages/vocabulary/src/lexicons/test/samples';
import { languages, sameTextKey } from '..';
import { speakerOf } from '../test/speaker';

const codes = languages.map(({ code }) => code);
const without = (these: object, those: object) => Object.keys(these).filter(id => !(id in those));

describe.each(codes)('%s: words', code => {
  let lexicon: Lexicon;
  beforeAll(async () => void (lexicon = await loadLexicon(code)));

  it('are all there, with nothing extra', () => {
    expect({
      missing: [
        ...without(words, lexicon.words),
        ...without(english.categories, lexicon.categories),
      ],
      extra: [...without(lexicon.words, words), ...without(lexicon.categories, english.categories)],
    }).toEqual({ missing: [], extra: [] });
  });

  it('are 1 to 40 composed characters, with no notation left in them', () => {
    const shown = [
      ...Object.values(lexicon.categories),
      ...Object.values(lexicon.words).flatMap(({ label, forms }) => [label, ...forms]),
    ];
    const isSound = (text: string) =>
      /^\S(.{0,38}\S)?$/u.test(text) &&
      !/[*$@<>+_=:()]| {2}/.test(text) &&
      text === text.normalize();
    expect(shown.filter(text => !isSound(text))).toEqual([]);
  });

  it('differ within each category', () => {
    const twins = categories.flatMap(({ id, wordIds }) => {
      const labels = wordIds.map(wordId => sameTextKey(lexicon.words[wordId]?.label ?? wordId));
      return labels.flatMap((label, index) => {
        const first = labels.indexOf(label);
        return first < index ? `${id}: ${wordIds[first]} and ${wordIds[index]} are "${label}"` : [];
      });
    });
    expect(twins).toEqual([]);
  });

  it('borrow only pictures that exist', () => {
    const borrowed = Object.values(lexicon.words).flatMap(({ pictureId }) => pictureId ?? []);
    expect(borrowed.filter(id => !words[id]?.pictureId)).toEqual([]);
  });

  it('call only for tags that some form has', () => {
    const forms = Object.values(lexicon.words).flatMap(({ grammar }) => grammar?.forms ?? []);
    const tags = new Set(['self', ...forms.flatMap(form => form.tags)]);
    const called = new Set(forms.flatMap(form => [...form.calls, ...form.callsBack]));
    expect([...called].filter(tag => !tags.has(tag))).toEqual([]);
  });

  it('make ten everyday sentences', async () => {
    const { sentences } = await samplesOf(code);
    const { say } = await speakerOf(code);
    expect(sentences.map(([selections]) => [selections, say(selections)])).toEqual(sentences);
    expect(sentences.length).toBeGreaterThanOrEqual(10);
    expect(sentences[0][0], 'the first asks for water, by tiles alone').toMatch(
      /^[a-z -]*\bwater\b[a-z -]*$/
    );
  });

  it('are taken back by Backspace, with all that they changed', async () => {
    const { say, draft } = await speakerOf(code);
    const word = fc.oneof(
      fc.constantFrom(...categories[0].wordIds),
      fc.constantFrom(...Object.keys(words).filter(id => words[id].wordClass !== 'social'))
    );
    const takesBack = fc.property(fc.array(word, { maxLength: 5 }), word, (start, last) => {
      say([...start, last].join(' '));
      const { text, marks } = draft();
      expect(marks.filter(mark => !text.startsWith(mark.label, mark.start))).toEqual([]);
      expect(say([...start, last, '⌫'].join(' '))).toBe(say(start.join(' ')));
    });
    fc.assert(takesBack, { seed: 9, numRuns: 60 });
  });
});

it.each(codes.filter(code => code !== 'en'))('%s: only loanwords are as in English', async code => {
  const [lexicon, { loanwords }] = await Promise.all([loadLexicon(code), samplesOf(code)]);
  const isSame = (own = '', original = '') => sameTextKey(own) === sameTextKey(original);
  const same = [
    ...Object.keys(words).filter(id => isSame(lexicon.words[id]?.label, english.words[id].label)),
    ...categories
      .filter(({ id }) => isSame(lexicon.categories[id], english.categories[id]))
      .map(({ id }) => `category-${id}`),
  ];
  expect(same.sort()).toEqual((loanwords.match(/\S+/g) ?? []).sort());
});
