import type { Lexicon } from '@vireo/vocabulary';
import type { Vocabulary } from '../src';
import { rulesFor, type LanguageRules } from '../src/languages';
import { boardLabels } from '../src/model/knowledge';
import { FIRST_WORD } from '../src/pack/format';
import { runsOf } from '../src/text/sentences';
import type { Corpus } from './corpus/read';
import { readerFor, withReadingsFor } from './corpus/reader';
import { tokenise, type Text } from './corpus/tokenise';
import { chooseWords, withWordIds, type PackWord } from './corpus/words';
import { encodePack } from './encode';
import { networkSections } from './network';
import { trainNgrams } from './ngrams';
import { prune } from './ngrams/prune';
import { buildTrie } from './ngrams/trie';
import type { Recipe } from './recipes';
import { ngramSections, unitsOf, wordSections } from './sections';

/** Users say "wheelchair" and "suction" far more often than any corpus does. */
const REQUIRED_WORD_PROBABILITY = 2e-5;
const PADDING_BYTES = 128;
const SPARE_ROOM_USED = 0.95;

async function prepareText(
  corpus: Corpus,
  lexicon: Lexicon,
  recipe: Recipe,
  rules: LanguageRules
): Promise<{ text: Text; words: PackWord[] }> {
  const reader = rules.reading && (await readerFor(corpus, recipe));
  const { text, forms } = tokenise(corpus, lexicon, recipe, rules, reader?.segment);
  const labels = recipe.packsForms
    ? boardLabels(lexicon)
    : Object.values(lexicon.words).map(({ label }) => label);
  const readings = reader ? withReadingsFor(recipe.extraWords ?? [], reader) : corpus.readings;
  const required = [...labels, ...(recipe.extraWords ?? [])]
    .flatMap(runsOf)
    .flatMap(run => (reader && !readings.has(run) ? reader.segment(run) : run));
  const words = chooseWords({ text, forms, required, readings }, recipe, rules);
  return { text: withWordIds(text, forms, words, rules), words };
}

/** The same words, corpus and recipe always give the same bytes. */
export async function buildPack(
  { language, lexicon }: Vocabulary,
  corpus: Corpus,
  recipe: Recipe,
  rules: LanguageRules = rulesFor(language)
): Promise<Uint8Array> {
  const { text, words } = await prepareText(corpus, lexicon, recipe, rules);
  const trie = { ...buildTrie(text, FIRST_WORD + words.length), repeats: recipe.repeats };
  const { model, ranked } = trainNgrams(trie, recipe);
  const wordProbabilities = model[0]?.probabilities ?? new Float32Array();
  words.forEach(({ required }, index) => {
    const id = FIRST_WORD + index;
    if (required)
      wordProbabilities[id] = Math.max(wordProbabilities[id] ?? 0, REQUIRED_WORD_PROBABILITY);
  });

  const fixed = {
    language: unitsOf(language),
    ...wordSections(words, wordProbabilities, rules),
    ...(recipe.network && networkSections(trie, ranked, recipe.network)),
  };
  const room = recipe.maxBytes - encodePack(fixed).length - PADDING_BYTES;
  if (room < 0)
    throw new Error(`The words of "${language}" alone exceed ${recipe.maxBytes} bytes.`);
  const within = (bytes: number): Uint8Array =>
    encodePack({ ...fixed, ...ngramSections(prune(model, bytes)) });
  // Pruning reckons with the widest numbers, so a first try leaves room to spare.
  const cautious = within(room);
  const fuller = within(room + SPARE_ROOM_USED * (recipe.maxBytes - cautious.length));
  return fuller.length <= recipe.maxBytes ? fuller : cautious;
}
