import { latin, type KeyboardLanguage } from '../scripts';
import { ordersOf } from './orders';

export const it: KeyboardLanguage = {
  ...latin,
  name: 'QWERTY',
  letters: ordersOf({
    standard: {
      rows: ['à è é ì ò ù', 'q w e r t y u i o p', "a s d f g h j k l '", '⇧ z x c v b n m , .'],
    },
    alphabet: "a b c d e f g h i j k l m n o p q r s t u v w x y z à è é ì ò ù '",
    frequency: "a o e i n t r s l c u d m p v g h b f z q è ' à ò é ì ù k y w j x",
    others: ', . ⇧',
  }),
  // An apostrophe after a vowel ends its word, as in "un po' di".
  rules: { ...latin.rules, elided: /[^aeiou]['’]$/i },
};
