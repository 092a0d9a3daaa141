import { describe, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '.';
import { atOnce } from '../test/client';
import { DATABASE_URL, freshSchema } from '../test/database';
import { startRelay } from '../test/relay';
import { MIGRATIONS } from './migrations';

async function open(url) {
  const database = await openDatabase(url, () => undefined);
  onTestFinished(database.close);
  return database;
}

describe.skipIf(!DATABASE_URL)('the database', () => {
  test('is migrated once by servers that start together, and refused by an older release', async () => {
    const schema = await freshSchema();
    await atOnce(5, () => open(schema.url));
    expect(await schema.query('SELECT FROM migrations')).toHaveLength(MIGRATIONS.length);
    await schema.query('INSERT INTO migrations VALUES (999)');
    await expect(open(schema.url)).rejects.toThrow('newer release');
  });

  test('refuses a ledger row past a limit, whoever writes it', async () => {
    const schema = await freshSchema();
    await open(schema.url);
    const write = (...row) =>
      schema.query('INSERT INTO usage_ledger VALUES (gen_random_uuid(), $1, $2, $3)', row);
    await write('2027-03-01', 50_000, 100);
    await expect(write('2027-03-01', 50_001, 0)).rejects.toThrow('within_allowance');
    await expect(write('2027-03-01', 0, 101)).rejects.toThrow('within_allowance');
    await expect(write('2027-02-28', 0, 0)).rejects.toThrow('period_start');
  });

  test('keeps nothing of a transaction whose connection drops', async () => {
    const relay = await startRelay((await freshSchema()).url);
    const database = await open(relay.url);
    const interrupted = database.transaction(async query => {
      await query(`INSERT INTO users (email) VALUES ('ana@example.com')`);
      relay.cut();
    });
    await expect(interrupted).rejects.toThrow('not answering');
    relay.mend();
    expect(await database.query('SELECT FROM users')).toEqual([]);
  });
});
