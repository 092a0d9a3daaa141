import { latin, type KeyboardLanguage } from '../scripts';
import { ordersOf } from './orders';

export const pl: KeyboardLanguage = {
  ...latin,
  name: 'QWERTY',
  letters: ordersOf({
    standard: {
      rows: [
        'ą ć ę ł ń ó ś ź ż',
        'q w e r t y u i o p',
        'a s d f g h j k l',
        '⇧ z x c v b n m , .',
      ],
    },
    alphabet: 'a ą b c ć d e ę f g h i j k l ł m n ń o ó p q r s ś t u v w x y z ź ż',
    frequency: 'i a e o z n s m t w y c r d p k ł j u l b ę g ż ą ś h ć ó ń f ź v x q',
    others: ', . ⇧',
  }),
};
