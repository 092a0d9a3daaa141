import { ar } from './ar';
import { common } from './common';
import { cs } from './cs';
import { da } from './da';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { he } from './he';
import { hi } from './hi';
import { id } from './id';
import { it } from './it';
import { ja } from './ja';
import { ko } from './ko';
import { nl } from './nl';
import { pl } from './pl';
import { pt } from './pt';
import { ro } from './ro';
import { ru } from './ru';
import { sv } from './sv';
import { tr } from './tr';
import type { LanguageRules } from './types';
import { uk } from './uk';
import { vi } from './vi';
import { zhHans, zhHant, zhHK } from './zh';

export type { LanguageRules, Rewrite, WordTest } from './types';

const RULES: Readonly<Record<string, LanguageRules>> = {
  ar,
  cs,
  da,
  de,
  en,
  es,
  fr,
  he,
  hi,
  id,
  it,
  ja,
  ko,
  nl,
  pl,
  pt,
  ro,
  ru,
  sv,
  tr,
  uk,
  vi,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
  'zh-HK': zhHK,
};

export function rulesFor(language: string): LanguageRules {
  return RULES[language] ?? common;
}
