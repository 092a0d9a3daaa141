import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { newDevice } from '../../test/device';
import { catalogOf, visibleWords } from '../catalog';
import { takeTurns } from '../host';
import { noticesOf } from '../notices';
import { phrasebookOf } from '../phrasebook';
import { settingsOf } from '../settings';
import { speechOf } from '../speech';
import { splice } from './draft';
import { messageOf } from './message';
import { talkOf } from './talk';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function start(device = newDevice()) {
  const host = await device.launch();
  const [talk, message] = [talkOf(host), messageOf(host)];
  const tiles = visibleWords(catalogOf(host).state.getState());
  return {
    ...{ device, host, talk, message },
    tap: (...labels: string[]) =>
      labels.forEach(label => talk.addTile(tiles.filter(tile => tile.label === label)[0])),
    type: (typed: string) => message.edit(draft => splice(draft, draft.caret, draft.caret, typed)),
    text: () => message.state.getState().draft.text.trim(),
    notice: () => noticesOf(host).state.getState().notice?.key,
  };
}

it('brings the sentence back, pictures too, after the app is killed', async () => {
  const { device, tap } = await start();
  tap('I', 'want');
  const { message } = await start(device);
  expect(message.state.getState().draft.marks.map(mark => mark.pictureId)).toEqual(['i', 'want']);
});

it('keeps a slow disk at most two writes behind fast typing', async () => {
  const { device, type } = await start();
  const { transact } = device.database;
  const inTurn = takeTurns();
  device.database.transact = statements =>
    inTurn(() => new Promise(wake => setTimeout(wake, 100)).then(() => transact(statements)));
  const sentence = 'Please move my left arm a little higher';
  for (const letter of sentence) {
    type(letter);
    await vi.advanceTimersByTimeAsync(10);
  }
  await vi.advanceTimersByTimeAsync(200);
  device.database.transact = transact;
  expect((await start(device)).text()).toBe(sentence);
});

it('stays quiet on a tap when speak on tap is off', async () => {
  const { device, host, tap, text } = await start();
  await settingsOf(host).update({ speakOnTap: false });
  tap('more');
  expect([text(), device.voices.log]).toEqual(['more', []]);
});

it('undoes Clear, but not on a shaky double tap', async () => {
  const { message, tap, text } = await start();
  tap('I', 'want');
  message.clear();
  await vi.advanceTimersByTimeAsync(200);
  message.undoClear();
  expect(text()).toBe('');
  await vi.advanceTimersByTimeAsync(600);
  message.undoClear();
  expect(text()).toBe('I want');
});

it('keeps what Undo brought back through a shaky double tap', async () => {
  const { message, tap, text } = await start();
  tap('I', 'want');
  message.clear();
  await vi.advanceTimersByTimeAsync(2000);
  message.undoClear();
  await vi.advanceTimersByTimeAsync(200);
  message.clear();
  expect(text()).toBe('I want');
  await vi.advanceTimersByTimeAsync(600);
  message.clear();
  expect(text()).toBe('');
});

it('shows Niamh, and says Neev for the tap and for Speak', async () => {
  const { device, host, talk, text } = await start();
  const [tile] = catalogOf(host).state.getState().tiles.food;
  talk.addTile({ ...tile, label: 'Niamh', spokenText: 'Neev' });
  talk.speakOrStop();
  expect(text()).toBe('Niamh');
  expect(device.voices.log).toMatchObject([{ text: 'Neev' }, { text: 'Neev' }]);
});

it('stops on a second Speak, but not on a shaky double tap, and keeps the message', async () => {
  const { device, host, talk, type, text } = await start();
  type('word '.repeat(80));
  talk.speakOrStop();
  await vi.advanceTimersByTimeAsync(200);
  talk.speakOrStop();
  expect(speechOf(host).state.getState().speaking).toBe('message');
  await vi.advanceTimersByTimeAsync(600);
  talk.speakOrStop();
  expect(speechOf(host).state.getState().speaking).toBeNull();
  expect(device.voices.log).toHaveLength(1);
  expect(text()).toHaveLength(399);
});

it('saves a phrase once, whatever its case or spacing', async () => {
  const { device, talk, message, tap, type, notice } = await start();
  tap('I', 'want', 'water');
  await Promise.all([talk.saveAsPhrase(), talk.saveAsPhrase()]);
  message.clear();
  type('  i WANT\nwater ');
  await talk.saveAsPhrase();
  expect(notice()).toBe('message.saveOutcome.duplicate');
  const { phrases } = phrasebookOf(await device.launch()).state.getState();
  expect(phrases?.filter(phrase => /want water/i.test(phrase.text))).toMatchObject([
    { text: 'I want water', pictureId: 'water' },
  ]);
});

it('saves 500 characters and refuses 501, cutting nothing', async () => {
  const { talk, type, text, notice } = await start();
  type('🙂'.repeat(500));
  await talk.saveAsPhrase();
  expect(notice()).toBe('message.saveOutcome.saved');
  type('!');
  await talk.saveAsPhrase();
  expect([notice(), [...text()].length]).toEqual(['message.saveOutcome.tooLong', 501]);
});

it('refuses to pass 5,000 characters, and keeps what was there', async () => {
  const { type, text, notice } = await start();
  expect([type('a'.repeat(5000)), type('b')]).toEqual([true, false]);
  expect([text().length, notice()]).toEqual([5000, 'message.full']);
});

it('cannot say again what was said under "Don\'t remember", once that has ended', async () => {
  const { host, talk, notice } = await start();
  await settingsOf(host).update({ remember: false });
  talk.sayPhrase('a secret');
  talk.sayAgain();
  expect(notice()).toBeUndefined();
  await settingsOf(host).update({ remember: true });
  talk.sayAgain();
  expect(notice()).toBe('message.nothingSaid');
});
