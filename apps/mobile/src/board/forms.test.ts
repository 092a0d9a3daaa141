import { english } from '@vireo/vocabulary';
import { expect, it } from 'vitest';
import { languageByCode } from '../i18n';
import { formsOfLastWord } from './forms';

const locale = { language: languageByCode('en'), lexicon: english };
const typed = (text: string) => ({ text, caret: text.length, marks: [] });
const labels = (draft: Parameters<typeof formsOfLastWord>[0]) =>
  formsOfLastWord(draft, locale).map(form => form.word.label);

it.each([
  ['go', 'went'],
  ['Dog', 'dogs'],
  ['big', 'bigger'],
  ['children', 'child'],
])('offers a form of "%s": %s', (word, form) => {
  expect(labels(typed(`the ${word} `))).toContain(form);
});

it('replaces only the last word, keeps its punctuation, and offers the same tiles afterwards', () => {
  const draft = typed('we go?');
  const [went] = formsOfLastWord(draft, locale).filter(form => form.word.label === 'went');
  expect(went.apply(draft).text).toBe('we went?');
  expect(labels(went.apply(draft))).toEqual(labels(draft));
});

it.each(['', 'riluzole', 'constructor'])('offers nothing for "%s"', text => {
  expect(labels(typed(text))).toEqual([]);
});
