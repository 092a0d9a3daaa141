import type { Lexicon, WordText } from '../types';
import type { Form, Grammar, Token, WordGrammar } from './types';

export const SELF = 'self';

/** A token, with what the lexicon knows of it. */
export interface Link {
  word?: WordGrammar;
  form?: Form;
  /** Typed, or given its sound by a caregiver: its neighbours leave its form alone. */
  fixed: boolean;
}

/** The first form left once each tag in turn has narrowed them. A tag that none has is skipped. */
export const bestForm = (forms: readonly Form[], wanted: readonly string[]): Form | undefined =>
  wanted.reduce((left, tag) => {
    const having = left.filter(form => form.tags.includes(tag));
    return having.length > 0 ? having : left;
  }, forms)[0];

/** The links that a call can pass to or from the next word, nearest first. */
export function withinReach(links: readonly Link[]): { link: Link; near: boolean }[] {
  const reached = [];
  let near = true;
  for (const link of [...links].reverse()) {
    reached.push({ link, near });
    if (link.word?.stop) break;
    near &&= link.word?.through === true;
  }
  return reached;
}

const callsFrom = (links: readonly Link[], { far, speaker }: Grammar): string[] =>
  withinReach(links)
    .flatMap(({ link, near }) => link.form?.calls.filter(tag => near || far.includes(tag)) ?? [])
    .map(tag => (tag === SELF && speaker ? speaker : tag));

const spellings = new WeakMap<Lexicon['words'], Map<string, WordText>>();

function wordSpelled(spelling: string, { words }: Lexicon): WordText | undefined {
  let index = spellings.get(words);
  if (!index) {
    // Later entries win, so a label beats a form and Core beats the other categories.
    const texts = Object.values(words).reverse();
    index = new Map([
      ...texts.flatMap(text => text.forms.map(form => [form.toLowerCase(), text] as const)),
      ...texts.map(text => [text.label.toLowerCase(), text] as const),
    ]);
    spellings.set(words, index);
  }
  return index.get(spelling);
}

/** Where two forms are spelled alike, the words before tell which one this is. */
export function linkOf(token: Token, before: readonly Link[], lexicon: Lexicon): Link {
  const spelling = token.label.toLowerCase();
  const text = token.wordId === null ? wordSpelled(spelling, lexicon) : lexicon.words[token.wordId];
  const forms = text?.grammar?.forms.filter(form => form.text.toLowerCase() === spelling) ?? [];
  const form = lexicon.grammar && bestForm(forms, callsFrom(before, lexicon.grammar));
  const fixed = token.typed === true || ![token.label, text?.spoken].includes(token.spokenText);
  return form ? { word: text?.grammar, form, fixed } : { fixed };
}

/** The tags that a clause asks of its next word, the weightiest first. */
export function callsAfter(tokens: readonly Token[], lexicon: Lexicon): string[] {
  if (!lexicon.grammar) return [];
  const links: Link[] = [];
  for (const token of tokens) links.push(linkOf(token, links, lexicon));
  return callsFrom(links, lexicon.grammar);
}

/** The form of a word that answers the calls, or undefined for a word without grammar. */
export function calledForm(
  wordId: string,
  calls: readonly string[],
  lexicon: Lexicon
): string | undefined {
  const word = lexicon.words[wordId]?.grammar;
  const speaker = word?.self ? lexicon.grammar?.speaker : undefined;
  const shown = word?.forms.filter(form => !form.hidden) ?? [];
  const heard = calls.filter(tag => word?.answers?.includes(tag) ?? true);
  return bestForm(shown, speaker ? [...heard, speaker] : heard)?.text;
}
