import type { Lexicon } from '@vireo/vocabulary';
import type { LanguageRules } from '../../src/languages';
import { boardLabels } from '../../src/model/knowledge';
import { rewrite } from '../../src/text/fold';
import { splitSentences, type Segmenter } from '../../src/text/sentences';
import type { Recipe } from '../recipes';
import type { Corpus } from './read';

export const BOARD_SOURCE = 'board';

/** Sentences laid end to end, with the token 0 before and after each. */
export interface Text {
  tokens: Uint32Array;
  /** Where each sentence's first word is, and where one more would be. */
  starts: Uint32Array;
  /** Each source's sentences, by number. */
  sources: Map<string, number[]>;
}

/** Here a token numbers a form: a word exactly as written. Form 1 stands for the stock names. */
export function tokenise(
  corpus: Corpus,
  lexicon: Lexicon,
  recipe: Recipe,
  rules: LanguageRules,
  segment?: Segmenter
): { text: Text; forms: string[] } {
  const numbers = new Map([
    ['', 0],
    [' ', 1],
  ]);
  const tokens = [0];
  const starts: number[] = [];
  const sources = new Map<string, number[]>();
  const board = { name: BOARD_SOURCE, lines: () => boardLabels(lexicon) };
  const supplements = recipe.supplement ? [recipe.supplement] : [];

  for (const source of [...corpus.sources, ...supplements, board]) {
    const stockNames = recipe.stockNames?.[source.name];
    const sentences: number[] = [];
    sources.set(source.name, sentences);
    for (const line of source.lines()) {
      const clean = rewrite(line.normalize('NFC').replace(/[‘’ʼ]/g, "'"), recipe.lineFolds ?? []);
      for (const sentence of splitSentences(clean, rules, segment)) {
        // A tile's lone word is no evidence that people say it as a sentence.
        if (sentence.length < (source === board ? 2 : 1)) continue;
        sentences.push(starts.length);
        starts.push(tokens.length);
        for (const { text } of sentence) {
          const form = stockNames?.test(text) ? ' ' : text;
          const number = numbers.get(form) ?? numbers.size;
          if (number === numbers.size) numbers.set(form, number);
          tokens.push(number);
        }
        tokens.push(0);
      }
    }
  }
  starts.push(tokens.length);
  return {
    text: { tokens: new Uint32Array(tokens), starts: new Uint32Array(starts), sources },
    forms: [...numbers.keys()],
  };
}

/** Visits each word of some sentences, and the boundary that ends each. */
export function eachPosition(
  { starts }: Text,
  sentences: readonly number[],
  visit: (position: number) => void
): void {
  for (const sentence of sentences) {
    for (let at = starts[sentence] ?? 0, end = starts[sentence + 1] ?? 0; at < end; at++) visit(at);
  }
}
