import { splice, type Draft } from '../../message';
import { capitalOf, isShifted, opensSentence, type Shift } from './capitals';
import { difference } from './difference';
import { closingMark, lacksSpace, takeBackSpace, typeOpeningMark } from './marks';
import { insert, isOneOf, lastRun, NO_BREAK, textBefore, type Writing } from './writing';

export interface KeyContext {
  writing: Writing;
  shift: Shift;
  /** The space before the caret came with a chip or a tile, not from the user. */
  afterGivenSpace: boolean;
  /** Our own keys save a selection by adding the space after punctuation. A typist types it. */
  addsSpaces: boolean;
  /** How many spaces they have added since the user last typed one. */
  addedSpaces?: number;
}

export interface Typed {
  draft: Draft;
  /** The typed word that this key ended. */
  ended?: string;
  /** For the next key's context. */
  addedSpaces?: number;
}

const ENDS_IN_NUMBER = /\p{N}\P{L}*$/u;

/** Changes the text just before the caret, touching as little of it as it can. */
function rewrite(draft: Draft, from: string, to: string): Draft {
  const offset = draft.caret - from.length;
  const { start, end, inserted } = difference(from, to, to.length);
  return splice(draft, offset + start, offset + end, inserted);
}

function endWord(draft: Draft, key: string, { wordFixes }: Writing): Typed {
  const before = textBefore(draft);
  const fixed = wordFixes.reduce((text, [pattern, fix]) => text.replace(pattern, fix), before);
  const word = lastRun(fixed);
  // Only a space ends a number, which may yet go on as "3.5" or "10:30".
  const hasEnded =
    /\p{L}\p{M}*['’"]?$/u.test(word) || (key.trim() === '' && ENDS_IN_NUMBER.test(word));
  return { draft: rewrite(draft, before, fixed + key), ...(hasEnded && { ended: word }) };
}

/** Adds the space that a new word needs after punctuation. That also ends a number before it. */
function beginWord(draft: Draft, context: KeyContext): Typed {
  const { writing, shift, addsSpaces, addedSpaces = 0 } = context;
  const run = lastRun(textBefore(draft));
  if (!addsSpaces || shift === 'small' || !writing.separator || !lacksSpace(run))
    return { draft, addedSpaces };
  return {
    draft: insert(draft, writing.separator),
    addedSpaces: addedSpaces + 1,
    ...(ENDS_IN_NUMBER.test(run) && { ended: run }),
  };
}

/** "Yes,2" takes a space, and "1,250" and "3.5" do not. */
function typeDigit(draft: Draft, key: string, context: KeyContext): Typed {
  const begun = /\p{N}[.,،]$/u.test(textBefore(draft)) ? { draft } : beginWord(draft, context);
  return { ...begun, draft: insert(begun.draft, key) };
}

function typeLetter(draft: Draft, key: string, context: KeyContext): Typed {
  const { writing, shift } = context;
  const begun = beginWord(draft, context);
  const before = textBefore(begun.draft);
  const isCapital = isShifted(shift) || (shift === 'auto' && opensSentence(before, writing));
  // Letters that only spell the reading of a character have no use for capitals.
  const letter =
    isCapital && !(writing.reading && shift === 'auto') ? capitalOf(key, writing) : key;
  const word = lastRun(before);
  return {
    ...begun,
    draft: rewrite(begun.draft, word, writing.compose?.(word, letter) ?? word + letter),
  };
}

function typeClosingMark(
  draft: Draft,
  key: string,
  { writing, afterGivenSpace }: KeyContext
): Typed {
  const mark = closingMark(draft, key, writing);
  // A French typist's own space gives way to the one that cannot break.
  const takesSpace = afterGivenSpace || (mark !== key && textBefore(draft).endsWith(' '));
  return takesSpace
    ? { draft: takeBackSpace(draft, mark, writing) }
    : endWord(draft, mark, writing);
}

function applyKey(draft: Draft, key: string, context: KeyContext): Typed {
  const { writing, afterGivenSpace, addsSpaces } = context;
  if (key === ' ' && (afterGivenSpace || textBefore(draft).endsWith(NO_BREAK))) return { draft };
  if (key.trim() === '') return endWord(draft, key, writing);
  if (isOneOf(writing.closingMarks, key)) return typeClosingMark(draft, key, context);
  if (isOneOf(writing.openingMarks, key))
    return { draft: typeOpeningMark(draft, key, writing, addsSpaces) };
  if (afterGivenSpace && isOneOf(writing.joiningMarks, key))
    return { draft: takeBackSpace(draft, key, writing) };
  if (/^\p{N}/u.test(key)) return typeDigit(draft, key, context);
  return /^[\p{L}\p{M}]/u.test(key)
    ? typeLetter(draft, key, context)
    : { draft: insert(draft, key) };
}

/** The text and the key that show a full stop to have been part of an address. */
const ADDRESS = /\. [a-z\d][\w.-]*[@/]$/i;

/** Takes back the last few spaces after full stops, and their capitals: "jo. Lee" was "jo.lee". */
function rejoin(draft: Draft, spaces: number): Draft {
  const typed = textBefore(draft)
    .split(' ')
    .slice(-spaces - 1)
    .join(' ');
  return rewrite(
    draft,
    typed,
    typed.replace(/\. [a-z\d]/gi, gap => gap.replace(' ', '').toLowerCase())
  );
}

/** What one key does to the message. */
export function typeKey(draft: Draft, key: string, context: KeyContext): Typed {
  const before = textBefore(draft);
  const added = context.addedSpaces ?? 0;
  const isAddress =
    added > 0 && [ADDRESS, context.writing.addressEnding].some(sign => sign?.test(before + key));
  const addedSpaces = isAddress || key.trim() === '' ? 0 : added;
  // A system keyboard may have taken the given space back already.
  const afterGivenSpace = context.afterGivenSpace && before.endsWith(' ');
  return {
    addedSpaces,
    ...applyKey(isAddress ? rejoin(draft, added) : draft, key, { ...context, afterGivenSpace }),
  };
}
