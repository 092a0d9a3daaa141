import { textWidth } from '@vireo/design';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { textPages } from './textPages';

const FOUR_LINES = { width: 200, height: 80 };

it('keeps line breaks, and turns the page when the lines run out', () => {
  expect(textPages('Sam\nEpilepsy\n\nNo nuts\nNo latex', FOUR_LINES, 16)).toEqual([
    'Sam\nEpilepsy\n\nNo nuts',
    'No latex',
  ]);
});

it('pages text that has no spaces', () => {
  expect(textPages('过敏'.repeat(50), FOUR_LINES, 16).map(page => page.length)).toEqual([
    48, 48, 4,
  ]);
});

it('loses nothing, and puts no more on a page than it has room for', () => {
  const inked = (text: string) => text.replace(/\s/g, '');
  const unit = fc.constantFrom('penicillin', 'mg', ' ', '\n', '药', 'แพ้', '🥜');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), text => {
      const pages = textPages(text, FOUR_LINES, 16).map(inked);
      expect(pages.join('')).toBe(inked(text));
      for (const page of pages) expect(textWidth(page) * 16).toBeLessThanOrEqual(4 * 200);
    }),
    { seed: 7, numRuns: 50 }
  );
});
