import { fewestWords } from '../../src/text/segment';
import type { Reader, Recipe } from '../recipes';
import type { Corpus } from './read';

const CANTONESE_PRONOUN = /([我你佢]哋)/;

/** Cuts as `Intl.Segmenter` does, and further where that leaves a word without a reading. */
function chineseReader(readings: Corpus['readings'], recipe: Recipe): Reader {
  // A stock name is kept whole, or its characters would be counted as words.
  const stockNames = Object.values(recipe.stockNames ?? {});
  const readable = fewestWords(
    text => readings.has(text) || stockNames.some(names => names.test(text))
  );
  const words = new Intl.Segmenter('zh', { granularity: 'word' });
  return {
    readings,
    segment: run =>
      run
        .split(CANTONESE_PRONOUN)
        .flatMap((part, at) =>
          at % 2 ? part : [...words.segment(part)].flatMap(({ segment }) => readable(segment))
        ),
  };
}

export async function readerFor({ readings }: Corpus, recipe: Recipe): Promise<Reader> {
  return recipe.loadReader?.(readings) ?? chineseReader(readings, recipe);
}

/** The reader's readings, and for any of `words` that has none, that of its parts. */
export function withReadingsFor(
  words: readonly string[],
  { readings, segment }: Reader
): Corpus['readings'] {
  const joined = words.map(word => {
    const sounds = segment(word).map(part => readings.get(part)?.[0] ?? part);
    return [word, [sounds.join(' ')]] as const;
  });
  return new Map<string, readonly string[]>([...joined, ...readings]);
}
