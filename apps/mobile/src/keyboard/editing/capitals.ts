import { upperCase } from '@vireo/prediction';
import { lastRun, type Writing } from './writing';

/** `auto` capitalises the start of a sentence; `small` holds that off for one key. */
export type Shift = 'auto' | 'once' | 'locked' | 'small';

export const isShifted = (shift: Shift): boolean => shift === 'once' || shift === 'locked';

/** A letter with no capital of its own, such as "ß", stays as it is. */
export function capitalOf(letter: string, writing: Writing): string {
  const capital = upperCase(letter, writing);
  return capital.length === letter.length ? capital : letter;
}

export function opensSentence(before: string, { abbreviations }: Writing): boolean {
  const text = before.replace(/(?:["“‘„([¿¡]|«\u00a0?)+$/, '');
  if (/(?:^|\n)\s*$/.test(text)) return true;
  if (!/[.!?](?:["”“’)\]]|\u00a0?»)*\s+$/.test(text)) return false;
  const word = lastRun(text.trimEnd()).toLowerCase();
  return !/^(?:\p{L}\.){2,}$/u.test(word) && !abbreviations.includes(word.replace(/\.$/, ''));
}
