import type { LanguageRules } from '../languages';
import { spellingOf } from './fold';

export interface Token {
  text: string;
  spelling: string;
  start: number;
}

/** Cuts a run of letters into words, in a language written without spaces. */
export type Segmenter = (run: string) => string[];

const RUN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:(?:['‘’]\p{L}|[.,:]\p{N})[\p{L}\p{M}\p{N}]*)*/gu;
const SENTENCE_END = /[.!?…\n\r。！？؟।]/;

export function hasDigit(text: string): boolean {
  return /\p{N}/u.test(text);
}

/** The runs of letters and digits in a text. */
export function runsOf(text: string): string[] {
  return text.match(RUN) ?? [];
}

export function endOf(token: Token): number {
  return token.start + token.text.length;
}

/** The words of each sentence. The last sentence is the unfinished one, and may be empty. */
export function splitSentences(text: string, rules: LanguageRules, segment?: Segmenter): Token[][] {
  let sentence: Token[] = [];
  const sentences = [sentence];
  const passGap = (until: number): void => {
    const last = sentence[sentence.length - 1];
    if (!last) return;
    const gap = text.slice(endOf(last), until);
    if (gap === ' ' || !SENTENCE_END.test(gap)) return;
    if (/^\. *$/.test(gap) && rules.abbreviations.includes(last.spelling)) return;
    sentence = [];
    sentences.push(sentence);
  };
  for (const run of text.matchAll(RUN)) {
    let start = run.index;
    passGap(start);
    for (const word of segment ? segment(run[0]) : [run[0]]) {
      sentence.push({ text: word, spelling: spellingOf(word, rules), start });
      start += word.length;
    }
  }
  passGap(text.length);
  return sentences;
}
