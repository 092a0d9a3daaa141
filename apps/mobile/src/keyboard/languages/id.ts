import { hyphenating, type KeyboardLanguage } from '../scripts';
import { ordersOf } from './orders';

export const id: KeyboardLanguage = {
  ...hyphenating,
  name: 'QWERTY',
  letters: ordersOf({
    standard: { rows: ['q w e r t y u i o p', 'a s d f g h j k l -', '⇧ z x c v b n m , .'] },
    alphabet: 'a b c d e f g h i j k l m n o p q r s t u v w x y z -',
    frequency: 'a n i e k u s t m r d g y l b p h o j c w - f v z x q',
    others: ', . ⇧',
  }),
};
