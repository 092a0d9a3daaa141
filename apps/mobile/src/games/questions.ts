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

const shuffled = <Item>(items: readonly Item[], random: Random): Item[] =>
  items
    .map(item => ({ item, place: random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);

const areAlike = (a: Tile, b: Tile): boolean =>
  a.pictureId === b.pictureId ||
  sameTextKey(a.label) === sameTextKey(b.label) ||
  sameTextKey(a.spokenText) === sameTextKey(b.spokenText);

/** The first tiles of which no two look, read or sound the same. */
const firstDistinct = (tiles: readonly Tile[], count: number): Tile[] =>
  tiles.reduce<Tile[]>(
    (taken, tile) =>
      taken.length < count && !taken.some(other => areAlike(tile, other))
        ? [...taken, tile]
        : taken,
    []
  );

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
  return firstDistinct(shuffled(pool, random), QUESTIONS_A_ROUND)
    .map(answer => ({
      ask: game,
      answers: [answer],
      choices: shuffled(firstDistinct([answer, ...shuffled(pool, random)], choiceCount), random),
    }))
    .filter(({ choices }) => choices.length > 1);
}
