import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { rulesFor } from '../../src';
import { readCorpus } from '../corpus/read';
import { readerFor } from '../corpus/reader';
import { loadWithLexicon } from '../pack-file';
import { recipeFor } from '../recipes';
import { readingSavings } from './reading-typist';
import { keystrokeSavings, messagesIn } from './typist';

/** Types a language's `dev.txt` once for each number of chips, on the keys that it really takes. */
export async function savingsOnDev(
  corpora: string,
  language: string,
  counts: readonly number[]
): Promise<{ savings: number; unreached: string[] }[]> {
  const folder = join(corpora, language);
  const text = readFileSync(join(folder, 'dev.txt'), 'utf8');
  const predictor = await loadWithLexicon(language);
  const rules = rulesFor(language);
  const reader = rules.reading && (await readerFor(readCorpus(folder), recipeFor(language)));
  return counts.map(count =>
    reader
      ? readingSavings(predictor, text, { rules, reader, count })
      : { savings: keystrokeSavings(predictor, messagesIn(text), { count }), unreached: [] }
  );
}
