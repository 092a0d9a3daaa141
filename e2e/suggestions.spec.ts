import { expect, test } from './support';

test('the board suggests next words, until a setting turns that off', async ({ app, page }) => {
  await app.firstRun();
  await app.tap('I', 'want');
  await app.named('chip')('to').tap();
  await expect(app.words).toHaveText(['I', 'want', 'to']);
  await expect.poll(app.heard).toContain('to');

  const place = await app.tile('want').boundingBox();
  await app.inSettings(() => page.getByRole('switch', { name: /suggest/i }).tap());
  await app.tap('go');
  await expect(app.words).toHaveCount(4);
  await expect(app.all('chip')).toHaveCount(0);
  expect(await app.tile('want').boundingBox()).toEqual(place);
});

test('a spoken word is offered until a caregiver has it forgotten', async ({ app, page }) => {
  const field = page.getByRole('textbox', { name: 'Message' });
  await app.firstRun();
  await app.press('Keyboard');
  await field.pressSequentially('bring riluzole');
  await app.press('Speak', 'Clear');
  await field.pressSequentially('my ril');
  await expect(app.named('chip')('riluzole')).toBeVisible();

  await app.press('Caregiver', 'Settings', 'Typing and prediction', 'Learned words');
  await app.press('Forget riluzole', 'Forget');
  await expect(app.button(/^Forget bring/i)).toBeVisible();
  await expect(app.button('Forget riluzole')).toHaveCount(0);
  await app.press('Keyboard');
  await expect(app.all('chip').first()).toBeVisible();
  await expect(app.named('chip')('riluzole')).toHaveCount(0);
});
