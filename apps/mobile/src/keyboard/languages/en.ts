import { latin, type KeyboardLanguage } from '../scripts';

export const en: KeyboardLanguage = {
  ...latin,
  name: 'QWERTY',
  letters: {
    standard: { rows: ['q w e r t y u i o p', "a s d f g h j k l '", '⇧ z x c v b n m , .'] },
    alphabetical: {
      rows: ['a b c d e f g h i j', 'k l m n o p q r s t', "⇧ u v w x y z ' , ."],
      upright: ['a b c d e f', 'g h i j k l', 'm n o p q r', 's t u v w x', "⇧ y z ' , ."],
    },
    // Scanning reaches a key in row + column steps, so the commonest letters fill the diagonals.
    frequency: {
      rows: ['e t a h l y g b v q', "o i s d w c p j z '", 'n r u m f k x . , ⇧'],
      upright: ['e t a h d g', 'o i s u c k', 'n r y f v q', "l w b j z '", 'm p x . , ⇧'],
    },
  },
  rules: {
    ...latin.rules,
    wordFixes: [
      [/(?:^|[\s"“])i(?:['’](?:m|d|ll|ve))?$/, (word: string): string => word.replace('i', 'I')],
      // This "I" turns out not to have been a word.
      [/\sI\.e$/, (word: string): string => word.toLowerCase()],
    ],
    addressEnding: /\. (?:Com|Org|Edu)[\s.,?!]$/,
  },
};
