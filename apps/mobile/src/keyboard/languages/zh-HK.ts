import { han, type KeyboardLanguage } from '../scripts';
import { ordersOf } from './orders';

export const zhHK: KeyboardLanguage = {
  ...han('「 」 『 』', '$'),
  name: '粵拼',
  letters: ordersOf({
    standard: { rows: ['q w e r t y u i o p', 'a s d f g h j k l', "' z x c v b n m ，"] },
    alphabet: 'a b c d e f g h i j k l m n o p q r s t u v w x y z',
    frequency: 'a i n g o u e m j h d z k s t l w c b y f p q r v x',
    others: "' ，",
  }),
};
