import type { Tile } from '../catalog';
import type { Question } from './questions';

export interface Round {
  questions: readonly Question[];
  /** Of the question being asked. Past the last one, the round is over. */
  index: number;
  /** The answers to this question that have been chosen. */
  found: readonly Tile[];
  /** The other choices made since the last answer. */
  tried: readonly Tile[];
  hasMissed: boolean;
  /** Questions solved with no other choice made. */
  correct: number;
}

const TRIES_BEFORE_HINT = 2;
const UNANSWERED = { found: [], tried: [], hasMissed: false };

export const newRound = (questions: readonly Question[]): Round => ({
  ...UNANSWERED,
  questions,
  index: 0,
  correct: 0,
});

/** The tile to choose now. There is none once the question is solved. */
export const wantedIn = ({ questions, index, found }: Round): Tile | undefined =>
  questions[index]?.answers[found.length];

export const hintIn = (round: Round): Tile | undefined =>
  round.tried.length >= TRIES_BEFORE_HINT ? wantedIn(round) : undefined;

export function choose(round: Round, tile: Tile): Round {
  const { found, tried, hasMissed, correct } = round;
  const wanted = wantedIn(round);
  const isOffered = round.questions[round.index]?.choices.includes(tile);
  if (!wanted || !isOffered || found.includes(tile) || tried.includes(tile)) return round;
  if (tile !== wanted) return { ...round, tried: [...tried, tile], hasMissed: true };
  const next = { ...round, found: [...found, tile], tried: [] };
  return wantedIn(next) || hasMissed ? next : { ...next, correct: correct + 1 };
}

export const advance = (round: Round): Round =>
  wantedIn(round) ? round : { ...round, ...UNANSWERED, index: round.index + 1 };
