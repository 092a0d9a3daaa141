import type { Lexicon } from '../types';
import { english } from './en';

const lexicons = {
  ar: () => import('./ar/lexicon'),
  cs: () => import('./cs/lexicon'),
  da: () => import('./da/lexicon'),
  de: () => import('./de/lexicon'),
  en: () => Promise.resolve({ lexicon: english }),
  es: () => import('./es/lexicon'),
  fr: () => import('./fr/lexicon'),
  he: () => import('./he/lexicon'),
  hi: () => import('./hi/lexicon'),
  id: () => import('./id/lexicon'),
  it: () => import('./it/lexicon'),
  ja: () => import('./ja/lexicon'),
  ko: () => import('./ko/lexicon'),
  nl: () => import('./nl/lexicon'),
  pl: () => import('./pl/lexicon'),
  pt: () => import('./pt/lexicon'),
  ro: () => import('./ro/lexicon'),
  ru: () => import('./ru/lexicon'),
  sv: () => import('./sv/lexicon'),
  tr: () => import('./tr/lexicon'),
  uk: () => import('./uk/lexicon'),
  vi: () => import('./vi/lexicon'),
  'zh-Hans': () => import('./zh-Hans/lexicon'),
  'zh-Hant': () => import('./zh-Hant/lexicon'),
  'zh-HK': () => import('./zh-HK/lexicon'),
} satisfies Record<string, () => Promise<{ lexicon: Lexicon }>>;

export type LanguageCode = keyof typeof lexicons;

const isLanguageCode = (code: string): code is LanguageCode => Object.hasOwn(lexicons, code);

/** English is always in memory. Any other language is read when it is first asked for. */
export async function loadLexicon(code: string): Promise<Lexicon> {
  if (!isLanguageCode(code))
    throw new Error(`"${code}" is not a language. Name one of: ${Object.keys(lexicons).join(' ')}`);
  return (await lexicons[code]()).lexicon;
}
