import { strToU8, zipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import { newDevice } from '../../test/device';
import { jobsOf } from './jobs';
import { lastBackupOf } from './lastBackup';
import { board, dataUri, json, obz, svg } from './test/boards.mts';
import { startCaregiver } from './test/caregiver';

const small = board('Café', [['thé']]);
const many = (count: number, make: (index: number) => unknown) =>
  Array.from({ length: count }, (_, index) => make(index));

/** An archive whose directory says that it unpacks to 201 MB. */
function oversized() {
  const file = Buffer.from(zipSync({ 'a.obf': json(small) }, { level: 0 }));
  file.writeUInt32LE(201_000_000, file.lastIndexOf('PK\x01\x02') + 24);
  return file;
}

const oneButtonEverywhere = { grid: { order: many(16, () => many(16, () => '0.0')) } };

test.each([
  ['tooLarge', oversized()],
  ['tooManyButtons', json({ ...small, buttons: many(20_001, id => ({ id, label: 'x' })) })],
  ['tooManyButtons', obz(many(79, index => board(`b${index}`, [['x']], oneButtonEverywhere)))],
  ['tooManyBoards', obz(many(5001, index => ({ id: `b${index}`, buttons: [] })))],
  ['damaged', obz([small]).slice(0, -40)],
  ['damaged', json(small).slice(0, -9)],
  ['notUtf8', Buffer.from(JSON.stringify(small), 'latin1')],
  ['notUtf8', Buffer.from(`\ufeff${JSON.stringify(small)}`, 'utf16le')],
  ['notBoards', new Uint8Array()],
  ['notBoards', Uint8Array.of(255, 216, 255, 224, 74)],
  ['notBoards', json({ name: 'a package' })],
  ['notBoards', zipSync({ 'word/document.xml': strToU8('<a/>') })],
  ['noGrid', json({ ...small, grid: undefined })],
  ['gridTooLarge', json({ ...small, grid: { ...small.grid, rows: 1e9 } })],
  ['noButtons', json(board('Empty', [[null]]))],
])('a file is refused as %s, and nothing changes', async (cause, file) => {
  const caregiver = await startCaregiver();
  const before = caregiver.everything();
  expect(await caregiver.importBoards(file)).toEqual({ is: 'refused', cause });
  expect(caregiver.everything()).toEqual(before);
});

test('a backup and a board file are told apart by content', async () => {
  const caregiver = await startCaregiver();
  expect((await caregiver.importBoards(await caregiver.backUp())).cause).toBe('isBackup');
  expect((await caregiver.chooseBackup(obz([small]))).cause).toBe('notBackup');
});

const pictured = json(
  board('Pictured', [many(5, image_id => ({ label: 'x', image_id }))], {
    images: many(5, id => ({ id, data: dataUri(svg(`${id}`)) })),
  })
);

async function withRoomForThree(afterwards: () => Promise<void>) {
  const device = newDevice();
  const write = (path, bytes) =>
    device.files.stored.size < 3 ? device.files.write(path, bytes) : afterwards();
  return startCaregiver(device, { files: { ...device.files, write } });
}

test('an import that fills the device leaves nothing behind', async () => {
  const caregiver = await withRoomForThree(() => Promise.reject(new Error('ENOSPC')));
  const before = caregiver.everything();
  expect(await caregiver.importBoards(pictured)).toEqual({ is: 'refused', cause: 'notStored' });
  expect(caregiver.everything()).toEqual(before);
});

test('an import that is killed leaves nothing after the next launch', async () => {
  const caregiver = await withRoomForThree(() => new Promise(() => {}));
  const before = caregiver.everything();
  void caregiver.importBoards(pictured);
  await vi.waitFor(() => expect(caregiver.device.files.stored.size).toBe(3), 10_000);
  await caregiver.device.launch();
  expect(caregiver.everything()).toEqual(before);
});

test.each([
  [async () => true, 'saved', expect.any(Number)],
  [async () => false, 'idle', null],
  [async () => 'unknown', 'unconfirmed', null],
  [() => Promise.reject(new Error('read-only')), 'refused', null],
])('only a backup that was saved counts as the last one (%#)', async (save, stage, madeAt) => {
  const device = newDevice();
  const jobs = jobsOf(await device.launch({ documents: { save } }));
  await jobs.backUp();
  expect(jobs.state.getState().is).toBe(stage);
  expect(lastBackupOf(await device.launch()).state.getState()).toEqual({ madeAt });
});

test('a database that will not open gives no empty backup', async () => {
  const openDatabase = () => Promise.reject(new Error('corrupt'));
  const caregiver = await startCaregiver(newDevice({ openDatabase }));
  expect(await caregiver.backUp()).toBeUndefined();
  expect(caregiver.stage()).toEqual({ is: 'refused', cause: 'noStorage' });
});
