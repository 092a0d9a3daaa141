import { DIGITS, pagesWith } from './latin';
import type { Script } from './types';

/** What Chinese and Japanese share. `quotes` are four keys. */
export const han = (quotes: string, currency: string): Script => ({
  pages: pagesWith({
    label: '123',
    rows: [DIGITS, `！ 、 ： ； （ ） ${quotes}`, `… ～ ・ ${currency} % @ / - : .`],
  }),
  endMarks: ['。', '？'],
  // No mark ends a word here: a word is said when its reading is converted or kept.
  rules: { closingMarks: '', openingMarks: '', joiningMarks: '', wordFixes: [] },
});
