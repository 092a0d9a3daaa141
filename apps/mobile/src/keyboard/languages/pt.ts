import { hyphenating, type KeyboardLanguage } from '../scripts';
import { ordersOf } from './orders';

export const pt: KeyboardLanguage = {
  ...hyphenating,
  name: 'QWERTY',
  letters: ordersOf({
    standard: {
      rows: [
        'á à â ã é ê í ó ô õ ú',
        'q w e r t y u i o p -',
        'a s d f g h j k l ç',
        '⇧ z x c v b n m , .',
      ],
    },
    alphabet: 'a b c d e f g h i j k l m n o p q r s t u v w x y z á à â ã ç é ê í ó ô õ ú -',
    frequency: 'e a o s r i m u n t d c l p v q h g f ã b é á ê z j ç ó x í - à y ú õ ô k â w',
    others: ', . ⇧',
  }),
};
