import { describe, expect, it } from 'vitest';
import { newDevice } from '../../test/device';
import { catalogOf } from '../catalog';
import { messageOf, talkOf } from '../message';
import { noticesOf } from '../notices';
import { settingsOf } from '../settings';
import { startupOf } from '../startup';
import { migrate } from './migrations';
import { sql } from './sql';

const refuse = () => Promise.reject(new Error('disk I/O error'));

it('undoes a migration that fails halfway, and finishes it later', async () => {
  const { database, sqlite } = newDevice();
  const first = [sql`CREATE TABLE a (x)`];
  await expect(
    migrate(database, [first, [sql`CREATE TABLE b (x)`, sql`NOT SQL`]])
  ).rejects.toThrow();
  expect(sqlite.selectValues('SELECT name FROM sqlite_schema')).toEqual(['a']);
  await migrate(database, [first, [sql`CREATE TABLE b (x)`]]);
  expect(sqlite.selectValue('PRAGMA user_version')).toBe(2);
});

it('gives a damaged setting its default and keeps the others', async () => {
  const device = newDevice();
  await settingsOf(await device.launch()).update({ theme: 'dark', gridRows: 6, speechRate: 1.5 });
  device.sqlite.exec(`UPDATE setting SET json = '99' WHERE name = 'gridRows';
    UPDATE setting SET json = '{' WHERE name = 'speechRate'`);
  expect(settingsOf(await device.launch()).state.getState()).toMatchObject({
    theme: 'dark',
    gridRows: 4,
    speechRate: 1,
  });
});

it('speaks, keeps the message and says so when a write fails', async () => {
  const device = newDevice();
  await device.launch();
  const host = await device.launch({
    openDatabase: async () => ({ ...device.database, transact: refuse }),
  });
  talkOf(host).addTile(catalogOf(host).state.getState().tiles.food[0]);
  expect(device.voices.log).toMatchObject([{ text: 'water' }]);
  await expect.poll(() => noticesOf(host).state.getState().notice?.key).toBe('storage.writeFailed');
  await talkOf(host).saveAsPhrase();
  expect(noticesOf(host).state.getState().notice?.key).toBe('message.saveOutcome.failed');
  expect(messageOf(host).state.getState().draft.text).toBe('water ');
});

describe('the built-in board stands in, and the database is left alone,', () => {
  it.each([
    ['when it will not open', '', { openDatabase: refuse }],
    ['when a newer release made it', 'PRAGMA user_version = 999', {}],
    ['when its categories cannot be read', `UPDATE category SET position = 'x'`, {}],
    [
      "when a category's tiles cannot be read",
      `UPDATE tile SET position = 'x' WHERE categoryId = 'food'`,
      {},
    ],
  ])('%s', async (_, damage, changes) => {
    const device = newDevice();
    await settingsOf(await device.launch()).update({ firstRunDone: true, theme: 'dark' });
    device.sqlite.exec(`SELECT 1; ${damage}`);
    const before = device.sqlite.changes(true);

    const host = await device.launch(changes);
    expect(await startupOf(host)).toBe('Board');
    expect(catalogOf(host).state.getState().tiles.food[0].label).toBe('water');
    expect(noticesOf(host).state.getState().notice?.key).toBe('storage.unusable');
    expect(await settingsOf(host).update({ theme: 'light' })).toBe(false);
    expect(device.sqlite.changes(true)).toBe(before);
  });
});
