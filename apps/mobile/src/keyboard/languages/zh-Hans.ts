import { han, type KeyboardLanguage } from '../scripts';
import { ordersOf } from './orders';

export const zhHans: KeyboardLanguage = {
  ...han('“ ” 《 》', '¥'),
  name: '拼音',
  letters: ordersOf({
    // As on every pinyin keyboard, v stands for ü.
    standard: { rows: ['q w e r t y u i o p', 'a s d f g h j k l', "' z x c v b n m ，"] },
    alphabet: 'a b c d e f g h i j k l m n o p q r s t u v w x y z',
    frequency: 'i n a e u h o g d z s y w l t m x j b c q r k f p v',
    others: "' ，",
  }),
};
