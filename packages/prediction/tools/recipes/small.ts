import type { WordTest } from '../../src/languages';
import type { Recipe } from './types';

const STOCKED_SOURCES = ['tatoeba', 'tatoeba-opencc', 'talpco', 'storybooks'];

/** The recipe of any language but English, given the names that its sources overuse. */
export function smallPack(stockNames: WordTest, differences: Partial<Recipe> = {}): Recipe {
  return {
    maxBytes: 1_500_000,
    maxWords: 30_000,
    minCount: 1,
    targetSource: 'tatoeba',
    stockNames: Object.fromEntries(STOCKED_SOURCES.map(source => [source, stockNames])),
    ...differences,
  };
}
