import type { LanguageRules } from '../../src/languages';
import { isListed, wordOf, type Word } from '../../src/model/word';
import { BOUNDARY, FIRST_WORD, UNKNOWN } from '../../src/pack/format';
import { byKey } from '../../src/pack/search';
import { LONGEST_WORD } from '../../src/text/caret';
import { keyOf, spellingOf } from '../../src/text/fold';
import { hasDigit } from '../../src/text/sentences';
import { add } from '../numbers';
import type { Recipe } from '../recipes';
import type { Corpus } from './read';
import { eachPosition, type Text } from './tokenise';
import { unseenWords } from './unseen';

export interface PackWord extends Word {
  aliases: string[];
  /** As the corpus gives them, with their tones. */
  readings: readonly string[];
  /** On the board, or one of the recipe's extra words. */
  required: boolean;
}

interface Tally extends Word {
  count: number;
  edited: number;
  inTarget: number;
  inSupplement: boolean;
  /** The evidence for writing it as `text`. */
  support: number;
}

const LEAST_EDITED_SHARE = 0.03;
/** A name that edited text lacks is still no typo if it is this frequent. */
const FREQUENT_NAME = 30;
/** Titles capitalise ordinary words, so a capital needs a clear majority. */
const LOWER_CASE_ADVANTAGE = 4;
const EDITED_ADVANTAGE = 10;

function tally(
  text: Text,
  forms: readonly string[],
  recipe: Recipe,
  rules: LanguageRules
): Tally[] {
  const counts = new Float64Array(forms.length);
  const edited = new Float64Array(forms.length);
  const inTarget = new Float64Array(forms.length);
  const inSupplement = new Set<number>();
  const midSentence = new Float64Array(forms.length);
  for (const [source, sentences] of text.sources) {
    const isEdited = recipe.editedSources?.includes(source) ?? true;
    eachPosition(text, sentences, at => {
      const form = text.tokens[at] ?? 0;
      add(counts, form, 1);
      if (isEdited) add(edited, form, 1);
      if (source === recipe.targetSource) add(inTarget, form, 1);
      if (source === recipe.supplement?.name) inSupplement.add(form);
      if (text.tokens[at - 1] !== BOUNDARY) add(midSentence, form, isEdited ? EDITED_ADVANTAGE : 1);
    });
  }
  const tallies = new Map<string, Tally>();
  forms.forEach((form, number) => {
    if (number < FIRST_WORD) return;
    const word = wordOf(form, rules);
    const total = tallies.get(word.spelling) ?? {
      ...word,
      text: word.spelling,
      count: 0,
      edited: 0,
      inTarget: 0,
      inSupplement: false,
      support: 0,
    };
    tallies.set(word.spelling, total);
    total.count += counts[number] ?? 0;
    total.edited += edited[number] ?? 0;
    total.inTarget += inTarget[number] ?? 0;
    total.inSupplement ||= inSupplement.has(number);
    const support =
      (midSentence[number] ?? 0) *
      (form === word.spelling && !recipe.capitalisesNouns ? LOWER_CASE_ADVANTAGE : 1);
    if (support > total.support) Object.assign(total, { text: form, support });
  });
  return [...tallies.values()];
}

function isTypo({ text, spelling, count, edited }: Tally): boolean {
  const isName = text !== spelling && count >= FREQUENT_NAME && text.length > 3;
  return edited < count * LEAST_EDITED_SHARE && !isName;
}

function byClaimToRoom(a: Tally, b: Tally): number {
  return (
    Number(b.inSupplement) - Number(a.inSupplement) ||
    b.count - a.count ||
    // Small texts have more words that occur once than there is room for.
    (a.count === 1 ? b.inTarget - a.inTarget : 0)
  );
}

interface WordSources {
  text: Text;
  forms: readonly string[];
  required: readonly string[];
  readings: Corpus['readings'];
}

/** The pack's words in the order of their ids, from FIRST_WORD on. */
export function chooseWords(
  { text, forms, required, readings }: WordSources,
  recipe: Recipe,
  rules: LanguageRules
): PackWord[] {
  const frequent = tally(text, forms, recipe, rules)
    .filter(word => word.inSupplement || (word.count >= recipe.minCount && !isTypo(word)))
    .filter(word => !hasDigit(word.text) && !recipe.omitted?.test(word.spelling))
    .filter(word => !rules.reading || readings.has(word.text))
    .sort(byClaimToRoom)
    .slice(0, recipe.maxWords);
  const needed = new Map(
    required.map(form => wordOf(form, rules)).map(word => [word.spelling, word])
  );
  const chosen = new Map<string, Word>(needed);
  for (const word of frequent) {
    // The board's "turkey" and "march" stay ordinary words, however the text mostly uses them.
    const given = needed.get(word.spelling)?.text ?? '';
    if (given !== word.spelling && !recipe.extraWords?.includes(given))
      chosen.set(word.spelling, word);
  }
  for (const form of unseenWords(readings, frequent, recipe.maxWords - frequent.length)) {
    const word = wordOf(form, rules);
    if (!chosen.has(word.spelling)) chosen.set(word.spelling, word);
  }
  return [...chosen.values()]
    .filter(
      word =>
        !isListed(word, rules.slurs) && !hasDigit(word.text) && word.text.length <= LONGEST_WORD
    )
    .map(word => {
      const readingKeys = (readings.get(word.text) ?? []).map(reading =>
        keyOf(spellingOf(reading, rules), rules)
      );
      const [key = word.key, ...aliases] = new Set(readingKeys);
      return {
        text: word.text,
        spelling: word.spelling,
        key,
        aliases,
        readings: readings.get(word.text) ?? [],
        required: needed.has(word.spelling),
      };
    })
    .sort(byKey);
}

/** Turns forms into word ids. One that only lacks an accent or apostrophe counts as that word. */
export function withWordIds(
  text: Text,
  forms: readonly string[],
  words: readonly PackWord[],
  rules: LanguageRules
): Text {
  const bySpelling = new Map(words.map((word, index) => [word.spelling, FIRST_WORD + index]));
  const byTypingKey = new Map(words.map((word, index) => [word.key, FIRST_WORD + index]));
  const ids = forms.map((form, number) => {
    if (number < FIRST_WORD) return number;
    const spelling = spellingOf(form, rules);
    return (
      bySpelling.get(spelling) ?? (rules.reading ? undefined : byTypingKey.get(spelling)) ?? UNKNOWN
    );
  });
  return { ...text, tokens: text.tokens.map(form => ids[form] ?? UNKNOWN) };
}
