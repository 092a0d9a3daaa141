import { cyrillic, type KeyboardLanguage } from '../scripts';
import { ordersOf } from './orders';

export const uk: KeyboardLanguage = {
  ...cyrillic('₴'),
  name: 'ЙЦУКЕН',
  letters: ordersOf({
    standard: {
      rows: ['й ц у к е н г ш щ з х ї', "ф і в а п р о л д ж є ґ '", '⇧ я ч с м и т ь б ю , .'],
      upright: [
        'й ц у к е н г ш щ з х',
        'ф і в а п р о л д ж є',
        '⇧ я ч с м и т ь б ю ї',
        "ґ ' , .",
      ],
    },
    alphabet: "а б в г ґ д е є ж з и і ї й к л м н о п р с т у ф х ц ч ш щ ь ю я '",
    frequency: "о а и н т в е і р с м у л д к п я з б ь г ч й х ж ш ц ю є щ ї ф ' ґ",
    others: ', . ⇧',
  }),
};
