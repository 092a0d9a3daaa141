import { expect, test } from 'vitest';
import { newDevice } from '../../test/device';
import { photosOf, PICTURE_HOLDERS } from './photos';

const camera = { photos: { pick: async () => ({ outcome: 'picked', jpeg: new Uint8Array([7]) }) } };

test('a photo outlives its open form, and goes at the next launch if nothing took it', async () => {
  const device = newDevice(camera);
  const photos = photosOf(await device.launch());
  await photos.add('camera');
  await photos.removeUnused();
  expect([...device.files.stored.values()]).toEqual([new Uint8Array([7])]);

  await device.launch();
  expect(device.files.stored.size).toBe(0);
  expect(device.sqlite.selectValue('SELECT count(*) FROM picture')).toBe(0);
});

test.each([
  `UPDATE tile SET pictureId = ? WHERE id = 'food/apple'`,
  `UPDATE category SET pictureId = ? WHERE id = 'food'`,
  `INSERT INTO phrase (id, folder, text, pictureId, position, onWatch, createdAt) VALUES ('p', '', 'Hi', ?, 900, 0, 0)`,
  `INSERT INTO scheduleStep (id, scheduleId, pictureId, label, time, position) VALUES ('a', 's', ?, 'Bus', '08:00', 0)`,
  `INSERT INTO setting VALUES ('any', 'list', json_array(json_object('pictureId', ?)))`,
])('a photo in use is kept: %s', async statement => {
  const device = newDevice(camera);
  const { id } = await photosOf(await device.launch()).add('library');
  device.sqlite.exec(`INSERT INTO schedule (id, name, repeatDays) VALUES ('s', 'Morning', '[]')`);
  device.sqlite.exec({ sql: statement, bind: [id] });
  await device.launch();
  expect([...device.files.stored.keys()]).toEqual([
    device.sqlite.selectValue('SELECT localPath FROM picture'),
  ]);
});

test('every table that can hold a picture is known', async () => {
  const device = newDevice();
  await device.launch();
  const tables = device.sqlite
    .selectValues(`SELECT t.name FROM sqlite_schema t, pragma_table_info(t.name) c
    WHERE t.type = 'table' AND c.name = 'pictureId'`);
  expect(new Set(tables)).toEqual(new Set(Object.keys(PICTURE_HOLDERS)));
});

test('a refusal, a broken picker and a full disk each name their cause', async () => {
  const device = newDevice(camera);
  const fail = () => Promise.reject(new Error('failed'));
  const outcomeWith = async parts =>
    (await photosOf(await device.launch(parts)).add('camera')).outcome;
  expect(await outcomeWith({ photos: { pick: async () => ({ outcome: 'denied' }) } })).toBe(
    'denied'
  );
  expect(await outcomeWith({ photos: { pick: fail } })).toBe('unreadable');
  expect(await outcomeWith({ files: { ...device.files, write: fail } })).toBe('notStored');
});
