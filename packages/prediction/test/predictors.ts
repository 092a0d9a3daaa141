import { english } from '@vireo/vocabulary';
import {
  createPredictor,
  type ChipRow,
  type LearnedChanges,
  type LearnedRow,
  type PredictOptions,
  type Predictor,
} from '../src';
import { loadPredictor, loadWithLexicon } from '../tools/pack-file';

export const withPack = () => loadPredictor('en');
export const withoutPack = (language = 'en') => createPredictor({ language, lexicon: english });

export const texts = (row: ChipRow) => row.flatMap(chip => chip?.text ?? []);

export const offered = (predictor: Predictor, text: string, options?: Partial<PredictOptions>) =>
  texts(predictor.predict(text, { count: 5, ...options }));

/** The table `learned`, kept as the app keeps it. */
export function learnedTable() {
  const rows = new Map<string, LearnedRow>();
  return {
    rows: () => [...rows.values()],
    apply({ upserts, deletes }: LearnedChanges) {
      upserts.forEach(row => rows.set(row.gram, row));
      deletes.forEach(row => rows.delete(row.gram));
    },
  };
}

export const inLanguage = loadWithLexicon;
