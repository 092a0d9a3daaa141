import loadSqlite from '@sqlite.org/sqlite-wasm';
import { expect, test } from 'vitest';
import { newDevice } from '../../test/device';
import { sql } from '../storage';
import { openDatabase } from './database';
import { fakeFs } from './test/fakeFs';
import { fakeNitroSqlite } from './test/fakeNitroSqlite';

const { oo1 } = await loadSqlite();

async function setUp() {
  const fs = fakeFs();
  const nitro = fakeNitroSqlite(new oo1.DB(':memory:'));
  return { fs, nitro, database: await openDatabase(nitro.library, fs.library) };
}

test('the database is kept out of backups', async () => {
  const { fs, nitro } = await setUp();
  expect(nitro.opened.map(fs.isBackedUp)).toEqual([false]);
});

test('a large sort needs no temporary file', async () => {
  const { database } = await setUp();
  const MEMORY = 2;
  expect(await database.query(sql`PRAGMA temp_store`)).toEqual([{ temp_store: MEMORY }]);
});

test('the app gets the same tables as in a browser', async () => {
  const { database } = await setUp();
  const browser = newDevice();
  await browser.launch();
  await newDevice({ openDatabase: async () => database }).launch();
  const schema = sql`SELECT name, sql FROM sqlite_master ORDER BY name`;
  expect(await database.query(schema)).toEqual(await browser.database.query(schema));
});

test('calls take effect in order, and a failed transaction leaves nothing', async () => {
  const { database } = await setUp();
  const add = word => sql`INSERT INTO word VALUES (${word})`;
  const results = await Promise.allSettled([
    database.transact([sql`CREATE TABLE word (text TEXT UNIQUE)`, add("I'm")]),
    database.transact([]),
    database.transact([add('lost'), add("I'm")]),
    database.query(sql`SELECT text FROM word`),
    database.transact([add('later')]),
  ]);
  expect(results.map(result => result.status === 'fulfilled')).toEqual([
    true,
    true,
    false,
    true,
    true,
  ]);
  expect(results[3].value).toEqual([{ text: "I'm" }]);
});
