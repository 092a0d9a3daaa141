import { readFileSync } from 'node:fs';
import { english } from '@vireo/vocabulary';
import { createPredictor, openPack, type LearnedRow, type Pack, type Predictor } from '../../src';
import { FIRST_WORD } from '../../src/pack/format';
import { seededRandom } from '../numbers';
import { packPath } from '../pack-file';
import { keystrokeSavings, messagesIn, wrongKeyRecall } from './typist';

const WORDS_TO_LEARN = 200_000;
const TIMED_MESSAGES = 120;
const ROWS_AT_A_TIME = 500;

/** Leaves out time spent waiting for a core, which on a busy machine is most of the tail. */
function timed<Result>(times: number[], work: () => Result): Result {
  const used = process.cpuUsage();
  const start = performance.now();
  const result = work();
  const elapsed = performance.now() - start;
  const { user, system } = process.cpuUsage(used);
  times.push(Math.min(elapsed, (user + system) / 1000));
  return result;
}

function report<Result>(label: string, work: (times: number[]) => Result): Result {
  const times: number[] = [];
  const result = work(times);
  times.sort((a, b) => a - b);
  const at = (share: number): string => `${times[Math.floor(times.length * share)]?.toFixed(2)} ms`;
  console.log(`  ${label}: ${times.length > 1 ? `p50 ${at(0.5)}, p99 ${at(0.99)}` : at(0)}`);
  return result;
}

/** Real messages with half their words swapped by Zipf's law, which fills every learned table. */
function* madeUpMessages(pack: Pack, messages: readonly string[][]): Generator<string> {
  const random = seededRandom(8);
  const ids = [...pack.wordCosts.keys()]
    .slice(FIRST_WORD)
    .sort((a, b) => (pack.wordCosts[a] ?? 0) - (pack.wordCosts[b] ?? 0));
  const anyWord = (): string =>
    pack.keys.textAt(ids[Math.floor(ids.length ** random()) - 1] ?? FIRST_WORD);
  for (let said = 0, at = 0; said < WORDS_TO_LEARN; at++) {
    const words = messages[at % messages.length] ?? [];
    said += words.length;
    yield words.map(word => (random() < 0.5 ? word : anyWord())).join(' ');
  }
}

function reportTyping(state: string, predictor: Predictor, messages: readonly string[][]): void {
  const labels = new Set(Object.values(english.words).map(word => word.label));
  const watched = (times: number[], before = '', allowed?: ReadonlySet<string>): Predictor => ({
    ...predictor,
    predict: (text, options) =>
      timed(times, () => predictor.predict(before + text, { ...options, allowed })),
  });
  const long = messages.flat().join(' ').padEnd(4_999, ' and so on').slice(0, 4_999) + ' ';
  const some = messages.slice(0, TIMED_MESSAGES / 2);
  report(`${state}, typing`, times => keystrokeSavings(watched(times), messages, { count: 5 }));
  report(`${state}, a wrong key in every word`, times =>
    wrongKeyRecall(watched(times), some, 5, 2)
  );
  report(`${state}, after 5,000 characters`, times =>
    keystrokeSavings(watched(times, long), some, { count: 5 })
  );
  report(`${state}, the board's row`, times =>
    keystrokeSavings(watched(times, '', labels), some, { count: 5 })
  );
}

const messages = messagesIn(readFileSync(process.argv[2] ?? '', 'utf8')).slice(0, TIMED_MESSAGES);
const bytes = readFileSync(packPath('en'));
const vocabulary = { language: 'en', lexicon: english };
const pack = report(`open the pack (${bytes.length.toLocaleString('en')} bytes)`, times =>
  timed(times, () => openPack(bytes))
);
const predictor = report('create a predictor', times =>
  timed(times, () => createPredictor(vocabulary))
);
predictor.setPack(pack);
reportTyping('new', predictor, messages);

const stored = new Map<string, LearnedRow>();
report('learn a message', times => {
  for (const message of madeUpMessages(pack, messages)) {
    const { upserts, deletes } = timed(times, () =>
      predictor.learn(message, times.length * 60_000)
    );
    upserts.forEach(row => stored.set(row.gram, row));
    deletes.forEach(row => stored.delete(row.gram));
  }
});
reportTyping('after 200,000 words', predictor, messages);

report(`load ${ROWS_AT_A_TIME} of ${stored.size.toLocaleString('en')} learned rows`, times => {
  const [restarted, rows] = [createPredictor(vocabulary), [...stored.values()]];
  while (rows.length > 0) timed(times, () => restarted.loadLearned(rows.splice(-ROWS_AT_A_TIME)));
});
