import type { LanguageRules } from '../languages';
import { isCapitalised, isShouted, keyOf, spellingOf, upperCase } from './fold';
import { endOf, splitSentences, type Segmenter, type Token } from './sentences';

/** What lies just before the caret. */
export interface Caret {
  /** The word or reading typed so far, which may be empty, with its spelling and typing key. */
  typed: string;
  spelling: string;
  key: string;
  /** The spellings of the sentence's finished words. */
  context: string[];
  /** The sentence so far, as typed. Empty if it began before the part that is read. */
  sentence: string;
}

/** Only this much is read, so that a long message costs no more than a short one. */
const WINDOW = 120;
/** Cutting unspaced text into words is slow, and only the last few of them count. */
const UNSPACED_WINDOW = 20;
export const LONGEST_WORD = 40;

function unfinishedWord(text: string, last: Token | undefined): string {
  return last && /^['‘’]?$/.test(text.slice(endOf(last))) ? text.slice(last.start) : '';
}

/** "p.m." and "e.g." end no sentence. The text keeps its length, so that its words stay in place. */
function withoutDots(text: string): string {
  return text.replace(/(?:^| )(?:\p{L}\.){2,}(?= )/gu, dotted =>
    dotted.replace(/\./g, '').padEnd(dotted.length)
  );
}

export function readCaret(
  before: string,
  rules: LanguageRules,
  segment?: Segmenter,
  composing?: number
): Caret {
  const recent = before.slice(-WINDOW);
  const readingLength = rules.reading
    ? (composing ?? rules.reading.exec(recent)?.[0].length ?? 0)
    : 0;
  const text = rules.reading ? recent.slice(-readingLength - UNSPACED_WINDOW) : recent;
  const settled = text.slice(0, Math.max(0, text.length - readingLength));
  const sentences = splitSentences(withoutDots(settled), rules, segment);
  const tokens = sentences.pop() ?? [];
  const typed = rules.reading
    ? text.slice(settled.length)
    : unfinishedWord(text, tokens[tokens.length - 1]);
  const typedStart = text.length - typed.length;
  const spelling = spellingOf(typed, rules);
  const start = tokens[0]?.start ?? typedStart;
  const isCut = text.length < before.length && sentences.length === 0;
  return {
    typed,
    spelling,
    key: keyOf(spelling, rules),
    context: tokens.filter(token => token.start < typedStart).map(token => token.spelling),
    sentence: isCut ? '' : text.slice(start),
  };
}

/** Gives a suggestion the case of the text that it replaces. */
export function matchCase(
  text: string,
  replaced: string,
  opensSentence: boolean,
  rules: LanguageRules
): string {
  if (rules.reading) return text;
  if (isShouted(replaced) && replaced.toLowerCase() !== rules.digraph)
    return upperCase(text, rules);
  // A word such as "iPad" is written one way wherever it stands.
  if (isCapitalised(text.slice(1)) || !(opensSentence || isCapitalised(replaced))) return text;
  const first = rules.digraph && text.startsWith(rules.digraph) ? rules.digraph : text.charAt(0);
  return upperCase(first, rules) + text.slice(first.length);
}
