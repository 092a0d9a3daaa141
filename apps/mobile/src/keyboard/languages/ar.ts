import { abjad, DIGITS, pagesWith, type KeyboardLanguage } from '../scripts';
import { ordersOf } from './orders';

export const ar: KeyboardLanguage = {
  ...abjad,
  name: 'ض ص ث',
  letters: ordersOf({
    standard: {
      rows: [
        'ض ص ث ق ف غ ع ه خ ح ج',
        'ش س ي ب ل ا ت ن م ك ط',
        'ذ ء ؤ ر ى ة و ز ظ د',
        'ئ أ إ آ ، .',
      ],
    },
    alphabet: 'ا ب ت ث ج ح خ د ذ ر ز س ش ص ض ط ظ ع غ ف ق ك ل م ن ه و ي ة ى ء أ إ آ ؤ ئ',
    frequency: 'ا ل ي م ن ت ر ب و أ ك ع د ه س ف ة ق ح ج ى ذ ط ش ص ز إ خ ض غ ث ء ئ ظ آ ؤ',
    others: '، .',
    fromRight: true,
  }),
  pages: pagesWith({
    label: '123',
    rows: [
      DIGITS,
      '١ ٢ ٣ ٤ ٥ ٦ ٧ ٨ ٩ ٠',
      '\u064e \u064b \u064f \u064c \u0650 \u064d \u0652 \u0651 ـ',
      '- / : ؛ ) ( " % @ .',
    ],
  }),
  endMarks: ['؟', '!'],
};
