import type { KeyboardLanguage } from './types';

/** What the languages written in Latin letters share. */
export const latin: Omit<KeyboardLanguage, 'letters'> = {
  pages: [
    { label: '123', rows: ['1 2 3 4 5 6 7 8 9 0', '- / : ; ( ) $ & @ "', "# % * + = € £ ' , ."] },
    { label: 'àéñ', rows: ['à á â ä ã å æ ç è é', 'ê ë ì í î ï ñ ò ó ô', '⇧ ö õ ø œ ù ú û ü ß'] },
    { label: 'čłż', rows: ['ā ă ą ć č ď đ ē ę ě', 'ğ ī ı ł ń ň ō ř ś š', '⇧ ş ș ț ť ů ý ź ż ž'] },
    {
      label: '[¿~',
      rows: ['[ ] { } < > _ \\ | ~', '¿ ¡ « » … – ° ¥ ^ `', '🙂 😂 😢 😡 😴 ❤️ 👍 👎 🙏 🎉'],
    },
  ],
  endMarks: ['?', '!'],
  rules: { closingMarks: '.,?!:;…)]}%”', joiningMarks: "'’", wordFixes: [] },
};
