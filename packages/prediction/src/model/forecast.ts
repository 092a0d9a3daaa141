import { shareLeftBy, shareOf } from '../learning/habits';
import { contextsAfter, SENTENCE_START, type Followers } from '../learning/memory';
import { BOUNDARY, UNKNOWN } from '../pack/format';
import { networkScorer } from '../pack/network';
import { ngramProbability, ngramState, type NgramState } from '../pack/ngrams';
import type { Dictionary } from './dictionary';
import type { Knowledge } from './knowledge';

/** What is likely to follow some words. */
export interface Forecast {
  context: readonly string[];
  ngrams?: NgramState;
  /** What the user has said after these words, shortest context first. */
  habits: Followers[];
  /** The chance that the sentence goes on. */
  goesOn: number;
  /** The chance of a word, given that the sentence goes on. */
  probability(spelling: string): number;
}

/** The share of the user's own word counts, once they have said many words. */
const OWN_WORDS_SHARE = 0.015;
const OWN_WORDS_HALFWAY = 300;
/** Keeps a name that was said once within reach, however much else has been said. */
const NEW_WORD_PRIOR = 1e-4;
const SAID_WORD_PRIOR = 1e-5;
/** A board word that the pack lacks is about as likely as one that it holds. */
const UNPACKED = { factor: 100, most: 2e-5 };

function packForecast(
  dictionary: Dictionary,
  context: readonly string[]
): Pick<Forecast, 'ngrams' | 'goesOn' | 'probability'> {
  const { pack, idOf } = dictionary;
  const history = [BOUNDARY, ...context.map(idOf)];
  const ngrams = ngramState(pack, history);
  const score = networkScorer(pack.network, history);
  // The network scales the odds, so that a chance stays below one.
  const chanceOf = (id: number): number => {
    const chance = ngramProbability(pack, ngrams, id);
    const scaled = chance * Math.exp(score(id));
    return scaled / (1 - chance + scaled);
  };
  const goesOn = Math.max(0.02, 1 - chanceOf(BOUNDARY));
  return {
    ngrams,
    goesOn,
    probability(spelling) {
      const id = idOf(spelling);
      return id === UNKNOWN ? 0 : chanceOf(id) / goesOn;
    },
  };
}

export function forecastAfter(knowledge: Knowledge, context: readonly string[]): Forecast {
  const { dictionary, memory, tiles, board } = knowledge;
  const general = dictionary && packForecast(dictionary, context);
  const habits = contextsAfter([SENTENCE_START, ...context]).flatMap(
    words => memory.followers.get(words) ?? []
  );
  const unsaidShare = habits.reduce((share, habit) => share * shareLeftBy(habit), 1);
  const perSaying = OWN_WORDS_SHARE / (memory.wordsSaid() + OWN_WORDS_HALFWAY);

  function probability(spelling: string): number {
    const fromPack = general?.probability(spelling) ?? 0;
    const onBoard = board.get(spelling)?.prior ?? 0;
    const isUnpacked = general && fromPack === 0;
    const fromBoard = isUnpacked ? Math.min(UNPACKED.factor * onBoard, UNPACKED.most) : onBoard;
    const chance = fromPack + (tiles.get(spelling)?.prior ?? fromBoard);
    const said = memory.words.get(spelling);
    if (!said) return chance * unsaidShare;
    const prior = fromPack > 0 ? SAID_WORD_PRIOR : NEW_WORD_PRIOR;
    return habits.reduce(
      (shorter, habit) => shareOf(memory, habit, spelling) + shareLeftBy(habit) * shorter,
      chance + said.count * perSaying + prior
    );
  }

  return { context, ngrams: general?.ngrams, habits, goesOn: general?.goesOn ?? 1, probability };
}
