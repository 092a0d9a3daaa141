import { addVietnamese, latin, toneSigns, type KeyboardLanguage } from '../scripts';
import { ordersOf } from './orders';

export const vi: KeyboardLanguage = {
  ...latin,
  name: 'QWERTY',
  letters: ordersOf({
    standard: {
      rows: [
        'ă â đ ê ô ơ ư \u0301 \u0300 \u0309 \u0303 \u0323',
        'q w e r t y u i o p',
        'a s d f g h j k l',
        '⇧ z x c v b n m , .',
      ],
      upright: [
        '\u0301 \u0300 \u0309 \u0303 \u0323',
        'ă â đ ê ô ơ ư',
        'q w e r t y u i o p',
        'a s d f g h j k l',
        '⇧ z x c v b n m , .',
      ],
    },
    alphabet:
      'a ă â b c d đ e ê f g h i j k l m n o ô ơ p q r s t u ư v w x y z \u0301 \u0300 \u0309 \u0303 \u0323',
    frequency:
      'n a h i t \u0301 \u0300 c g ô o \u0323 u m ê đ \u0309 ơ ư â y b l r \u0303 v k e s ă p d q x w j z f',
    others: ', . ⇧',
  }),
  signs: toneSigns,
  rules: { ...latin.rules, compose: addVietnamese },
};
