import { english } from '@vireo/vocabulary';
import { expect, it } from 'vitest';
import { formsOfLastWord } from './forms';

const typed = (text: string) => ({ text, caret: text.length, marks: [] });
const labels = (draft: Parameters<typeof formsOfLastWord>[0]) =>
  formsOfLastWord(draft, english).map(form => form.word.label);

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
  const [went] = formsOfLastWord(draft, english).filter(form => form.word.label === 'went');
  expect(went.apply(draft).text).toBe('we went?');
  expect(labels(went.apply(draft))).toEqual(labels(draft));
});

it.each(['', 'riluzole', 'constructor'])('offers nothing for "%s"', text => {
  expect(labels(typed(text))).toEqual([]);
});
