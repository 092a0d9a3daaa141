import { rulesFor, type LanguageRules } from '@vireo/prediction';
import type { Language } from '../../i18n';
import { splice, type Draft } from '../../message';
import { keyboardFor } from '../languages';
import type { TypingRules } from '../scripts';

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

export const insert = (draft: Draft, text: string): Draft =>
  splice(draft, draft.caret, draft.caret, text);

export const NO_BREAK = '\u00a0';

/** What follows the last space at which a text may break. */
export const lastRun = (text: string): string => text.split(/[^\S\u00a0]/).at(-1) ?? '';

export const isOneOf = (marks: string, character: string): boolean =>
  character.length === 1 && marks.includes(character);
