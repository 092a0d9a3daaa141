import { likelyIds } from '../pack/ngrams';
import { equalTo, startingWith, type Range, type SortedKeys } from '../pack/search';
import { best } from './best';
import { idsIn } from './dictionary';
import type { Forecast } from './forecast';
import type { Knowledge } from './knowledge';
import { byReading } from './readings';
import type { Word } from './word';
import type { SortedWords } from './word-list';

/** Somewhere to look words up by their typing key. */
export interface Source {
  keys: SortedKeys;
  /** A short list of the likeliest words of a range, which grows with `limit`. */
  likely(range: Range, limit: number): Word[];
}

/** Among this many words of the pack, those that the user has said are sought one by one. */
const MOST_SEARCHED = 250;

/** Each word listed is costly to score, and the user's lists mostly repeat the pack's. */
function ownShare(limit: number): number {
  return Math.ceil(limit / 2);
}

function listSource<Item extends Word>(
  list: SortedWords<Item>,
  weight: (item: Item) => number
): Source {
  return {
    keys: list.keys,
    likely: ({ from, to }, limit) => best(list.items.slice(from, to), ownShare(limit), weight),
  };
}

export function sourcesOf(knowledge: Knowledge, { ngrams }: Forecast): Source[] {
  const { rules, dictionary, board, tiles, memory } = knowledge;
  const often = listSource(memory.words, word => word.count);
  const lately = listSource(memory.words, word => word.lastUsed);
  const sources: Source[] = [
    ...[board, tiles].map(list =>
      listSource(rules.reading ? byReading(knowledge, list) : list, word => word.prior)
    ),
    {
      keys: often.keys,
      likely: (range, limit) => [...often.likely(range, limit), ...lately.likely(range, limit)],
    },
  ];
  if (!dictionary || !ngrams) return sources;
  const { pack, wordAt } = dictionary;

  /** Learned words are kept as they are written, so only the pack knows their readings. */
  function saidIn({ from, to }: Range, idAt: (position: number) => number): Word[] {
    if (!rules.reading || memory.wordsSaid() === 0 || to - from > MOST_SEARCHED) return [];
    return Array.from({ length: to - from }, (_, at) => wordAt(idAt(from + at))).filter(word =>
      memory.words.get(word.spelling)
    );
  }

  return [
    {
      keys: pack.keys,
      likely: (range, limit) =>
        likelyIds(pack, ngrams, limit, range)
          .map(wordAt)
          .concat(saidIn(range, id => id)),
    },
    {
      keys: pack.aliases.keys,
      likely: (range, limit) =>
        best(idsIn(pack.aliases, range), limit, id => 256 - (pack.wordCosts[id] ?? 0))
          .map(wordAt)
          .concat(saidIn(range, at => pack.aliases.words[at] ?? 0)),
    },
    ...sources,
  ];
}

/** Before any letter is typed, the long lists are not worth reading through. */
function nextWords({ dictionary, board }: Knowledge, { ngrams }: Forecast, limit: number): Word[] {
  if (dictionary && ngrams) return likelyIds(dictionary.pack, ngrams, limit).map(dictionary.wordAt);
  return best(board.items, limit, word => word.prior);
}

export function distinct(words: readonly Word[]): Word[] {
  const seen = new Set<string>();
  return words.filter(({ spelling }) => !seen.has(spelling) && seen.add(spelling));
}

/** The words worth scoring, of those whose key begins with `key`. Some may repeat. */
export function wordsStarting(
  knowledge: Knowledge,
  forecast: Forecast,
  key: string,
  limit: number
): Word[] {
  const { rules, dictionary } = knowledge;
  const packed = rules.reading && dictionary;
  const matches = (next: Pick<Word, 'key' | 'spelling'>): boolean | undefined =>
    next.key.startsWith(key) || packed?.wordAt(packed.idOf(next.spelling)).key.startsWith(key);
  const habitual = forecast.habits
    .flatMap(({ sequences }) =>
      best(sequences, ownShare(limit), next => (!key || matches(next) ? next.count : 0))
    )
    .flatMap(({ spelling }) => knowledge.memory.words.get(spelling) ?? []);
  const general = key
    ? sourcesOf(knowledge, forecast).flatMap(source =>
        source.likely(startingWith(source.keys, key), limit)
      )
    : nextWords(knowledge, forecast, limit);
  return general.concat(habitual);
}

/** The likeliest words that `key` types in full. */
export function wordsTypedBy(
  knowledge: Knowledge,
  forecast: Forecast,
  key: string,
  limit: number
): Word[] {
  if (!key) return [];
  return sourcesOf(knowledge, forecast).flatMap(source =>
    source.likely(equalTo(source.keys, key), limit)
  );
}
