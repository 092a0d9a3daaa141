import { rulesFor, type LanguageRules } from '../src/languages';
import { boardLabels } from '../src/model/knowledge';
import { FIRST_WORD } from '../src/pack/format';
import { longestMatch, runsOf, type Segmenter } from '../src/text/sentences';
import type { Corpus } from './corpus/read';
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

async function segmenterFor(
  corpus: Corpus,
  recipe: Recipe,
  rules: LanguageRules
): Promise<Segmenter | undefined> {
  if (!rules.reading) return undefined;
  return recipe.loadSegmenter?.() ?? longestMatch(text => corpus.readings.has(text));
}

async function prepareText(
  corpus: Corpus,
  recipe: Recipe,
  rules: LanguageRules
): Promise<{ text: Text; words: PackWord[] }> {
  const segment = await segmenterFor(corpus, recipe, rules);
  const { text, forms } = tokenise(corpus, recipe, rules, segment);
  const required = [...boardLabels(recipe.lexicon), ...(recipe.extraWords ?? [])]
    .flatMap(runsOf)
    .flatMap(run => segment?.(run) ?? run);
  const words = chooseWords({ text, forms, required, readings: corpus.readings }, recipe, rules);
  return { text: withWordIds(text, forms, words, rules), words };
}

/** The same corpus and recipe always give the same bytes. */
export async function buildPack(
  language: string,
  corpus: Corpus,
  recipe: Recipe,
  rules: LanguageRules = rulesFor(language)
): Promise<Uint8Array> {
  const { text, words } = await prepareText(corpus, recipe, rules);
  const trie = buildTrie(text, FIRST_WORD + words.length);
  const { model, ranked } = trainNgrams(trie, recipe.targetSource);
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
  return encodePack({ ...fixed, ...ngramSections(prune(model, room)) });
}
