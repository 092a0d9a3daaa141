import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { catalogOf, visibleWords } from '../src/catalog';
import { messageOf, removeLastPiece, splice, spliceWord, talkOf } from '../src/message';
import { settingsOf } from '../src/settings';
import { usageOf } from '../src/usage';
import { newDevice } from './device';

const NOW = new Date(2027, 4, 20, 15, 42);

beforeEach(() => void vi.useFakeTimers({ now: NOW }));
afterEach(() => void vi.useRealTimers());

async function start(device = newDevice()) {
  const host = await device.launch();
  const [talk, message, usage] = [talkOf(host), messageOf(host), usageOf(host)];
  const tile = (label: string) =>
    visibleWords(catalogOf(host).state.getState()).filter(each => each.label === label)[0];
  const act = async (action: () => unknown) => {
    action();
    await vi.advanceTimersByTimeAsync(1000);
  };
  const read = async (query: string) => {
    await usage.settle();
    return device.sqlite.selectArrays(query);
  };
  return {
    ...{ device, talk, message, usage, tile, act, read },
    async tap(...labels: string[]) {
      for (const label of labels) await act(() => talk.addTile(tile(label)));
    },
    type: (typed: string) =>
      act(() => message.edit(draft => splice(draft, draft.caret, draft.caret, typed))),
    async speak() {
      await act(talk.speakOrStop);
      await vi.advanceTimersByTimeAsync(60_000);
    },
    remember: (remember: boolean) => settingsOf(host).update({ remember }),
    words: async () => (await read('SELECT total(words) FROM usageDay'))[0][0],
    traces: () =>
      read(`SELECT text FROM usageEvent UNION ALL SELECT tileId FROM usageDay
        UNION ALL SELECT id FROM tile WHERE useCount > 0
        UNION ALL SELECT json FROM setting WHERE name = 'held' AND json != '[]'`),
  };
}

it('counts a tapped word once, however often its sentence is spoken', async () => {
  const { tap, speak, read } = await start();
  await tap('more', 'ice cream', 'more');
  await speak();
  await speak();
  expect(await read('SELECT * FROM usageDay')).toEqual([
    ['2027-05-20', 'core/more', 2, 2],
    ['2027-05-20', 'food/ice-cream', 1, 2],
  ]);
  expect(await read("SELECT useCount FROM tile WHERE id = 'core/more'")).toEqual([[2]]);
});

it('counts typed words, chips and phrases, and keeps none of their text', async () => {
  const { tap, type, speak, act, talk, message, tile, words, read } = await start();
  await tap('I');
  await type('would like ');
  message.edit(draft => spliceWord(draft, draft.caret, draft.caret, tile('tea'), ' '));
  await speak();
  await speak();
  await act(() => talk.sayPhrase('Thank you, Priya'));
  expect(await words()).toBe(7);
  expect(await read("SELECT text FROM usageEvent WHERE text != ''")).toEqual([['I']]);
});

it('counts a word that replaces another, and a message that is typed again', async () => {
  const { tap, type, speak, act, message, words } = await start();
  await tap('want', 'milk');
  await act(() => message.edit(removeLastPiece));
  await type('chai');
  await speak();
  expect(await words()).toBe(3);
  await act(message.clear);
  await type('want chai');
  await speak();
  expect(await words()).toBe(5);
});

it('counts nothing twice after Undo or a restart', async () => {
  const first = await start();
  await first.tap('I', 'want');
  await first.act(first.message.clear);
  await first.act(first.message.undoClear);
  await first.tap('more');
  const { speak, read } = await start(first.device);
  await speak();
  expect(await read('SELECT text FROM usageEvent ORDER BY 1')).toEqual([['I'], ['more'], ['want']]);
});

it('keeps neither the order nor the times of the words', async () => {
  const { tap, speak, read } = await start();
  const said = 'I want you to go get my big red hat and come here again please'.split(' ');
  for (const word of said) await tap(word).then(speak);
  const stored = (await read('SELECT text FROM usageEvent ORDER BY spokenAt, id')).flat();
  expect([...stored].sort()).toEqual([...said].sort());
  expect(stored).not.toEqual(said);
  expect(await read('SELECT DISTINCT spokenAt FROM usageEvent')).toEqual([
    [new Date(2027, 4, 20).getTime()],
  ]);
});

it.each([
  { tapped: ['uncle', 'touched', 'me'], typed: '' },
  { tapped: ['he', 'hurt', 'me'], typed: '' },
  { tapped: ['my'], typed: 'PENIS hurts' },
  { tapped: ['the shed'], typed: '' },
  { tapped: ['teacher', '🛑'], typed: '' },
  { tapped: ['down there'], typed: '' },
  { tapped: [], typed: 'not The Shed' },
])('keeps nothing of $tapped $typed, spoken or cleared', async ({ tapped, typed }) => {
  const device = newDevice();
  await device.launch();
  device.sqlite.exec(`INSERT INTO tile (id, categoryId, position, label, spokenText) VALUES
    ('a', 'safety', 90, 'the shed', NULL), ('b', 'safety', 91, '🛑', NULL),
    ('c', 'home', 90, 'down there', 'my vagina')`);
  const { tap, type, speak, act, message, traces } = await start(device);
  for (const isSpoken of [true, false]) {
    await tap(...tapped);
    await type(typed);
    if (isSpoken) await speak();
    await act(message.clear);
  }
  expect(await traces()).toEqual([]);
});

it('does not count a private phrase', async () => {
  const { act, talk, traces } = await start();
  await act(() => talk.sayPhrase('He hit me'));
  expect(await traces()).toEqual([]);
});

it('never counts what was said while it did not remember', async () => {
  const { tap, speak, act, talk, remember, traces } = await start();
  await tap('I');
  await remember(false);
  await tap('like', 'him');
  await act(() => talk.sayPhrase('Hello'));
  await remember(true);
  await speak();
  expect(await traces()).toEqual([]);
});

it('erases every count, with those of the unfinished message', async () => {
  const { tap, speak, usage, traces } = await start();
  await tap('I', 'want');
  await speak();
  await tap('more');
  expect(await usage.erase()).toBe(true);
  expect(await traces()).toEqual([]);
});

const manyEvents = (time: number) => `
  WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 1200)
  INSERT INTO usageEvent SELECT i, 'core/go', 'go', 1, ${time} FROM n`;

it('finishes erasing earlier events after it is killed halfway', async () => {
  const first = await start();
  first.device.sqlite.exec(manyEvents(Date.UTC(2027, 4, 10)));
  await first.usage.erase();
  await vi.advanceTimersByTimeAsync(0);
  vi.clearAllTimers();
  expect(await first.traces()).toHaveLength(700);
  const { traces } = await start(first.device);
  await vi.advanceTimersByTimeAsync(1000);
  expect(await traces()).toEqual([]);
});

it('prunes old counts a step at a time after start-up', async () => {
  const { device, tap, speak } = await start();
  await tap('more').then(speak);
  device.sqlite.exec(`${manyEvents(Date.UTC(2026, 0))};
    INSERT INTO usageDay VALUES ('2026-01-01', 'core/go', 1200, 1200), ('2026-01-02', 'core/more', 5, 5);
    UPDATE tile SET useCount = (SELECT total(uses) FROM usageDay WHERE tileId = id)`);
  const { read, words } = await start(device);
  await vi.advanceTimersByTimeAsync(0);
  expect(await read('SELECT count(*) FROM usageEvent')).toEqual([[701]]);
  await vi.advanceTimersByTimeAsync(1000);
  expect([await read('SELECT text FROM usageEvent'), await words()]).toEqual([[['more']], 1]);
  expect(await read('SELECT id, useCount FROM tile WHERE useCount > 0')).toEqual([
    ['core/more', 1],
  ]);
});
