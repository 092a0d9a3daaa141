import { splice, type Draft } from '../../message';
import { insert, isOneOf, lastRun, NO_BREAK, textBefore, type Writing } from './writing';

/** A full stop after "don't", "2.5mg", a number, a bracket or a quotation. */
const SURE_FULL_STOP = /(?:\p{L}['’]\p{L}|\d\.\d+\p{L}+|[\p{N})\]"”%])\.$/u;

/** After "yes," or "no." but not in "a.m." or an address. */
export function lacksSpace(run: string): boolean {
  if (/[@/]|^www\./i.test(run)) return false;
  if (SURE_FULL_STOP.test(run)) return true;
  return /.[,;!?…،؛؟।]$|\u00a0[:»]$|^[^.]*(?:[\p{L}\p{M}]{2}|[가-힣])\.+$/u.test(run);
}

/** Puts a mark against the word before a given space. The space stays only if more text needs it. */
export function takeBackSpace(draft: Draft, mark: string, { closingMarks }: Writing): Draft {
  const { text, caret } = draft;
  if (!/\S/.test(text.charAt(caret))) return splice(draft, caret - 1, caret, mark);
  const marked = splice(draft, caret - 1, caret - 1, mark);
  return isOneOf(closingMarks, mark.trim()) ? { ...marked, caret: caret + mark.length } : marked;
}

/** With the space that French sets before it, though not in "10:30", "?!" or an address. */
export function closingMark(draft: Draft, mark: string, { spacedMarks = '' }: Writing): string {
  if (!isOneOf(spacedMarks, mark)) return mark;
  const run = lastRun(textBefore(draft).replace(/ $/, ''));
  const isTight = /^.$|\u00a0.$|[?!]{2}$|\d:$|^https?:|[@/]/i.test(run + mark);
  return isTight ? mark : NO_BREAK + mark;
}

export function typeOpeningMark(
  draft: Draft,
  mark: string,
  { spacedMarks = '', separator }: Writing,
  addsSpaces: boolean
): Draft {
  const run = lastRun(textBefore(draft));
  const leading = addsSpaces && (lacksSpace(run) || /[\p{L}:]$/u.test(run)) ? separator : '';
  return insert(draft, leading + mark + (isOneOf(spacedMarks, mark) ? NO_BREAK : ''));
}
