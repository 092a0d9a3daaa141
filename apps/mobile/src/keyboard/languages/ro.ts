import { hyphenating, type KeyboardLanguage } from '../scripts';
import { ordersOf } from './orders';

export const ro: KeyboardLanguage = {
  ...hyphenating,
  name: 'QWERTY',
  letters: ordersOf({
    standard: {
      rows: ['ă â î ș ț', 'q w e r t y u i o p', 'a s d f g h j k l -', '⇧ z x c v b n m , .'],
    },
    alphabet: 'a ă â b c d e f g h i î j k l m n o p q r s ș t ț u v w x y z -',
    frequency: 'e a i t r u n c s o l m ă p d v f b ț î ș g z - â h j x y k w q',
    others: ', . ⇧',
  }),
};
