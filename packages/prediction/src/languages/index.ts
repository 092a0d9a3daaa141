import { common } from './common';
import { en } from './en';
import type { LanguageRules } from './types';

export type { LanguageRules, Rewrite } from './types';

const RULES: Readonly<Record<string, LanguageRules>> = { en };

export function rulesFor(language: string): LanguageRules {
  return RULES[language] ?? common;
}
