import { latin, type KeyboardLanguage } from '../scripts';
import { ordersOf } from './orders';

export const sv: KeyboardLanguage = {
  ...latin,
  name: 'QWERTY',
  letters: ordersOf({
    standard: { rows: ['q w e r t y u i o p å', 'a s d f g h j k l ö ä', '⇧ z x c v b n m é , .'] },
    alphabet: 'a b c d e f g h i j k l m n o p q r s t u v w x y z å ä ö é',
    frequency: 'a e t r n i d s l g o m k ä h v u å f p j ö b c y x z w é q',
    others: ', . ⇧',
  }),
};
