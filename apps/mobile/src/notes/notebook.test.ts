import { expect, it } from 'vitest';
import { newDevice } from '../../test/device';
import { notebookOf } from './notebook';

it('keeps a note’s date and place when it is edited', async () => {
  let now = 1000;
  const device = newDevice({ clock: { now: () => now, elapsed: () => now } });
  const notebook = notebookOf(await device.launch());
  for (const [id, body] of [
    ['a', 'First'],
    ['b', 'Second'],
    ['a', 'It\'s "new"\n新'],
  ]) {
    await notebook.save(id, body);
    now += 1000;
  }
  const restarted = notebookOf(await device.launch());
  await restarted.open();
  expect(restarted.state.getState().notes).toEqual([
    { id: 'b', body: 'Second', createdAt: 2000, updatedAt: 2000 },
    { id: 'a', body: 'It\'s "new"\n新', createdAt: 1000, updatedAt: 3000 },
  ]);
  expect(notebook.state.getState()).toEqual(restarted.state.getState());
});

it('reads 2,000 notes a page at a time, each once, though many share a time', async () => {
  const device = newDevice();
  const { open, readOlder, state } = notebookOf(await device.launch());
  device.sqlite.exec(`WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 2000)
    INSERT INTO note SELECT 'n' || i, 'Note ' || i, i / 7, i / 7 FROM n`);
  await open();
  expect(state.getState().notes).toHaveLength(40);
  for (let page = 0; page < 50; page++) await Promise.all([readOlder(), readOlder()]);
  const ids = state.getState().notes?.map(note => note.id);
  expect([ids?.length, new Set(ids).size]).toEqual([2000, 2000]);
});

it('reports what could not be saved, deleted or read', async () => {
  const device = newDevice();
  const { open, save, remove, find, state } = notebookOf(await device.launch());
  await save('a', 'Kept');
  device.sqlite.exec('ALTER TABLE note RENAME TO away');
  expect([await save('a', 'New'), await remove('a'), find('a')?.body]).toEqual([
    false,
    false,
    'Kept',
  ]);
  await open();
  expect(state.getState().failed).toBe(true);
  device.sqlite.exec('ALTER TABLE away RENAME TO note');
  await open();
  expect(state.getState()).toMatchObject({ failed: false, notes: [{ body: 'Kept' }] });
});

it('keeps the date of an edited note that is not among those read', async () => {
  const device = newDevice();
  const { open, save, find } = notebookOf(await device.launch());
  device.sqlite.exec("INSERT INTO note VALUES ('old', 'Before', 5, 5)");
  await save('old', 'After');
  await open();
  expect(find('old')).toMatchObject({ body: 'After', createdAt: 5 });
});
