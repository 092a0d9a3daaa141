import { expect, test, vi } from 'vitest';
import { boardOf } from '../../board/state';
import { boardView, stepToward } from '../../board/view';
import { visibleWords } from '../../catalog';
import { applyEditOf, saveCategory } from '../../editor/edits';
import { messageOf, talkOf } from '../../message';
import { settingsOf } from '../../settings';
import { speechOf } from '../../speech';
import { board, linkTo, obz } from '../test/boards.mts';
import { startCaregiver } from '../test/caregiver';

const key = (label: string, action = `+${label}`) => ({ label, action });

const KEYS = [
  [...[...'cart2?'].map(letter => key(letter)), { action: '+é' }, key('-ing', '+ing')],
  [...['space', 'backspace', 'clear', 'speak'].map(name => key(name, `:${name}`)), key('_', '+ ')],
  ['play', key("'s"), { label: 'send', actions: [':speak', ':clear'] }],
];

async function onImportedBoards() {
  const caregiver = await startCaregiver();
  await caregiver.importBoards(
    obz([
      board('Start', [
        [
          linkTo('Snacks'),
          linkTo('wish', { ext_coughdrop_add_vocalization: true }),
          linkTo('Keys'),
        ],
      ]),
      board('Snacks', [[linkTo('Nuts'), linkTo('Start')]]),
      board('wish', [[linkTo('Nuts')]]),
      board('Nuts', [['pecan']]),
      board('Keys', KEYS),
    ])
  );
  const host = caregiver.host();
  const { state, open, choose, goBack } = boardOf(host);
  open(caregiver.category('Start').id);
  const view = () => boardView(caregiver.catalog(), state.getState().categoryId, 0);
  const tap = (...labels: string[]) =>
    labels.forEach(label => choose(view().cells.find(tile => tile?.label === label)));
  const place = () =>
    caregiver.catalog().categories.find(({ id }) => id === view().categoryId).name;
  const text = () => messageOf(host).state.getState().draft.text;
  return { ...caregiver, text, host, state, view, tap, place, goBack };
}

test('Back retraces the way that the user came, and only a link that is a word speaks', async () => {
  const { host, state, tap, place, goBack } = await onImportedBoards();
  tap('Snacks', 'Start');
  expect(state.getState().trail).toEqual([]);
  tap('wish', 'Nuts', 'pecan');
  expect(messageOf(host).state.getState().draft.text.trim().toLowerCase()).toBe('wish pecan');
  goBack();
  expect(place()).toBe('wish');
  goBack();
  expect(place()).toBe('Start');
});

test('Return to Core goes to the first board of an imported set', async () => {
  const { host, tap, place } = await onImportedBoards();
  await settingsOf(host).update({ returnToCore: true });
  tap('Snacks', 'Nuts', 'pecan');
  expect(place()).toBe('Start');
});

test('a hidden board leaves a gap, and Find leads round it or drops its words', async () => {
  const { host, catalog, category, tilesOf, view } = await onImportedBoards();
  const hide = (name: string) =>
    applyEditOf(host)(saveCategory(category(name).id, { ...category(name), hidden: true }));
  const step = () => stepToward(tilesOf('Nuts')[0], view(), catalog());
  expect(step()).toEqual({ tileId: tilesOf('Start')[0].id });

  await hide('Snacks');
  expect(view().cells.map(tile => tile?.label)).toEqual([undefined, 'wish', 'Keys']);
  expect(step()).toEqual({ tileId: tilesOf('Start')[1].id });
  await hide('wish');
  expect(visibleWords(catalog()).map(({ label }) => label)).not.toContain('pecan');
});

test.each([
  ['c a t', 'cat'],
  ['play c a t play', 'play cat play '],
  ['space c a r space space 2 2 _ é', 'car 22 é'],
  ['play -ing c a t', 'playing cat'],
  ['play ?', 'play?'],
  ["play 's play", "play's play "],
  ['play c a r backspace t', 'play cat'],
  ['play c a r space backspace', 'play '],
  ['play c a clear t', 't'],
])('the keys %s write "%s", even with Return to Core on', async (keys, written) => {
  const { host, tap, text, state, category } = await onImportedBoards();
  await settingsOf(host).update({ returnToCore: true });
  tap('Keys');
  for (const label of keys.split(' ')) tap(...(label === 'play' ? [label, 'Keys'] : [label]));
  expect(text()).toBe(written);
  expect(state.getState().categoryId).toBe(category('Keys').id);
});

test('a spelled word is heard whole, its letters are no words, and its keys outlive a restore', async () => {
  const { host, device, tap, catalog, backUp, seen } = await onImportedBoards();
  const [heard, events] = [[], []];
  device.voices.speak = async ({ text }) => void heard.push(text);
  talkOf(host).onTalk(({ type }) => events.push(type));
  tap('Keys');
  for (const [index, label] of ['c', 'a', 't', 'space', 'speak'].entries()) {
    tap(label);
    await vi.waitFor(() => expect(heard).toHaveLength(index + 1));
  }
  expect(heard).toEqual(['c', 'a', 't', 'cat', 'cat']);
  await vi.waitFor(() => expect(events).toEqual(['message']));
  expect(visibleWords(catalog()).map(({ label }) => label)).not.toContain('backspace');

  const other = await startCaregiver();
  await other.restore(await backUp());
  expect(other.seen(Boolean)).toEqual(seen(Boolean));
});

test('a key that speaks and then clears lets the message be heard, even on a double tap', async () => {
  const { host, device, tap, text } = await onImportedBoards();
  device.voices.speak = () => new Promise(() => {});
  tap('Keys', 'play');
  for (const label of ['send', 'send']) {
    tap(label);
    expect([text(), speechOf(host).state.getState().speaking]).toEqual(['', 'message']);
  }
});
