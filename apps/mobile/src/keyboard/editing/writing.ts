import { rulesFor, type LanguageRules } from '@vireo/prediction';
import type { Language } from '../../i18n';
import type { Draft } from '../../message';
import { keyboardFor, type TypingRules } from '../languages';

/** How a language is written. Case and abbreviations are the engine's, so keys and chips agree. */
export type Writing = TypingRules & LanguageRules & Pick<Language, 'separator'>;

export const writingOf = ({ code, separator }: Pick<Language, 'code' | 'separator'>): Writing => ({
  ...rulesFor(code),
  ...keyboardFor(code).rules,
  separator,
});

/** No rule looks further back than this, so a long message costs no more than a short one. */
const LOOK_BACK = 80;

export const textBefore = ({ text, caret }: Draft): string =>
  text.slice(Math.max(0, caret - LOOK_BACK), caret);

/** What follows a text's last space. */
export const lastRun = (text: string): string => text.split(/\s/).at(-1) ?? '';

export const isOneOf = (marks: string, character: string): boolean =>
  character.length === 1 && marks.includes(character);
