import { latin, type KeyboardLanguage } from '../scripts';
import { ordersOf } from './orders';

export const nl: KeyboardLanguage = {
  ...latin,
  name: 'QWERTY',
  letters: ordersOf({
    standard: { rows: ['q w e r t y u i o p ë', "a s d f g h j k l é '", '⇧ z x c v b n m ï , .'] },
    alphabet: "a b c d e f g h i j k l m n o p q r s t u v w x y z é ë ï '",
    frequency: "e n a i t o r d s l h k g m j v u w b z p c f y ' ë x é ï q",
    others: ', . ⇧',
  }),
  rules: {
    ...latin.rules,
    // IJ is one letter, so both halves take the capital.
    compose: (word, key) => word + (key === 'j' && /^\P{L}*I$/u.test(word) ? 'J' : key),
  },
};
