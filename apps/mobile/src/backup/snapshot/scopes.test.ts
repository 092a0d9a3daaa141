import { expect, test } from 'vitest';
import { startCaregiver } from '../test/caregiver';
import { definedScopes } from '../test/definedScopes';
import { KEPT_ROWS } from './format';
import { KEPT_SCOPES } from './scopes';

// Whoever adds a scope, table or column must decide whether it may leave the device.
const LEFT_OUT_SCOPES = [
  'pin',
  'message',
  'usage',
  'usageErasure',
  'account',
  'naturalVoices',
  'backup',
];
const LEFT_OUT_TABLES = [
  'speechCache',
  'learned',
  'stepDone',
  'gameSession',
  'note',
  'usageEvent',
  'usageDay',
];
const LEFT_OUT_COLUMNS = { tile: ['useCount'] };
const PARTLY_KEPT_TABLES = ['setting', 'picture'];

test('every scope of settings is either kept or left out', () => {
  const scopes = definedScopes();
  expect(scopes).toEqual(expect.arrayContaining(['profile', 'pin']));
  expect(scopes.filter(scope => ![...KEPT_SCOPES, ...LEFT_OUT_SCOPES].includes(scope))).toEqual([]);
});

test('every table and column is either kept or left out', async () => {
  const { sqlite } = (await startCaregiver()).device;
  expect(sqlite.selectValues("SELECT name FROM sqlite_schema WHERE type = 'table'").sort()).toEqual(
    [...Object.keys(KEPT_ROWS), ...PARTLY_KEPT_TABLES, ...LEFT_OUT_TABLES].sort()
  );
  for (const [table, { shape }] of Object.entries(KEPT_ROWS)) {
    expect(sqlite.selectValues('SELECT name FROM pragma_table_info(?)', [table]).sort()).toEqual(
      [...Object.keys(shape), ...(LEFT_OUT_COLUMNS[table] ?? [])].sort()
    );
  }
});
