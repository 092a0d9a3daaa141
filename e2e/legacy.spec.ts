import { expect, test } from './support';
import { whileClosed } from './support/database';

test('check 10: after an upgrade the old pictures are gone, and a second launch does no purge', async ({
  app,
  page,
}) => {
  await app.firstRun();
  await whileClosed(page, async ({ query, writeFile }) => {
    await query(`DELETE FROM setting WHERE name = 'legacyPicsPurged'`);
    await query(
      `INSERT INTO picture (id, source, localPath, altText) VALUES ('old', 'legacy', 'pictures/legacy/old.png', '')`
    );
    await query(`UPDATE tile SET label = 'BANANA', pictureId = 'old' WHERE id = 'core/want'`);
    await query(`UPDATE tile SET label = 'Zorblat', pictureId = 'old' WHERE id = 'core/more'`);
    await writeFile('pictures/legacy/old.png', new Uint8Array([1]));
  });
  await expect(app.tile('BANANA').locator('svg')).toBeVisible();
  await expect(app.tile('Zorblat')).toBeVisible();
  await expect(app.tile('Zorblat').locator('svg, img')).toHaveCount(0);

  await whileClosed(page, async ({ query, listFiles, writeFile }) => {
    expect(await listFiles()).toEqual([]);
    expect(await query('SELECT * FROM picture')).toEqual([]);
    await writeFile('pictures/legacy/later.png', new Uint8Array([2]));
  });
  await expect(app.tile('BANANA')).toBeVisible();
  const later = await whileClosed(page, ({ readFile }) => readFile('pictures/legacy/later.png'));
  expect(later).toEqual(new Uint8Array([2]));
});
