import type { Tile } from '../catalog';
import { sameTextKey } from '../i18n';
import type { GameName } from '../usage';
import { preferEveryday } from './gameWords';
import { sequences, type Sequence } from './sequences';

export interface Question {
  ask: 'match' | 'find' | Sequence['ask'];
  choices: Tile[];
  /** The choices to make, in order. */
  answers: Tile[];
}

/** Gives a number from 0 up to 1, as `Math.random` does. */
type Random = () => number;

const QUESTIONS_A_ROUND = 5;
const STEPS = { fewest: 3, most: 4 };

/** In a random order, drawn only as far as they are read. */
function* drawn<Item>(items: readonly Item[], random: Random): Generator<Item> {
  const left = [...items];
  while (left.length > 0) yield* left.splice(Math.floor(random() * left.length), 1);
}

const shuffled = <Item>(items: readonly Item[], random: Random): Item[] => [
  ...drawn(items, random),
];

const areAlike = (a: Tile, b: Tile): boolean =>
  a.pictureId === b.pictureId ||
  sameTextKey(a.label) === sameTextKey(b.label) ||
  sameTextKey(a.spokenText) === sameTextKey(b.spokenText);

/** Adds the first tiles that look, read and sound like no other, up to `count` in all. */
function firstDistinct(tiles: Iterable<Tile>, count: number, ...taken: Tile[]): Tile[] {
  for (const tile of tiles) {
    if (taken.length === count) break;
    if (!taken.some(other => areAlike(tile, other))) taken.push(tile);
  }
  return taken;
}

/** The longest unbroken stretches of a sequence that the user has the words for. */
function stretchesOf(sequence: Sequence, tiles: readonly Tile[]): Tile[][] {
  const steps = sequence.words
    .split(' ')
    // A relabelled tile may no longer mean its word.
    .map(id => tiles.find(tile => tile.wordId === id && tile.row.label === null));
  const ofLength = (length: number): Tile[][] =>
    steps
      .map((_, start) => steps.slice(start, start + length).filter(step => step !== undefined))
      .filter(stretch => firstDistinct(stretch, length).length === length);
  const longest = ofLength(STEPS.most);
  return longest.length > 0 || 'whole' in sequence ? longest : ofLength(STEPS.fewest);
}

const sequenceQuestions = (tiles: readonly Tile[], random: Random): Question[] =>
  shuffled(sequences, random).flatMap(sequence => {
    const [answers] = shuffled(stretchesOf(sequence, tiles), random);
    if (!answers) return [];
    const choices = shuffled(answers, random);
    if (choices.every((tile, index) => tile === answers[index]))
      choices.push(...choices.splice(0, 1));
    return [{ ask: sequence.ask, answers, choices }];
  });

/** A round's questions for a grid of `cells` tiles, or none if there are too few words. */
export function questionsFor(
  game: GameName,
  tiles: readonly Tile[],
  cells: number,
  random: Random
): Question[] {
  if (game === 'sequence') return sequenceQuestions(tiles, random).slice(0, QUESTIONS_A_ROUND);
  const pool = preferEveryday(tiles);
  // The smallest grid has four tiles.
  const choiceCount = cells >= 12 ? 6 : 4;
  return firstDistinct(drawn(pool, random), QUESTIONS_A_ROUND)
    .map(answer => ({
      ask: game,
      answers: [answer],
      choices: shuffled(firstDistinct(drawn(pool, random), choiceCount, answer), random),
    }))
    .filter(({ choices }) => choices.length > 1);
}
