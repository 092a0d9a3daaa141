import 'intl-pluralrules';
import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { App } from '../../src/App';
import { openDatabase } from '../../src/native/database';
import { createFiles } from '../../src/native/files';
import { fakeFs } from '../../src/native/test/fakeFs';
import { fakeNitroSqlite } from '../../src/native/test/fakeNitroSqlite';
import { fakeTts, USUAL_VOICE } from '../../src/native/test/fakeTts';
import { createVoices } from '../../src/native/voices';
import { usageOf } from '../../src/usage';
import { fakeHost } from '../fakeHost';
import { touch } from './touch';

jest.useFakeTimers();

/** A suggestion may offer the same word as a tile. */
const button = async (name: string) =>
  (await screen.findAllByRole('button', { name })).find(({ props }) => props.testID !== 'chip');

const next = async () => userEvent.press(await screen.findByTestId('next'));

function newPhone(parts = {}) {
  const engine = fakeTts(Platform.OS);
  const fs = fakeFs().library;
  const sqlite = fakeNitroSqlite(globalThis.newSqlite()).library;
  let host;

  async function launch() {
    host = {
      ...fakeHost(),
      openDatabase: () => openDatabase(sqlite, fs),
      files: createFiles(fs),
      voices: createVoices(engine.library, AppState, Platform.OS),
      ...parts,
    };
    await openWindow();
  }

  async function openWindow() {
    render(<App host={host} />);
    const insets = { top: 47, bottom: 34, left: 0, right: 0 };
    await act(async () => fireEvent(screen.root, 'insetsChange', { nativeEvent: { insets } }));
  }

  async function tap(name: string) {
    await touch(await button(name));
    await act(async () => {
      engine.play();
      await jest.advanceTimersByTimeAsync(500);
    });
  }
  return { engine, host: () => host, launch, openWindow, tap };
}

test('after first run, tapping "I want water" speaks it, and it survives a restart', async () => {
  const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  const { engine, launch, tap } = newPhone();
  await launch();
  await next();
  const name = Platform.OS === 'ios' ? /^Samantha/ : /^Voice 1/;
  expect(await screen.findByRole('radio', { name })).toBeChecked();
  for (let step = 0; step < 3; step++) await next();

  for (const name of ['I', 'want', 'Food', 'water', 'Speak']) await tap(name);
  const voice = { voice: USUAL_VOICE[Platform.OS], rate: Platform.OS === 'ios' ? 0.5 : 1 };
  expect(engine.spoken).toEqual(
    ['i', 'want', 'water', 'I want water'].map(text => ({ text, audible: true, ...voice }))
  );

  screen.unmount();
  await launch();
  await tap('Speak');
  expect(engine.spoken.slice(4)).toMatchObject([{ text: 'I want water' }]);
  expect(complaints.flatMap(spy => spy.mock.calls)).toEqual([]);
});

test('a new window for the running app repeats no first run, and counts a word once', async () => {
  const { host, launch, openWindow, tap } = newPhone({ keepAwake: jest.fn() });
  await launch();
  for (let step = 0; step < 4; step++) await next();
  await tap('Food');

  screen.unmount();
  await openWindow();
  for (const name of ['Core', 'more']) await tap(name);
  await usageOf(host()).settle();
  const uses = { text: 'SELECT uses FROM usageDay', params: [] };
  expect(await (await host().openDatabase()).query(uses)).toEqual([{ uses: 1 }]);
  expect(host().keepAwake).toHaveBeenCalledTimes(2);
});

test('a refused camera gives a notice, and leaves the words without a picture', async () => {
  const { launch, tap } = newPhone({ photos: { pick: async () => ({ outcome: 'denied' }) } });
  await launch();
  for (let step = 0; step < 4; step++) await next();
  await tap('Caregiver');
  for (const name of ['Vocabulary', 'More', 'Edit category'])
    await userEvent.press(await button(name));
  expect(await screen.findByRole('img', { name: /^Chosen picture/ })).toBeVisible();

  await userEvent.press(await button('Take a photo'));
  expect(await screen.findByText(/^Vireo may not use the camera/)).toBeVisible();
  expect(screen.queryByRole('img', { name: /^Chosen picture/ })).toBeNull();
});

test('Back closes the panel in front, and passes over one on a hidden screen', async () => {
  const listeners = new Set<() => boolean>();
  const onBack = listener =>
    listeners.add(listener) && { remove: () => listeners.delete(listener) };
  const keepsBack = () => act(async () => [...listeners].reverse().some(listener => listener()));
  const { launch, tap } = newPhone({ onBack });
  await launch();
  for (let step = 0; step < 4; step++) await next();
  await tap('Tools');
  expect([await keepsBack(), await keepsBack()]).toEqual([true, false]);

  for (const name of ['Tools', 'Emergency']) await tap(name);
  expect(await keepsBack()).toBe(false);
});
