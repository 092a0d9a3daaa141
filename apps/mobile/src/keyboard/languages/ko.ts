import {
  addJamo,
  DIGITS,
  latin,
  layerOf,
  pagesWith,
  removeJamo,
  type KeyboardLanguage,
} from '../scripts';
import { ordersOf } from './orders';

export const ko: KeyboardLanguage = {
  ...latin,
  name: '두벌식',
  letters: ordersOf({
    standard: {
      rows: [
        'ㅂ ㅈ ㄷ ㄱ ㅅ ㅛ ㅕ ㅑ ㅐ ㅔ',
        'ㅁ ㄴ ㅇ ㄹ ㅎ ㅗ ㅓ ㅏ ㅣ',
        '⇧ ㅋ ㅌ ㅊ ㅍ ㅠ ㅜ ㅡ , .',
      ],
      shifted: layerOf('ㅂ ㅈ ㄷ ㄱ ㅅ ㅐ ㅔ', 'ㅃ ㅉ ㄸ ㄲ ㅆ ㅒ ㅖ'),
    },
    alphabet:
      'ㄱ ㄴ ㄷ ㄹ ㅁ ㅂ ㅅ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ ㄲ ㄸ ㅃ ㅆ ㅉ ㅏ ㅑ ㅓ ㅕ ㅗ ㅛ ㅜ ㅠ ㅡ ㅣ ㅐ ㅒ ㅔ ㅖ',
    frequency:
      'ㅇ ㅏ ㄴ ㅣ ㄱ ㄹ ㅡ ㅓ ㅗ ㅅ ㅎ ㅁ ㅈ ㄷ ㅜ ㅂ ㅐ ㅔ ㅕ ㅆ ㅛ ㅊ ㅌ ㅍ ㄲ ㅑ ㄸ ㅋ ㅖ ㅉ ㅠ ㅃ ㅒ',
    others: ', .',
  }),
  pages: pagesWith({ label: '123', rows: [DIGITS, '- / : ; ( ) ₩ & @ "', "# % * + = ~ ^ ' , ."] }),
  rules: { ...latin.rules, compose: addJamo, decompose: removeJamo },
};
