import { readFile } from 'node:fs/promises';
import { expect, test } from './support';
import { whileClosed } from './support/database';
import { fingersOn } from './support/fingers';

test('the Board speaks without the code for a photo or for the ring of a hold', async ({
  app,
  page,
}) => {
  await page.route(/assets\/(UserPicture|ProgressRing)-/, route => route.abort());
  await app.firstRun();
  await whileClosed(page, async ({ query, writeFile }) => {
    await writeFile('pictures/a.png', await readFile('apps/web/public/icon-192.png'));
    await query(`INSERT INTO picture VALUES ('user-a', 'user', 'pictures/a.png', '', NULL)`);
    await query(`UPDATE tile SET pictureId = 'user-a' WHERE id = 'core/want'`);
    await query(`REPLACE INTO setting VALUES ('profile', 'holdMs', '500')`);
  });
  await expect(app.tile('want')).toBeVisible();
  await expect(app.tile('want').locator('[aria-hidden]')).toHaveCount(0);

  const putDown = await fingersOn(page);
  const ringRefused = page.waitForEvent('requestfailed');
  await putDown(app.tile('want'));
  await ringRefused;
  await expect.poll(app.heard).toEqual(['want']);
  await expect(app.words).toHaveText(['want']);
});
