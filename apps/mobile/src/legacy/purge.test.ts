import { expect, test } from 'vitest';
import { newDevice } from '../../test/device';
import { catalogOf } from '../catalog';

const OWN_FILES = ['pictures/legacy/gran.jpg', 'pictures/user-dog.jpg'];

/** A device as a version with the old picture library left it. */
async function oldDevice() {
  const device = newDevice();
  await device.launch();
  device.sqlite.exec(`
    DELETE FROM setting WHERE name = 'legacyPicsPurged';
    INSERT INTO picture (id, source, localPath, altText) VALUES
      ('old-1', 'legacy', 'pictures/legacy/1.png', ''), ('old-2', 'symbols', 'pictures/legacy/a/2.png', ''),
      ('old-3', 'legacy', 'pictures/user-dog.jpg', ''),
      ('user-gran', 'user', 'pictures/legacy/gran.jpg', ''), ('user-dog', 'user', 'pictures/user-dog.jpg', '');
    INSERT INTO tile (id, categoryId, position, label, pictureId) VALUES
      ('case', 'food', 300, 'BANANA', 'old-1'), ('spaces', 'food', 301, ' Ice\u00a0  cream ', 'old-2'),
      ('joined', 'food', 302, 'icecream', 'old-2'), ('unknown', 'food', 303, 'zorblat', 'old-3'),
      ('gran', 'food', 304, 'apple', 'user-gran'), ('dog', 'food', 305, 'dog', 'user-dog');
    UPDATE tile SET pictureId = 'old-1' WHERE id = 'food/apple';
    UPDATE tile SET pictureId = 'old-1', label = 'zorblat' WHERE id = 'food/banana';
    UPDATE category SET pictureId = 'old-2' WHERE id = 'food';
    INSERT INTO phrase (id, folder, text, pictureId, position, onWatch, createdAt)
      VALUES ('p', '', 'Take me to Leeds', 'old-1', 900, 0, 0);
    INSERT INTO schedule (id, name, repeatDays) VALUES ('s', 'Morning', '[]');
    INSERT INTO scheduleStep (id, scheduleId, pictureId, label, time, position)
      VALUES ('step', 's', 'old-1', 'Apple', '08:00', 0);
  `);
  for (const path of ['1.png', 'a/2.png', 'unlisted.png']
    .map(name => `pictures/legacy/${name}`)
    .concat(OWN_FILES))
    await device.files.write(path, new Uint8Array([1]));
  return device;
}

function expectPurged({ sqlite, files }, host) {
  const { tiles, categories } = catalogOf(host).state.getState();
  expect(Object.fromEntries(tiles.food.map(({ id, pictureId }) => [id, pictureId]))).toMatchObject({
    case: 'banana',
    spaces: 'ice-cream',
    joined: 'ice-cream',
    unknown: null,
    gran: 'user-gran',
    dog: 'user-dog',
    'food/apple': 'apple',
    'food/banana': null,
  });
  expect(categories.find(({ id }) => id === 'food').pictureId).toBe('category-food');
  expect(sqlite.selectValue(`SELECT pictureId FROM phrase WHERE id = 'p'`)).toBeNull();
  expect(sqlite.selectValue(`SELECT pictureId FROM scheduleStep WHERE id = 'step'`)).toBe('apple');
  expect(sqlite.selectValues('SELECT id FROM picture ORDER BY id')).toEqual([
    'user-dog',
    'user-gran',
  ]);
  expect([...files.stored.keys()]).toEqual(OWN_FILES);
  expect(sqlite.selectValue(`SELECT json FROM setting WHERE name = 'legacyPicsPurged'`)).toBe(
    'true'
  );
}

test('check 10: the first launch purges the old pictures, and the second does no purge', async () => {
  const device = await oldDevice();
  expectPurged(device, await device.launch());

  await device.files.write('pictures/legacy/later.png', new Uint8Array([1]));
  await device.launch();
  expect(device.files.stored.has('pictures/legacy/later.png')).toBe(true);
});

// Its five steps are the remap, three removals and the flag.
test.each([0, 1, 2, 3, 4])('killed after %i steps, it finishes at the next launch', async steps => {
  const device = await oldDevice();
  await new Promise(killed => {
    let left = steps;
    const mortal = act => input => {
      if (left-- > 0) return act(input);
      killed();
      return new Promise(() => {});
    };
    void device.launch({
      files: { ...device.files, remove: mortal(device.files.remove) },
      openDatabase: async () => ({
        ...device.database,
        transact: mortal(device.database.transact),
      }),
    });
  });
  expect(
    device.sqlite.selectValue(`SELECT json FROM setting WHERE name = 'legacyPicsPurged'`)
  ).toBeUndefined();
  expectPurged(device, await device.launch());
});

test('a file that cannot be removed leaves the board working, and goes next time', async () => {
  const device = await oldDevice();
  const host = await device.launch({
    files: { ...device.files, remove: () => Promise.reject(new Error('busy')) },
  });
  expect(catalogOf(host).state.getState().tiles.food.at(-1).id).toBe('dog');
  expectPurged(device, await device.launch());
});

test('without the database, no file is touched', async () => {
  const device = await oldDevice();
  await device.launch({ openDatabase: () => Promise.reject(new Error('locked')) });
  expect(device.files.stored.size).toBe(5);
});
