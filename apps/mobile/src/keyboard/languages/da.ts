import { latin, type KeyboardLanguage } from '../scripts';
import { ordersOf } from './orders';

export const da: KeyboardLanguage = {
  ...latin,
  name: 'QWERTY',
  letters: ordersOf({
    standard: { rows: ['q w e r t y u i o p å', 'a s d f g h j k l æ ø', '⇧ z x c v b n m é , .'] },
    alphabet: 'a b c d e f g h i j k l m n o p q r s t u v w x y z æ ø å é',
    frequency: 'e r n t d a i s g l o k m v h u f b j p å ø æ y c w z é x q',
    others: ', . ⇧',
  }),
};
