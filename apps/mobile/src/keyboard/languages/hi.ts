import {
  addDevanagari,
  DIGITS,
  hyphenating,
  layerOf,
  pagesWith,
  removeDevanagari,
  vowelLetters,
  type KeyboardLanguage,
} from '../scripts';
import { ordersOf } from './orders';

export const hi: KeyboardLanguage = {
  ...hyphenating,
  name: 'InScript',
  letters: ordersOf({
    standard: {
      rows: ['ौ ै ा ी ू ब ह ग द ज ड ़ ॉ', 'ो े ् ि ु प र क त च ट ृ', '⇧ ं म न व ल स य , ः'],
      upright: ['ृ ॉ ़ ः', 'ौ ै ा ी ू ब ह ग द ज ड', 'ो े ् ि ु प र क त च ट', '⇧ ं म न व ल स य ,'],
      shifted: {
        ...vowelLetters,
        ...layerOf('ब ह ग द ज ड ़ प क त च ट ं म स ,', 'भ ङ घ ध झ ढ ञ फ ख थ छ ठ ँ ण श ष'),
      },
    },
    alphabet:
      'ा ि ी ु ू ृ े ै ो ौ ॉ ं ँ ः ़ ् क ख ग घ ङ च छ ज झ ञ ट ठ ड ढ ण त थ द ध न प फ ब भ म य र ल व श ष स ह',
    frequency:
      'ा े क ह र ी न म स ं त ् ो ु ि ल ै प ब य द ग ज ़ व च ू ट ड ख ँ थ भ ौ श छ फ झ ॉ ध ठ घ ढ ष ण ृ ः ञ ङ',
    others: '⇧',
    shifted: vowelLetters,
  }),
  pages: pagesWith({
    label: '123',
    rows: [DIGITS, '१ २ ३ ४ ५ ६ ७ ८ ९ ०', '- / : ; ( ) ₹ % @ "', "! ' , ."],
  }),
  endMarks: ['।', '?'],
  rules: {
    ...hyphenating.rules,
    closingMarks: `${hyphenating.rules.closingMarks}।`,
    compose: addDevanagari,
    decompose: removeDevanagari,
  },
};
