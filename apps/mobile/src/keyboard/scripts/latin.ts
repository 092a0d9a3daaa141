import type { KeyPage, Script } from './types';

export const DIGITS = '1 2 3 4 5 6 7 8 9 0';

const symbols: KeyPage = {
  label: '[¿~',
  rows: ['[ ] { } < > _ \\ | ~', '¿ ¡ « » … – ° ¥ ^ `', '🙂 😂 😢 😡 😴 ❤️ 👍 👎 🙏 🎉'],
};

/** What the languages written in Latin letters share. */
export const latin: Script = {
  pages: [
    { label: '123', rows: [DIGITS, '- / : ; ( ) $ & @ "', "# % * + = € £ ' , ."] },
    { label: 'àéñ', rows: ['à á â ä ã å æ ç è é', 'ê ë ì í î ï ñ ò ó ô', '⇧ ö õ ø œ ù ú û ü ß'] },
    { label: 'čłż', rows: ['ā ă ą ć č ď đ ē ę ě', 'ğ ı ł ń ň ō ř ś š ş', '⇧ ș ț ť ů ý ÿ ź ż ž'] },
    symbols,
  ],
  endMarks: ['?', '!'],
  rules: { closingMarks: '.,?!:;…)]}%”', openingMarks: '¿¡', joiningMarks: "'’", wordFixes: [] },
};

/** For languages that join words with a hyphen: veux-tu, dá-me, anak-anak, что-то. */
export const hyphenating: Script = { ...latin, rules: { ...latin.rules, joiningMarks: "'’-" } };

/** The pages of any other script, whose writers need Latin letters for names such as "iPad". */
export const pagesWith = (...first: Script['pages']): Script['pages'] => [
  ...first,
  {
    label: 'ABC',
    rows: ['q w e r t y u i o p', "a s d f g h j k l '", '⇧ z x c v b n m - .'],
    spellsWords: true,
  },
  symbols,
];
