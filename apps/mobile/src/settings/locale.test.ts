import { expect, it, vi } from 'vitest';
import { newDevice } from '../../test/device';
import { fakeVoices, voice } from '../../test/fakeVoices';
import { createTileSearch } from '../board/search';
import { catalogOf, visibleWords } from '../catalog';
import type { Host } from '../host';
import { speakerOf } from '../i18n/test/speaker';
import { talkOf } from '../message';
import { localeOf, settingsOf } from '.';

const tilesOf = (host: Host) => visibleWords(catalogOf(host).state.getState());
const tileOf = (host: Host, id: string) => tilesOf(host).find(tile => tile.wordId === id);
const codeOf = (host: Host) => localeOf(host).state.getState().language.code;

it('relabels tiles in place, keeps edits, and starts again in that language', async () => {
  const device = newDevice();
  await device.launch();
  device.sqlite.exec("UPDATE tile SET label = 'moo juice' WHERE wordId = 'milk'");
  const host = await device.launch();
  const places = () => tilesOf(host).map(({ id, slot, colour }) => [id, slot, colour]);
  const before = places();

  await localeOf(host).choose('es');
  expect(places()).toEqual(before);
  expect(localeOf(host).translator.language).toBe('es');
  for (const app of [host, await device.launch()]) {
    const labels = ['milk', 'back-body', 'like', 'who'].map(id => tileOf(app, id).label);
    expect(labels).toEqual(['moo juice', 'espalda', 'me gusta', 'quién']);
  }
});

it("speaks with the language's voice, and with the earlier voice after changing back", async () => {
  const voices = fakeVoices([voice('ada', 'en-US'), voice('bo', 'en-GB'), voice('uta', 'de-DE')]);
  const host = await newDevice({ voices }).launch();
  await settingsOf(host).update({ voiceIds: { en: 'bo' } });
  for (const [code, text, voiceId] of [
    ['de', 'müde', 'uta'],
    ['en', 'tired', 'bo'],
  ]) {
    await localeOf(host).choose(code);
    talkOf(host).addTile(tileOf(host, 'tired'));
    await vi.waitFor(() => expect(voices.log.at(-1)).toMatchObject({ text, voiceId }));
  }
});

it("proposes the device's language once, and never overrules a choice", async () => {
  const device = newDevice({ languageTags: ['es-AR'] });
  expect(codeOf(await device.launch())).toBe('es');
  const host = await device.launch({ languageTags: ['en-US'] });
  expect(codeOf(host)).toBe('es');
  await localeOf(host).choose('en');
  expect(codeOf(await device.launch())).toBe('en');
});

it("uses the device's language without a database", async () => {
  const openDatabase = () => Promise.reject(new Error('Locked'));
  const host = await newDevice({ languageTags: ['es-MX'], openDatabase }).launch();
  expect(tileOf(host, 'water').label).toBe('agua');
});

it('ends on the last of two quick choices', async () => {
  const host = await newDevice().launch();
  await Promise.all([localeOf(host).choose('es'), localeOf(host).choose('en')]);
  expect([codeOf(host), settingsOf(host).state.getState().language]).toEqual(['en', 'en']);
});

it("gives words about oneself the speaker's gender, and no others", async () => {
  const { host, say } = await speakerOf('es');
  await settingsOf(host).update({ speakerGender: 'f' });
  expect(['tired', 'i am very wet', 'dad am tired', 'i have cold'].map(say)).toEqual([
    'cansada',
    'yo estoy muy mojada',
    'papá está cansado',
    'yo tengo frío',
  ]);
});

it('finds a tile by any of its forms', async () => {
  const { host } = await speakerOf('es');
  const { find } = createTileSearch(tilesOf(host));
  expect(['querer', 'comimos', 'durmio'].map(query => find(query)[0].wordId)).toEqual([
    'want',
    'eat',
    'sleep',
  ]);
});
