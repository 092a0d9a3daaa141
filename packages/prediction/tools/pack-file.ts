import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { english, loadLexicon, type Lexicon } from '@vireo/vocabulary';
import { createPredictor, openPack, type Predictor, type Vocabulary } from '../src';

export function packPath(language: string): string {
  return fileURLToPath(new URL(`../packs/${language}.pack`, import.meta.url));
}

export async function vocabularyFor(language: string): Promise<Vocabulary> {
  return { language, lexicon: await loadLexicon(language) };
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
