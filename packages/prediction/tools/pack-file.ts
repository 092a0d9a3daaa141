import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createPredictor, openPack, type Predictor } from '../src';
import { recipeFor } from './recipes';

export function packPath(language: string): string {
  return fileURLToPath(new URL(`../packs/${language}.pack`, import.meta.url));
}

/** A predictor as the app has it once its pack has loaded. */
export function loadPredictor(language: string): Predictor {
  const predictor = createPredictor({ language, lexicon: recipeFor(language).lexicon });
  predictor.setPack(openPack(readFileSync(packPath(language))));
  return predictor;
}
