import { latin, type KeyboardLanguage } from '../scripts';
import { ordersOf } from './orders';

const shifted = { ß: 'ẞ' };

export const de: KeyboardLanguage = {
  ...latin,
  name: 'QWERTZ',
  letters: ordersOf({
    standard: {
      rows: ['q w e r t z u i o p ü', 'a s d f g h j k l ö ä', '⇧ y x c v b n m ß , .'],
      shifted,
    },
    alphabet: 'a b c d e f g h i j k l m n o p q r s t u v w x y z ä ö ü ß',
    frequency: 'e i n s t r h a d c u l m g b w o f k z v p ü ä ö j ß y x q',
    others: ', . ⇧',
    shifted,
  }),
};
