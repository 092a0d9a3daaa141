import { cyrillic, type KeyboardLanguage } from '../scripts';
import { ordersOf } from './orders';

export const ru: KeyboardLanguage = {
  ...cyrillic('₽'),
  name: 'ЙЦУКЕН',
  letters: ordersOf({
    standard: {
      rows: ['й ц у к е н г ш щ з х ъ', 'ф ы в а п р о л д ж э ё', '⇧ я ч с м и т ь б ю , .'],
      upright: ['й ц у к е н г ш щ з х', 'ф ы в а п р о л д ж э', '⇧ я ч с м и т ь б ю', 'ё ъ , .'],
    },
    alphabet: 'а б в г д е ё ж з и й к л м н о п р с т у ф х ц ч ш щ ъ ы ь э ю я',
    frequency: 'о е а т н и с л в м р д у я к п ь ы б ч г з й ж ш ю х э ё ц щ ф ъ',
    others: ', . ⇧',
  }),
};
