import { latin, type KeyboardLanguage } from '../scripts';
import { ordersOf } from './orders';

export const cs: KeyboardLanguage = {
  ...latin,
  name: 'QWERTZ',
  letters: ordersOf({
    standard: {
      rows: [
        'ě š č ř ž ý á í é ó ď',
        'q w e r t z u i o p ú',
        'a s d f g h j k l ů ť',
        '⇧ y x c v b n m ň , .',
      ],
    },
    alphabet: 'a á b c č d ď e é ě f g h i í j k l m n ň o ó p q r ř s š t ť u ú ů v w x y ý z ž',
    frequency: 'e o t a n m s l i d v u k j p r í á c h y ě b z ž š ř č é ý ů f g ď ú ť ň x w ó q',
    others: ', . ⇧',
  }),
};
