import { best } from '../model/best';
import { distinct, sourcesOf, wordsStarting, wordsTypedBy } from '../model/candidates';
import { forecastAfter, type Forecast } from '../model/forecast';
import type { Knowledge } from '../model/knowledge';
import type { Word } from '../model/word';
import { narrow, startingWith } from '../pack/search';
import { keyOf, spellingOf } from '../text/fold';
import type { Offer } from './offer';
import { readingFit } from './reading-fit';

/** A stretch of the reading that types a word or, at the very end, begins one. */
interface Piece {
  to: number;
  typed: string;
  key: string;
}

interface Path {
  words: Word[];
  chance: number;
}

const PATHS_KEPT = 3;
const PATHS_OFFERED = 2;
/** Characters that the user has said together, as in a name, are converted so again. */
const SAID_TOGETHER = 0.3;
const WORDS_PER_PIECE = 3;
/** The chance of a letter that belongs to no word, so that what precedes it is still converted. */
const STRAY_LETTER = 1e-6;
/** Someone who types several words at once has mostly finished the last. */
const UNFINISHED = 0.1;
/** A chip that leaves some of the reading takes a further key. */
const PART_BENEFIT = 0.4;

function piecesFrom(
  knowledge: Knowledge,
  forecast: Forecast,
  reading: string,
  from: number
): Piece[] {
  const { rules } = knowledge;
  const sources = sourcesOf(knowledge, forecast);
  const pieces: Piece[] = [];
  for (let to = from + 1; to <= reading.length; to++) {
    const isLast = to === reading.length;
    // A tone mark goes with the syllable before it.
    if (!isLast && keyOf(reading.charAt(to), rules) === '') continue;
    const typed = reading.slice(from, to);
    const key = keyOf(spellingOf(typed, rules), rules);
    const begun = sources
      .map(({ keys }) => ({ keys, range: startingWith(keys, key) }))
      .filter(({ range }) => range.from < range.to);
    if (begun.length === 0) break;
    const isWord = begun.some(
      ({ keys, range }) => narrow(keys, range, key.length, -1).to > range.from
    );
    if (isWord || isLast) pieces.push({ to, typed, key });
  }
  return pieces;
}

/**
 * Reads a reading as several words. Gives the likeliest ways to convert all of it, and up to
 * `limit` words for each way to convert only its start.
 */
export function conversions(
  knowledge: Knowledge,
  forecast: Forecast,
  reading: string,
  limit: number
): Offer[] {
  const end = reading.length;
  const said = knowledge.memory.sequences.entries;

  function wordsFor(piece: Piece, after: Forecast, most: number): { word: Word; chance: number }[] {
    const whole = distinct(wordsTypedBy(knowledge, after, piece.key, most));
    const begun = piece.to === end ? wordsStarting(knowledge, after, piece.key, most) : [];
    return distinct(whole.concat(begun)).map((word, at) => {
      const isWhole = at < whole.length;
      const chance = after.probability(word.spelling) * readingFit(knowledge, word, piece, isWhole);
      return { word, chance: isWhole ? chance : chance * UNFINISHED };
    });
  }

  const paths: Path[][] = [[{ words: [], chance: 1 }]];
  const steps: { to: number; word: Word; chance: number }[][] = [];
  const bestAt = (at: number): Path[] => best(paths[at] ?? [], PATHS_KEPT, path => path.chance);
  for (let from = 0; from < end; from++) {
    if (!paths[from]) continue;
    const pieces = piecesFrom(knowledge, forecast, reading, from);
    for (const path of bestAt(from)) {
      const spellings = path.words.map(word => word.spelling);
      const after = forecastAfter(knowledge, [...forecast.context, ...spellings]);
      // One word for the whole reading is a completion.
      for (const piece of pieces.filter(({ to }) => from > 0 || to < end)) {
        for (const { word, chance } of wordsFor(piece, after, from ? WORDS_PER_PIECE : limit)) {
          const isSaid = from > 0 && said.has(`${spellings.at(-1)} ${word.spelling}`);
          (steps[from] ??= []).push({ to: piece.to, word, chance });
          (paths[piece.to] ??= []).push({
            words: [...path.words, word],
            chance:
              path.chance *
              Math.max(chance * (from ? after.goesOn : 1), isSaid ? SAID_TOGETHER : 0),
          });
        }
      }
    }
  }

  const onward = new Float64Array(end + 1).fill(1);
  for (let from = end - 1; from > 0; from--) {
    onward[from] = (steps[from] ?? []).reduce(
      (most, { to, chance }) => Math.max(most, chance * (onward[to] ?? 0)),
      STRAY_LETTER * (onward[from + 1] ?? 0)
    );
  }
  const offer = (word: Word, probability: number): Offer => ({
    kind: 'conversion',
    word,
    probability,
    value: probability,
    firstWordValue: 0,
  });
  const complete = bestAt(end).slice(0, PATHS_OFFERED);
  const ceiling = complete[0]?.chance ?? 1;
  return [
    ...complete.flatMap(({ words: [word, ...later], chance }) =>
      word ? [{ ...offer(word, chance), later }] : []
    ),
    ...(steps[0] ?? []).map(({ to, word, chance }) => {
      // What follows was scored after other words, so it must not lift this above the whole.
      const estimate = 1 / (1 / (chance * (onward[to] ?? 0)) + 1 / ceiling);
      return { ...offer(word, estimate * PART_BENEFIT), rest: reading.slice(to) };
    }),
  ];
}
