import type { Draft } from '../../message';
import { eraseCharacter, insertChip, typeKey, writingOf } from '../editing';

/** The message after some keys. `[word]` is a chip that is offered, and ⇧ and ⌫ are those keys. */
export function typed(code: string, keys: string | readonly string[]): string {
  const writing = writingOf({ code, separator: /^(?:ja|zh)/.test(code) ? '' : ' ' });
  const presses = typeof keys === 'string' ? (keys.match(/\[.+?\]|./gu) ?? []) : keys;
  let draft: Draft = { text: '', caret: 0, marks: [] };
  presses.forEach((key, at) => {
    const last = presses[at - 1] ?? '';
    const label = /^\[(.+)\]$/.exec(key)?.[1];
    const word = label && { label, spokenText: label, pictureId: null, wordId: null };
    const afterGivenSpace = /^\[./.test(last) && draft.text.endsWith(' ');
    const shift = last === '⇧' ? 'once' : 'auto';
    if (word) draft = insertChip(draft, { ...word, follows: draft.text }, writing);
    else if (key === '⌫') draft = eraseCharacter(draft, writing);
    else if (key !== '⇧')
      draft = typeKey(draft, key, { writing, shift, afterGivenSpace, addsSpaces: true }).draft;
  });
  return draft.text;
}
