import type { Lexicon, WordText } from '@vireo/vocabulary';
import * as z from 'zod/mini';
import type { loadScreenText } from '../i18n';
import { defineStoredState } from '../storage';

type ScreenText = Awaited<ReturnType<typeof loadScreenText>>;
type Reword = (text: string) => string;

/** All of a language's built-in text. */
export interface Wording {
  lexicon: Lexicon;
  text: ScreenText;
}

/** The user's word for "I". A Vietnamese child says con, since tôi is rude to an elder. */
export const selfWordOf = defineStoredState(
  'profile',
  z.object({ selfWord: z.catch(z.string(), '') })
);

const mapValues = <Value>(
  record: Readonly<Record<string, Value>>,
  change: (value: Value) => Value
): Record<string, Value> =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value)]));

const capitalised = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);

function replacing(...pairs: [string, string][]): Reword {
  const replacements = new Map(pairs);
  return text => text.replace(/\p{L}+/gu, word => replacements.get(word) ?? word);
}

const rewordText = (text: ScreenText, reword: Reword): ScreenText =>
  mapValues(text, part => (typeof part === 'string' ? reword(part) : rewordText(part, reword)));

const rewordWord = ({ grammar, ...word }: WordText, reword: Reword): WordText => ({
  ...word,
  label: reword(word.label),
  alt: reword(word.alt),
  // No wording is lost, since a Safety sentence is known as private by its forms.
  forms: [...new Set([word.label, ...word.forms].map(reword).concat(word.label))].slice(1),
  grammar: grammar && {
    ...grammar,
    forms: grammar.forms.map(form => ({ ...form, text: reword(form.text) })),
  },
});

/** Puts the user's word for "I" in place of the one that the language was written with. */
export function inOwnWords({ lexicon, text }: Wording, own: string): Wording {
  const [usual = '', ...others] = lexicon.selfWords ?? [];
  if (!others.includes(own)) return { lexicon, text };
  // The two change places, so that Forms still has the usual one.
  const swap = replacing([usual, own], [own, usual]);
  const words = mapValues(lexicon.words, word =>
    word.label.includes(usual) ? rewordWord(word, swap) : word
  );
  return {
    lexicon: { ...lexicon, words },
    text: rewordText(text, replacing([usual, own], [capitalised(usual), capitalised(own)])),
  };
}
