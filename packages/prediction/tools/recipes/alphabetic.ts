import type { WordTest } from '../../src/languages';
import { anyWord } from '../../src/languages/common';
import { smallPack } from './small';
import type { Recipe } from './types';

const NAMES = `Tom Mary John Jane Ken Mike Bob Tony Linda Alice Sami Layla Fadil Dania Ziri Rima Yanni
  Skura Mennad Boston Tatoeba Esperanto Matsui Tanaka Magozwe`;

/** Only the capitalised name is left out: "tom" is a word in four of these languages. */
const names = (own = '', endings = ''): WordTest =>
  anyWord(`${NAMES} ${own}`, endings, "(?:[dl]|qu|\\w+ll)'");

/** Where words have many forms, more of them are worth their room. */
const inflected = { maxWords: 40_000 };

/** For a text of millions of words, nearly all from one source, of which few n-grams fit. */
const large = { maxWords: 26_000, repeats: 3, targetSource: undefined };

export const alphabetic: Readonly<Record<string, Recipe>> = {
  es: smallPack(names('María Tomás Australia'), large),
  fr: smallPack(names('Marie Thomas Marika Australie'), large),
  de: smallPack(names('Maria Johannes Australien', 's'), { ...large, capitalisesNouns: true }),
  it: smallPack(names('Marie Australia'), { ...large, maxWords: 22_000 }),
  pt: smallPack(names('Maria Austrália'), large),
  nl: smallPack(names('Maria Australië', "'?s")),
  pl: smallPack(names('Mari[aię] Australi[aię]', 'a|u|em|ie|owi'), inflected),
  ro: smallPack(names('Maria Mariei Ricardo Australia')),
  ru: smallPack(anyWord('Том Мэри Джон Бостон Австрали[яиюей]+', 'а|у|е|ом'), {
    ...large,
    maxWords: 32_000,
  }),
  uk: smallPack(anyWord('Том Мері Джон Джексон Бостон Австралі[яїює]+', 'а|у|е|і|ом|ові')),
  tr: smallPack(names('Leyla Fadıl Avustralya', "'.*"), { ...large, maxWords: 32_000 }),
  ar: smallPack(anyWord('توم ماري سامي ليلى فاضل دانية جون بوسطن تتويبا', '', '[ولب]'), {
    // One mark tells words apart (أنتِ) or is usual (شكراً). Only textbooks and verse have more.
    lineFolds: [
      [/\u0640/g, ''],
      [
        /(?:\p{L}+\p{M}+){2,}/gu,
        (word: string): string => word.replace(/[\u064c-\u0650\u0652]/g, ''),
      ],
    ],
  }),
  he: smallPack(anyWord("[תט]ום מא?רי ג'ון בוסטון סאמי טטואבה", '', 'ו?(?:כ?ש|ל)?')),
  hi: smallPack(anyWord('टॉम मैरी जॉन बॉस्टन'), { lineFolds: [[/हूं/g, 'हूँ']] }),
  id: smallPack(names()),
  vi: smallPack(names(), {
    // Two conventions place the tone of "oa", "oe" and "uy". Most of the text has it first.
    lineFolds: [
      [
        /(?:o[àáảãạèéẻẽẹ]|(?<![qQ])u[ỳýỷỹỵ])(?!\p{L})/gu,
        (vowels: string): string =>
          vowels
            .normalize('NFD')
            .replace(/(.)(\p{M})/u, '$2$1')
            .normalize('NFC'),
      ],
    ],
  }),
  sv: smallPack(names('Maria Australien', 's')),
  cs: smallPack(
    names('Mari[eií] Austráli[eií] Tatoebě', 'a|e|u|em|ovi|ův|ov[aoyuěý].*'),
    inflected
  ),
  da: smallPack(names('Maria Australien Algeriet', 's')),
};
