import fc from 'fast-check';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import { newDevice } from '../../../test/device';
import { fakeVoices, voice } from '../../../test/fakeVoices';
import { applyEditOf, deleteCategory, deleteTile, saveTile } from '../../editor/edits';
import { word } from '../../editor/test/editing';
import { emergencyRecordOf, storeRecord } from '../../emergency/record';
import { noticesOf } from '../../notices';
import { photosOf } from '../../picture-choice';
import { scheduleStatements } from '../../schedule/rows';
import { settingsOf } from '../../settings';
import { speechOf } from '../../speech';
import { sql, storageOf } from '../../storage';
import { anySet } from '../test/anySet';
import { json } from '../test/boards.mts';
import { startCaregiver } from '../test/caregiver';
import { CONTENTS_FILE, KEPT_ROWS } from './format';

/** A device that a family has made its own, with `text` wherever they could write. */
async function wellUsed(text = 'Nana') {
  let taken = 0;
  const pick = async () => ({ outcome: 'picked', jpeg: Uint8Array.of(255, 216, 255, ++taken) });
  const caregiver = await startCaregiver(newDevice({ photos: { pick } }));
  const host = caregiver.host();
  const photo = async () => (await photosOf(host).add('camera')).id;
  const [apply, place] = [applyEditOf(host), { categoryId: 'people', slot: 300 }];

  await apply(saveTile('safety/own', place, word(`a${text}`, { pictureId: await photo() })));
  await apply(deleteTile('food/banana'));
  await apply(deleteCategory('nature', null));
  const steps = [{ id: 'step', label: text, time: '07:30', pictureId: await photo() }];
  await storageOf(host).write([
    ...scheduleStatements({ id: 'day', name: text, date: null, repeatDays: [1, 7], steps }),
    sql`DELETE FROM phrase WHERE id = 'starter:hello'`,
    sql`UPDATE phrase SET text = ${text}, starterId = NULL, onWatch = 1 WHERE id = 'starter:bye'`,
  ]);
  const messages = [{ id: 'own', text, pictureId: await photo() }];
  await storeRecord(host, { medicalNotes: text, messages });
  await settingsOf(host).update({ firstRunDone: true, gridCols: 7, voiceIds: { en: 'ada' } });
  return caregiver;
}

function voiceOn({ rows, picture, host }) {
  return {
    tables: Object.keys(KEPT_ROWS).map(rows),
    pictures: rows('picture').map(({ id }) => [id, picture(id)]),
    settings: settingsOf(host()).state.getState(),
    emergency: emergencyRecordOf(host()).state.getState(),
  };
}

const PRIVATE_ROWS = `
  INSERT INTO note VALUES ('n', 'SECRET', 1, 1);
  INSERT INTO learned VALUES ('xx', 'SECRET', 1, 1);
  INSERT INTO usageEvent VALUES (1, NULL, 'SECRET', 1, 9e12);
  INSERT INTO gameSession VALUES ('SECRET', 'match', 9e12, 1, 1);
  INSERT INTO stepDone VALUES ('step', 'SECRET');
  UPDATE tile SET useCount = 7 WHERE id = 'food/apple';
  INSERT INTO setting SELECT value, 'kept', '"SECRET"'
    FROM json_each('["pin", "message", "account", "usage", "unknown"]')`;

function rewritten(file: Uint8Array, change: (contents) => unknown) {
  const files = unzipSync(file);
  const contents = JSON.parse(strFromU8(files[CONTENTS_FILE]));
  change(contents);
  return zipSync({ ...files, [CONTENTS_FILE]: json(contents) });
}

test(
  'backup then restore loses nothing and brings nothing back',
  { timeout: 120_000 },
  async () => {
    await fc.assert(
      fc.asyncProperty(
        anySet,
        anySet,
        fc.string({ unit: 'grapheme' }),
        async (kept, lost, text) => {
          const [from, to] = [await wellUsed(text), await startCaregiver()];
          await from.importBoards(kept);
          await to.importBoards(lost);
          await settingsOf(to.host()).update({ theme: 'dark' });
          await to.restore(await from.backUp());
          expect(voiceOn(to)).toEqual(voiceOn(from));
          expect(to.seen(() => true)).toEqual(from.seen(() => true));
          expect(to.device.files.stored.size).toBe(from.device.files.stored.size);
        }
      ),
      { seed: 11, numRuns: 8, endOnFailure: true }
    );
  }
);

test('nothing private goes into a backup, and a restore leaves all of it in place', async () => {
  const caregiver = await wellUsed();
  caregiver.device.sqlite.exec(PRIVATE_ROWS);
  const file = await caregiver.backUp();
  expect(Buffer.concat(Object.values(unzipSync(file))).toString()).not.toMatch(/SECRET|useCount/);

  const tables = ['note', 'learned', 'usageEvent', 'gameSession', 'stepDone', 'setting'];
  const before = [voiceOn(caregiver), tables.map(caregiver.rows)];
  await applyEditOf(caregiver.host())(deleteTile('safety/own'));
  await caregiver.restore(file);
  expect([voiceOn(caregiver), tables.map(caregiver.rows)]).toEqual(before);
  expect(caregiver.device.files.stored.size).toBe(3);
  expect(noticesOf(caregiver.host()).state.getState().notice.key).toBe('backup.restored');
});

test('no file can switch on what sends or records words, or set the PIN', async () => {
  const caregiver = await startCaregiver();
  const file = rewritten(await caregiver.backUp(), ({ settings }) =>
    settings.push(
      { scope: 'profile', name: 'naturalVoice', value: true },
      { scope: 'profile', name: 'remember', value: true },
      { scope: 'profile', name: 'theme', value: 'dark' },
      { scope: 'pin', name: 'pinHash', value: 'other' }
    )
  );
  await settingsOf(caregiver.host()).update({ remember: false });
  await caregiver.restore(file);
  expect(settingsOf(caregiver.host()).state.getState()).toMatchObject({
    naturalVoice: false,
    remember: false,
    theme: 'dark',
  });
  expect(caregiver.rows('setting').map(({ scope }) => scope)).not.toContain('pin');
});

test.each([
  ['inputMode', 'head', false],
  ['inputMode', 'voice', false],
  ['usesCamera', true, false],
  ['inputMode', 'switch', true],
])('a restore opens no camera or microphone: %s %s travels: %s', async (name, value, travels) => {
  const caregiver = await startCaregiver();
  const setting = { scope: 'access', name, value };
  await caregiver.restore(
    rewritten(await caregiver.backUp(), ({ settings }) => settings.push(setting))
  );
  expect(caregiver.rows('setting').some(({ scope }) => scope === 'access')).toBe(travels);
});

test('a device without the old voice speaks with one of its own', async () => {
  const voices = fakeVoices([voice('ada', 'en-US', { local: false }), voice('bo', 'en-GB')]);
  const caregiver = await startCaregiver(newDevice({ voices }));
  await caregiver.restore(await (await wellUsed()).backUp());
  speechOf(caregiver.host()).say('hello', 'word');
  await vi.waitFor(() => expect(voices.log).toMatchObject([{ voiceId: 'bo' }]));
});

test('the app as it was cannot write over a restore, even while that is being stored', async () => {
  const from = await wellUsed();
  const to = await startCaregiver();
  const old = to.host();
  const { transact } = to.device.database;
  to.device.database.transact = async statements => {
    await transact(statements);
    if (statements.some(({ text }) => text.startsWith('DELETE FROM setting')))
      void settingsOf(old).update({ gridCols: 2 });
  };
  await to.restore(await from.backUp());
  await applyEditOf(old)(deleteTile('food/apple'));
  await photosOf(old).removeUnused();
  expect(voiceOn(await startCaregiver(to.device))).toEqual(voiceOn(from));
});

test.each([
  ['newer', contents => Object.assign(contents, { version: 99, tables: 'changed' })],
  ['newer', ({ tables }) => (tables.tile[0].wordId = 'a-later-word')],
  ['damaged', ({ tables }) => tables.category.pop()],
  ['damaged', ({ tables }) => (tables.schedule[0].repeatDays = 'often')],
  ['damaged', ({ pictures }) => (pictures[0].file = '../vireo.sqlite')],
])('a backup that is %s is refused before anything changes', async (cause, change) => {
  const caregiver = await wellUsed();
  const file = rewritten(await caregiver.backUp(), change);
  const before = caregiver.everything();
  expect(await caregiver.restore(file)).toEqual({ is: 'refused', cause });
  expect(caregiver.everything()).toEqual(before);
});

test('a restore that fails at its last statement changes nothing, and the app carries on', async () => {
  const caregiver = await wellUsed('mine');
  const before = caregiver.everything();
  caregiver.device.sqlite.exec(
    "CREATE TRIGGER full BEFORE UPDATE ON picture BEGIN SELECT raise(ABORT, 'full'); END"
  );
  const file = await (await wellUsed('theirs')).backUp();
  expect(await caregiver.restore(file)).toEqual({ is: 'refused', cause: 'notStored' });
  expect(caregiver.everything()).toEqual(before);
  expect(await settingsOf(caregiver.host()).update({ theme: 'dark' })).toBe(true);
});

test('a lost photo is reported, and does not stop the backup', async () => {
  const caregiver = await wellUsed();
  await caregiver.device.files.remove(caregiver.rows('picture')[0].localPath);
  const file = await caregiver.backUp();
  expect(caregiver.stage()).toMatchObject({ is: 'saved', file: { missingPictures: 1 } });
  expect((await caregiver.chooseBackup(file)).backup.pictures).toHaveLength(2);
});
