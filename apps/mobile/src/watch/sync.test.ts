import { readWatchList } from '@vireo/contracts/watch';
import { expect, it } from 'vitest';
import { newDevice } from '../../test/device';
import { catalogOf } from '../catalog';
import { emergencyMessagesOf } from '../emergency';
import { storeRecord } from '../emergency/record';
import type { Host, Pairing } from '../host';
import { phrasebookOf } from '../phrasebook';
import { photosOf } from '../picture-choice';
import { localeOf, settingsOf } from '../settings';
import { sql, storageOf } from '../storage';
import { watchStatusOf } from './status';

async function withWatch(paired: Pairing = 'ready', parts: Partial<Host> = {}) {
  const link = { paired, refuses: false, messages: [] as string[], changed() {} };
  const host = await newDevice({
    photos: { pick: async () => ({ outcome: 'picked', jpeg: new Uint8Array(3) }) },
    watch: {
      pairing: async () => link.paired,
      onChange: listener => void (link.changed = listener),
      async send(message) {
        if (link.refuses) throw new Error('Refused');
        link.messages.push(message);
      },
      thumbnail: async uri => `small ${uri}`,
    },
    ...parts,
  }).launch();
  const list = () => readWatchList(link.messages.at(-1) ?? '');
  const status = () => watchStatusOf(host).state.getState().status;
  const add = (text: string, fields = {}) =>
    phrasebookOf(host).add({ text, folder: '', pictureId: null, onWatch: true, ...fields });
  await expect.poll(status).not.toBe('none');
  return { host, link, list, status, add };
}

it('sends the emergency card, the chosen phrases, then the categories', async () => {
  const { list, add } = await withWatch();
  await add('Only on the phone', { onWatch: false });
  await add('I want water', { pictureId: 'water' });
  await expect
    .poll(() => list().cards[0])
    .toMatchObject({ says: 'I want water', picture: 'water' });
  const { emergency, cards } = list();
  expect(emergency).toMatchObject({ text: 'Emergency', says: 'I need help', urgent: true });
  expect(emergency.cards).toHaveLength(6);
  expect(cards).toHaveLength(1 + 22);
  expect(cards[1].cards).toHaveLength(16);
  expect(cards[1].cards).toContainEqual(expect.objectContaining({ text: 'I', says: 'i' }));
});

it('follows emergency messages and the rate, and keeps the info card on the phone', async () => {
  const { host, link, list } = await withWatch();
  await storeRecord(host, { medicalNotes: 'Epilepsy', contactLabel: 'Zofia', phone: '5550100' });
  await emergencyMessagesOf(host).put({ id: 'help', text: 'Help me now', pictureId: null });
  await expect.poll(() => list().emergency.says).toBe('Help me now');
  await settingsOf(host).update({ speechRate: 0.7 });
  await expect.poll(() => list().rate).toBe(0.7);
  expect(link.messages.join()).not.toMatch(/Epilepsy|Zofia|5550100/);
});

it('leaves out hidden words and categories, and words that have no text', async () => {
  const { host, list } = await withWatch();
  const food = () =>
    list()
      .cards.find(card => card.text === 'Food')
      .cards.map(card => card.text);
  const [first, second, third] = catalogOf(host).state.getState().tiles.food;
  await storageOf(host).write([
    sql`UPDATE tile SET hidden = 1 WHERE id = ${first.id}`,
    sql`UPDATE tile SET label = '' WHERE id = ${second.id}`,
    sql`UPDATE category SET hidden = 1 WHERE id = 'body'`,
  ]);
  await catalogOf(host).refresh(['food']);
  await expect.poll(() => list().cards).toHaveLength(21);
  expect(food()[0]).toBe(third.label);
});

it("carries a phrase's photo, and still sends a phrase whose photo is lost", async () => {
  const { host, list, add } = await withWatch();
  const { id } = await photosOf(host).add('library');
  await add('Lost', { pictureId: 'user-gone' });
  await add('My dog', { pictureId: id });
  await expect.poll(() => list().photos).toEqual({ [id]: `small file:///pictures/${id}.jpg` });
  expect(list().cards[0].text).toBe('Lost');
});

it('sends on each pairing, and not for a change that the watch does not show', async () => {
  const { link, list, status, add } = await withWatch('noApp');
  expect([status(), link.messages]).toEqual(['noApp', []]);
  link.paired = 'ready';
  for (const count of [1, 2]) {
    link.changed();
    await expect.poll(() => link.messages).toHaveLength(count);
  }
  link.paired = 'away';
  await add('One', { onWatch: false });
  await expect.poll(status).toBe('away');
  link.paired = 'ready';
  await add('Two', { onWatch: false });
  await expect.poll(status).toBe('ready');
  expect([link.messages.length, list().cards.length]).toEqual([2, 22]);
});

it('reports a refusal, and tries again', async () => {
  const { link, list, status, add } = await withWatch();
  link.refuses = true;
  await add('Hello');
  await expect.poll(status).toBe('failed');
  link.refuses = false;
  link.changed();
  await expect.poll(status).toBe('ready');
  expect(list().cards[0].text).toBe('Hello');
});

it('says when chosen phrases do not fit', async () => {
  const { status, add } = await withWatch();
  for (let count = 0; count < 35; count++) await add('水'.repeat(500));
  await expect.poll(status).toBe('full');
});

it("leaves the watch its list when the phone's database will not open", async () => {
  const openDatabase = () => Promise.reject(new Error('Damaged'));
  const { link, status } = await withWatch('ready', { openDatabase });
  expect([status(), link.messages]).toEqual(['failed', []]);
});

it('follows the language', async () => {
  const { host, list } = await withWatch();
  await localeOf(host).choose('es');
  await expect.poll(() => list().voiceTags).toContain('es');
  const words = list().cards.flatMap(card => card.cards);
  expect(words.find(card => card.picture === 'water').says).toBe('agua');
});

it('sends nothing stale once a restore has restarted the app', async () => {
  const { host, link, status } = await withWatch();
  await storageOf(host).writeAndRestart([sql`DELETE FROM phrase`]);
  link.changed();
  await expect.poll(status).toBe('failed');
  expect(link.messages).toHaveLength(1);
});
