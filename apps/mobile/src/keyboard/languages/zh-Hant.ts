import { han, type KeyboardLanguage } from '../scripts';
import { ordersOf } from './orders';

export const zhHant: KeyboardLanguage = {
  ...han('「 」 『 』', '$'),
  name: '注音',
  letters: ordersOf({
    standard: {
      rows: [
        'ㄅ ㄉ ˇ ˋ ㄓ ˊ ˙ ㄚ ㄞ ㄢ ㄦ',
        'ㄆ ㄊ ㄍ ㄐ ㄔ ㄗ ㄧ ㄛ ㄟ ㄣ',
        'ㄇ ㄋ ㄎ ㄑ ㄕ ㄘ ㄨ ㄜ ㄠ ㄤ',
        'ㄈ ㄌ ㄏ ㄒ ㄖ ㄙ ㄩ ㄝ ㄡ ㄥ ，',
      ],
    },
    alphabet:
      'ㄅ ㄆ ㄇ ㄈ ㄉ ㄊ ㄋ ㄌ ㄍ ㄎ ㄏ ㄐ ㄑ ㄒ ㄓ ㄔ ㄕ ㄖ ㄗ ㄘ ㄙ ㄧ ㄨ ㄩ ㄚ ㄛ ㄜ ㄝ ㄞ ㄟ ㄠ ㄡ ㄢ ㄣ ㄤ ㄥ ㄦ ˊ ˇ ˋ ˙',
    frequency:
      'ˋ ㄧ ˇ ㄨ ˊ ㄜ ㄢ ㄉ ㄥ ㄕ ㄛ ㄚ ㄣ ㄏ ㄐ ㄠ ㄒ ㄌ ㄤ ㄇ ㄓ ㄞ ㄍ ㄡ ㄟ ㄊ ㄅ ㄩ ㄗ ㄋ ㄑ ㄝ ㄔ ㄈ ㄎ ㄖ ㄙ ㄘ ㄆ ㄦ ˙',
    others: '，',
  }),
  signs: {
    ˉ: { name: '一聲' },
    ˊ: { name: '二聲' },
    ˇ: { name: '三聲' },
    ˋ: { name: '四聲' },
    '˙': { name: '輕聲' },
  },
};
