import { en } from './en';
import type { KeyboardLanguage } from './types';

export * from './types';

export const keyboards: Readonly<Record<string, KeyboardLanguage>> = { en };

export const keyboardFor = (language: string): KeyboardLanguage => keyboards[language] ?? en;
