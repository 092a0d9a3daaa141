import { categories, english, words } from '@vireo/vocabulary';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { builtInTileRows, resolveTile } from '../catalog';
import { gameNames } from '../usage';
import { questionsFor } from './questions';
import { advance, choose, hintIn, newRound, wantedIn } from './round';
import { sequences } from './sequences';

const view = { lexicon: english, grid: { rows: 4, cols: 4 }, showMatureWords: false };
const tiles = categories
  .flatMap(({ id }) => builtInTileRows(id))
  .map(row => resolveTile(row, view))
  .filter(tile => tile.pictureId);
const withIds = (ids: string) => tiles.filter(tile => ids.split(' ').includes(tile.wordId ?? ''));

const seeded = (seed: number) => () => (seed = (seed * 48_271) % 0x7fffffff) / 0x7fffffff;

const rounds = fc
  .record({
    game: fc.constantFrom(...gameNames),
    cells: fc.integer({ min: 4, max: 80 }),
    shareShown: fc.constantFrom(0.002, 0.02, 0.7, 1),
    seed: fc.integer({ min: 1, max: 1e9 }),
  })
  .map(({ game, cells, shareShown, seed }) => {
    const random = seeded(seed);
    const shown = tiles.filter(() => random() < shareShown);
    return { game, cells, shown, seed, questions: questionsFor(game, shown, cells, random) };
  });

it('asks only what can be answered in one way, from the given words, within the grid', () => {
  fc.assert(
    fc.property(rounds, ({ game, cells, shown, questions }) => {
      for (const { choices, answers } of questions) {
        expect(choices.length).toBeGreaterThan(1);
        expect(choices.length).toBeLessThanOrEqual(cells);
        expect(new Set(choices.map(tile => tile.label)).size).toBe(choices.length);
        expect(new Set(choices.map(tile => tile.pictureId)).size).toBe(choices.length);
        expect(choices.every(tile => shown.includes(tile))).toBe(true);
        expect(answers.every(tile => choices.includes(tile))).toBe(true);
        if (game !== 'sequence') continue;
        const order = answers.map(tile => tile.wordId).join(' ');
        expect(sequences.some(sequence => sequence.words.includes(order))).toBe(true);
        expect(choices).not.toEqual(answers);
      }
    }),
    { seed: 7 }
  );
});

it('ends however it is played, and scores the questions solved without a miss', () => {
  fc.assert(
    fc.property(rounds, ({ questions, seed }) => {
      const random = seeded(seed);
      let round = newRound(questions);
      let clean = 0;
      for (const { choices, answers } of questions) {
        let missed = false;
        while (wantedIn(round)) {
          expect(advance(round)).toBe(round);
          const tile = choices[Math.floor(random() * choices.length)];
          missed ||= !answers.slice(0, round.found.length + 1).includes(tile);
          round = choose(round, tile);
        }
        expect(choices.reduce(choose, round)).toBe(round);
        clean += Number(!missed);
        round = advance(round);
      }
      expect([round.index, round.correct]).toEqual([questions.length, clean]);
    }),
    { seed: 7 }
  );
});

it('points at the answer after two other choices', () => {
  const [question] = questionsFor('find', tiles, 16, seeded(1));
  const [first, second] = question.choices.filter(tile => !question.answers.includes(tile));
  const once = [first, first].reduce(choose, newRound([question]));
  expect([hintIn(once), hintIn(choose(once, second))]).toEqual([undefined, question.answers[0]]);
});

it('builds its sequences from words that have pictures', () => {
  const ids = sequences.flatMap(sequence => sequence.words.split(' '));
  expect(ids.filter(id => !words[id]?.pictureId)).toEqual([]);
});

it('skips a sequence in a language that has one word for two of its steps', () => {
  const days = withIds('yesterday today tomorrow');
  const hindi = days.map(tile => ({ ...tile, label: tile.wordId === 'today' ? 'आज' : 'कल' }));
  expect(questionsFor('sequence', days, 4, seeded(1))).toHaveLength(1);
  expect(questionsFor('sequence', hindi, 4, seeded(1))).toEqual([]);
});

it('plays with two words, and not with one', () => {
  expect(questionsFor('match', withIds('cat dog'), 4, seeded(1))).toHaveLength(2);
  expect(questionsFor('match', withIds('help'), 4, seeded(1))).toEqual([]);
});
