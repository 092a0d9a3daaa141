import { abjad, DIGITS, pagesWith, type KeyboardLanguage } from '../scripts';
import { ordersOf } from './orders';

export const he: KeyboardLanguage = {
  ...abjad,
  name: 'ק ר א ט',
  letters: ordersOf({
    standard: { rows: ["' - ק ר א ט ו ן ם פ", 'ש ד ג כ ע י ח ל ך ף', 'ז ס ב ה נ מ צ ת ץ , .'] },
    alphabet: 'א ב ג ד ה ו ז ח ט י כ ך ל מ ם נ ן ס ע פ ף צ ץ ק ר ש ת',
    frequency: 'י ו ה א ל ת ר מ ב ש נ ם ע כ ד ח ק פ ז ס צ ג ט ן ך ף ץ',
    others: "' - , .",
    fromRight: true,
  }),
  pages: pagesWith({
    label: '123',
    rows: [
      DIGITS,
      '/ : ) ( ₪ % @ " ׳ ״',
      '\u05b7 \u05b8 \u05b6 \u05b5 \u05b4 \u05b9 \u05bb \u05b0 \u05bc \u05c1 \u05c2',
    ],
  }),
  endMarks: ['?', '!'],
};
