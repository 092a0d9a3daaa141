import { DIGITS, hyphenating, pagesWith } from './latin';
import type { Script } from './types';

const { rules } = hyphenating;

export const cyrillic = (currency: string): Script => ({
  ...hyphenating,
  pages: pagesWith({
    label: '123',
    rows: [DIGITS, '- / : ; ( ) « » @ "', `№ % * + = ${currency} € $ , .`],
  }),
  rules: { ...rules, closingMarks: `${rules.closingMarks}»`, openingMarks: '«' },
});
