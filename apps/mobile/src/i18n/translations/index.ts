import type { LanguageCode } from '@vireo/vocabulary';
import * as english from '../en';

export interface ScreenText {
  [key: string]: string | ScreenText;
}

const texts: Record<LanguageCode, () => Promise<{ default: ScreenText }>> = {
  ar: () => import('./ar/text.json'),
  cs: () => import('./cs/text.json'),
  da: () => import('./da/text.json'),
  de: () => import('./de/text.json'),
  en: () => Promise.resolve({ default: { ...english } }),
  es: () => import('./es/text.json'),
  fr: () => import('./fr/text.json'),
  he: () => import('./he/text.json'),
  hi: () => import('./hi/text.json'),
  id: () => import('./id/text.json'),
  it: () => import('./it/text.json'),
  ja: () => import('./ja/text.json'),
  ko: () => import('./ko/text.json'),
  nl: () => import('./nl/text.json'),
  pl: () => import('./pl/text.json'),
  pt: () => import('./pt/text.json'),
  ro: () => import('./ro/text.json'),
  ru: () => import('./ru/text.json'),
  sv: () => import('./sv/text.json'),
  tr: () => import('./tr/text.json'),
  uk: () => import('./uk/text.json'),
  vi: () => import('./vi/text.json'),
  'zh-Hans': () => import('./zh-Hans/text.json'),
  'zh-Hant': () => import('./zh-Hant/text.json'),
  'zh-HK': () => import('./zh-HK/text.json'),
};

export const loadScreenText = async (code: LanguageCode): Promise<ScreenText> =>
  (await texts[code]()).default;
