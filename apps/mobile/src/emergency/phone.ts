import { plainDigits } from '../i18n';

const EXTENSION = /(?:ext\.?|x|[,;#]+)(\d{1,6})$/;
/** Germans write one number as 030/1234567, but two whole numbers round a slash are a choice. */
const TWO_NUMBERS = /\d{7}\/\d{7}/;

/** What to dial for a number as someone wrote or pasted it, or null if it is not one number. */
export function dialString(written: string): string | null {
  const compact = plainDigits(written)
    .toLowerCase()
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/^tel[.:]*/, '');
  const extension = EXTENSION.exec(compact)?.[1];
  const parts = compact
    .replace(EXTENSION, '')
    // The 0 in +44 (0)20 is dialled only without the country's code.
    .replace(/(\d\)?)\(0\)/, '$1')
    .replace(/[().\p{Pd}−ー]/gu, '');
  const number = parts.replace(/\//g, '');
  if (TWO_NUMBERS.test(parts) || !/^\+?\d{3,17}$/.test(number)) return null;
  // A comma makes the phone pause before it sends the extension.
  return extension ? `${number},${extension}` : number;
}

/** Keeps a number's groups in their order within right-to-left text. */
export const shownPhone = (written: string): string => written && `\u2066${written}\u2069`;
