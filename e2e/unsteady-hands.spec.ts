import { expect, PHONE, test } from './support';
import { doubleTap, fingersOn } from './support/fingers';

test.beforeEach(({ app }) => app.firstRun());

test('a sliding finger selects, and a resting palm does not', async ({ app, page }) => {
  const putDown = await fingersOn(page);
  const sliding = await putDown(app.tile('I'));
  await sliding.slide(25, 20);
  await sliding.lift();

  const palm = await putDown(app.tile('stop'));
  for (const label of ['want', 'more']) await (await putDown(app.tile(label))).lift();
  await palm.lift();
  await app.tap('help');
  await expect(app.words).toHaveText(['I', 'want', 'more', 'help']);
});

test('a mouse, the keyboard and a screen reader each select once', async ({ app, page }) => {
  await app.tile('I').click();
  await app.tile('want').focus();
  await page.keyboard.press('Enter');
  await app.tile('more').dispatchEvent('click');
  await app.tile('help').click({ delay: 100 });
  await expect(app.words).toHaveText(['I', 'want', 'more', 'help']);
});

test('hold to select ignores a brush, and fills a ring under a hold', async ({ app, page }) => {
  await app.press('Caregiver', 'Settings', ...Array(15).fill('Increase Hold to select'));
  const putDown = await fingersOn(page);
  const toBoard = await putDown(app.button('Board'));
  await expect(app.tile('no')).toBeVisible();
  await toBoard.lift();

  await app.tap('no');
  const held = await putDown(app.tile('yes'));
  await expect(page.getByTestId('progress-ring')).toBeVisible();
  await expect(app.words).toHaveText(['yes']);
  await held.lift();
  await expect(page.getByTestId('progress-ring')).toBeHidden();
  await expect(app.words).toHaveText(['yes']);
});

test('the second touch of a double tap selects nothing that the first one brought up', async ({
  app,
  page,
}) => {
  await page.setViewportSize(PHONE);
  await page.clock.install();
  await page.reload();
  await app.tap('I', 'go');
  await doubleTap(app.button('Forms'));
  await doubleTap(app.tile('went'));
  await doubleTap(app.button('All 22'));
  await doubleTap(app.tab('Nature'));
  await app.press('Tools');
  await doubleTap(app.button('Yes'));
  await app.tap('I');
  await expect(app.words).toHaveText(['I', 'went', 'I']);
});

test('a mouse released outside the window lets go of its tile', async ({ app, page }) => {
  const tile = app.all('tile').first();
  const { x, y } = await tile.evaluate(element => element.getBoundingClientRect().toJSON());
  await page.mouse.move(x + 4, y + 40);
  await page.mouse.down();
  await expect(tile).toHaveCSS('opacity', '0.6');
  await page.mouse.move(-200, y + 40);
  await page.mouse.up();
  await expect(tile).toHaveCSS('opacity', '1');
  await expect(app.words).toHaveCount(0);
});
