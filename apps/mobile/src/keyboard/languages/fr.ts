import { hyphenating, type KeyboardLanguage } from '../scripts';
import { ordersOf } from './orders';

export const fr: KeyboardLanguage = {
  ...hyphenating,
  name: 'AZERTY',
  letters: ordersOf({
    standard: {
      rows: [
        'é è ê à â ç î ô ù û œ',
        'a z e r t y u i o p ë',
        'q s d f g h j k l m ï',
        "⇧ w x c v b n ' - , .",
      ],
    },
    alphabet: "a b c d e f g h i j k l m n o p q r s t u v w x y z à â ç é è ê ë î ï ô œ ù û ' -",
    frequency: "e s a i n t u r o l p d c m v é ' j q f b h g - à x z è y ê ç î k ù û ô â œ w ë ï",
    others: ', . ⇧',
  }),
  rules: {
    ...hyphenating.rules,
    closingMarks: `${hyphenating.rules.closingMarks}»`,
    openingMarks: '«',
    spacedMarks: '?!:;«»',
    elided: /(?:^|\s)(?:[cdjlmnst]|\p{L}*qu)['’]$/iu,
  },
};
