import { indexLabels, labelSuggestions, type LabelIndex } from './chips/labels';
import { phraseSuggestions } from './chips/phrases';
import { arrange, type Suggestion } from './chips/row';
import { survivors } from './chips/survivors';
import { allSuggestions, wordSuggestions } from './chips/words';
import { rulesFor, type LanguageRules } from './languages';
import { forgetWords } from './learning/forget';
import { learnMessage } from './learning/learn';
import { createMemory } from './learning/memory';
import type { Said } from './learning/table';
import { createDictionary } from './model/dictionary';
import { boardWords, ownTileWords, segmenterOf, type Knowledge } from './model/knowledge';
import { phraseOf } from './model/phrase';
import { createSensitiveTest, sensitiveTexts } from './privacy/sensitive';
import { LONGEST_WORD, readCaret } from './text/caret';
import { spellingOf } from './text/fold';
import type { Chip, LearnedChanges, PredictOptions, Predictor, Vocabulary } from './types';

/** Phrases take one position of three or four, and two of five. */
const PHRASE_SHARE = 0.4;

function placedIn(text: string, suggestions: readonly Suggestion[]): Chip[] {
  return suggestions.map(chip => ({ ...chip, start: text.length - chip.replace }));
}

/** Makes a predictor that works at once from the board's words. All else can be given later. */
export function createPredictor(
  vocabulary: Vocabulary,
  rules: LanguageRules = rulesFor(vocabulary.language)
): Predictor {
  const { language, lexicon } = vocabulary;
  const knowledge: Knowledge = {
    rules,
    board: boardWords(lexicon, rules),
    tiles: ownTileWords([], rules),
    savedPhrases: [],
    tilePhrases: [],
    memory: createMemory(rules),
    sensitiveWords: new Set(sensitiveTexts(lexicon).map(({ label }) => spellingOf(label, rules))),
    isSensitive: createSensitiveTest(vocabulary, rules),
  };
  const labelIndexes = new WeakMap<ReadonlySet<string>, LabelIndex>();

  function suggest(text: string, options: PredictOptions): Suggestion[] {
    const { count, allowed, previous = [], multiWord = true } = options;
    const caret = readCaret(text, rules, segmenterOf(knowledge), options.composing);
    if (caret.typed.length > LONGEST_WORD) return [];
    if (allowed) {
      const index = labelIndexes.get(allowed) ?? indexLabels(knowledge, allowed);
      labelIndexes.set(allowed, index);
      return labelSuggestions(knowledge, caret, index, count);
    }
    return [
      ...survivors(knowledge, previous, caret, text.length),
      ...(multiWord ? phraseSuggestions(knowledge, caret, Math.floor(count * PHRASE_SHARE)) : []),
      ...wordSuggestions(knowledge, caret, options),
    ];
  }

  function changes(touched: readonly Said[]): LearnedChanges {
    const { dropped } = knowledge.memory;
    const latest = new Map(
      touched.map(({ gram, count, lastUsed }) => [gram, { language, gram, count, lastUsed }])
    );
    const upserts = [...latest.values()].filter(({ gram }) => !dropped.has(gram));
    const deletes = [...dropped].map(gram => ({ language, gram }));
    dropped.clear();
    return { upserts, deletes };
  }

  return {
    predict: (text, options) =>
      arrange(placedIn(text, suggest(text, options)), options.previous ?? [], options.count),
    candidates(text, options) {
      const caret = readCaret(text, rules, segmenterOf(knowledge), options?.composing);
      if (caret.typed.length > LONGEST_WORD) return [];
      const seen = new Set<string>();
      return placedIn(text, allSuggestions(knowledge, caret)).filter(
        chip => !seen.has(chip.text) && seen.add(chip.text)
      );
    },
    setPack(pack) {
      if (pack.language !== language)
        throw new Error(`This pack is for "${pack.language}", not "${language}".`);
      knowledge.dictionary = createDictionary(pack, rules);
    },
    setTiles(labels) {
      knowledge.tiles = ownTileWords(labels, rules);
      knowledge.tilePhrases = labels
        .filter(label => /\S[\s-]+\S/.test(label))
        .map(label => phraseOf(label.trim(), rules));
    },
    setPhrases(phrases) {
      knowledge.savedPhrases = phrases.map(phrase => phraseOf(phrase.trim(), rules));
    },
    loadLearned(rows) {
      for (const row of rows) {
        const isSound =
          row.gram !== '' && row.count >= 1 && Number.isFinite(row.count + row.lastUsed);
        if (row.language === language && isSound)
          knowledge.memory.add(row.gram, row.count, row.lastUsed);
      }
    },
    learn: (message, now, earlier) => changes(learnMessage(knowledge, message, now, earlier)),
    forget(text) {
      forgetWords(knowledge, text);
      return changes([]);
    },
    forgetAll() {
      const { words, sequences, sentences, dropped } = knowledge.memory;
      for (const { gram } of [
        ...words.items,
        ...sequences.entries.values(),
        ...sentences.entries.values(),
      ])
        dropped.add(gram);
      const everything = changes([]);
      knowledge.memory = createMemory(rules);
      return everything;
    },
    learnedWords: () =>
      knowledge.memory.words.items
        .map(({ text, count, lastUsed }) => ({ word: text, count, lastUsed }))
        .sort((a, b) => b.lastUsed - a.lastUsed),
  };
}
