import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { english, hasLexicon, loadLexicon, type Lexicon } from '@vireo/vocabulary';
import { createPredictor, openPack, type Predictor, type Vocabulary } from '../src';
import { recipeFor } from './recipes';

export function packPath(language: string): string {
  return fileURLToPath(new URL(`../packs/${language}.pack`, import.meta.url));
}

export async function vocabularyFor(language: string): Promise<Vocabulary> {
  recipeFor(language);
  const lexicon = hasLexicon(language)
    ? await loadLexicon(language)
    : { categories: {}, words: {} };
  return { language, lexicon };
}

/** A predictor as the app has it once its pack has loaded. */
export function loadPredictor(language: string, lexicon: Lexicon = english): Predictor {
  const predictor = createPredictor({ language, lexicon });
  predictor.setPack(openPack(readFileSync(packPath(language))));
  return predictor;
}

export async function loadWithLexicon(language: string): Promise<Predictor> {
  return loadPredictor(language, (await vocabularyFor(language)).lexicon);
}
