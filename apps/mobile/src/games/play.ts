import { createStore, type StoreApi } from 'zustand';
import { catalogOf, type Tile } from '../catalog';
import { defineService } from '../host';
import { localeOf } from '../settings';
import { speechOf } from '../speech';
import { recordScore, type GameName } from '../usage';
import { gameWords } from './gameWords';
import { questionsFor } from './questions';
import { advance, choose, newRound, wantedIn, type Round } from './round';

export interface Session {
  game: GameName;
  startedAt: number;
  round: Round;
}

interface Play {
  state: StoreApi<{ session: Session | null }>;
  start(game: GameName): Promise<void>;
  /** Says the word to find, or what to put in order. */
  sayQuestion(): void;
  choose(tile: Tile): void;
  next(): void;
  leave(): void;
}

/** The game in progress. It waits while its player goes to the Board to say something. */
export const playOf = defineService<Play>(host => {
  const catalog = catalogOf(host);
  const speech = speechOf(host);
  const state = createStore<{ session: Session | null }>(() => ({ session: null }));
  const leave = (): void => state.setState({ session: null });

  const { t } = localeOf(host).translator;

  // As words, because anything else that cannot be heard would cover the game.
  function say(...texts: string[]): void {
    speech.stop();
    for (const text of texts) speech.say(text, 'word');
  }

  /** A player who cannot read hears what to do as a round begins, and hears that it is over. */
  function sayQuestion(): void {
    const round = state.getState().session?.round;
    if (!round || round.questions.length === 0) return;
    const question = round.questions[round.index];
    if (!question) return say(t('games.finished'));
    const task = t(`games.asks.${question.ask}`);
    const [answer, ...later] = question.answers;
    if (!answer || later.length > 0) say(task);
    else if (round.index === 0) say(task, answer.spokenText);
    else say(answer.spokenText);
  }

  function pose(session: Session): void {
    state.setState({ session });
    sayQuestion();
  }

  // A round must not outlive the words, the language or the grid that it was made for.
  catalog.state.subscribe(leave);

  return {
    state,
    leave,
    sayQuestion,
    async start(game) {
      await catalog.loadAll();
      const { rows, cols } = catalog.state.getState().grid;
      const questions = questionsFor(game, gameWords(host), rows * cols, Math.random);
      pose({ game, startedAt: host.clock.now(), round: newRound(questions) });
    },
    choose(tile) {
      say(tile.spokenText);
      const { session } = state.getState();
      if (!session) return;
      const { round: before, ...played } = session;
      const round = choose(before, tile);
      if (round === before) return;
      state.setState({ session: { ...played, round } });
      if (wantedIn(round)) return;
      speech.say(t('games.right'), 'word');
      const total = round.questions.length;
      if (round.index < total - 1) return;
      void recordScore(host, { ...played, correct: round.correct, total });
    },
    next() {
      const { session } = state.getState();
      if (session) pose({ ...session, round: advance(session.round) });
    },
  };
});
