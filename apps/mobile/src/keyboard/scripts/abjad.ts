import { latin } from './latin';
import type { Script } from './types';

/** What Arabic and Hebrew share. */
export const abjad: Pick<Script, 'signs' | 'rules'> = {
  // Right-to-left text mirrors its brackets, so their keys show what will appear.
  signs: { '(': { face: ')' }, ')': { face: '(' } },
  rules: {
    ...latin.rules,
    closingMarks: `${latin.rules.closingMarks}،؛؟٪`,
    decompose: character =>
      /(?=\p{M})[\u0591-\u0670]$/u.test(character) ? character.slice(0, -1) : '',
  },
};
