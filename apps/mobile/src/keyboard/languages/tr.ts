import { latin, type KeyboardLanguage } from '../scripts';
import { ordersOf } from './orders';

export const tr: KeyboardLanguage = {
  ...latin,
  name: 'Türkçe Q',
  letters: ordersOf({
    standard: {
      rows: ['q w e r t y u ı o p ğ ü', "a s d f g h j k l ş i '", '⇧ z x c v b n m ö ç , .'],
      upright: ["' , . ğ ü", 'q w e r t y u ı o p', 'a s d f g h j k l ş i', '⇧ z x c v b n m ö ç'],
    },
    alphabet: 'a b c ç d e f g ğ h ı i j k l m n o ö p r s ş t u ü v y z q w x',
    frequency: 'a i e n r m l ı d k u y o b s t z ü ş g ç ğ h c v p ö f j w x q',
    others: "' , . ⇧",
  }),
};
