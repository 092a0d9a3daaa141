import { latin, type KeyboardLanguage } from '../scripts';
import { ordersOf } from './orders';

export const es: KeyboardLanguage = {
  ...latin,
  name: 'QWERTY',
  letters: ordersOf({
    standard: {
      rows: [
        '¿ á é í ó ú ü ¡',
        'q w e r t y u i o p',
        'a s d f g h j k l ñ',
        '⇧ z x c v b n m , .',
      ],
    },
    alphabet: 'a b c d e f g h i j k l m n ñ o p q r s t u v w x y z á é í ó ú ü',
    frequency: 'e a o s n r l i t u d c m p b h v q g y í é ó f á j z ñ ú x k w ü',
    others: '¿ ¡ , . ⇧',
  }),
};
