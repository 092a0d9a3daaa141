import { expect, test, type App } from './support';
import { whileClosed } from './support/database';

const clueWord = (app: App) => app.all('clue').innerText();

test('find the word speaks, meets a miss gently, and records the score', async ({ app, page }) => {
  await app.firstRun({ grid: { rows: 2, cols: 2 } });
  await app.press('Games', 'Find the word');
  await expect(app.all('choice')).toHaveCount(4);
  const word = await clueWord(app);
  await expect.poll(app.heard).toHaveLength(2);
  const asked = await app.heard();
  await app.press('Hear it again');
  await expect.poll(app.heard).toEqual([...asked, ...asked]);

  const [other] = (await app.all('choice').allInnerTexts()).filter(label => label !== word);
  await app.named('choice')(other).tap();
  await app.press('Board', 'Games');
  await expect(page.getByText('Try another one')).toBeVisible();

  for (let number = 1; number <= 5; number++) {
    await expect(page.getByRole('img', { name: `Question ${number} of 5` })).toBeVisible();
    await app
      .named('choice')(await clueWord(app))
      .tap();
    await app.press('Next');
  }
  await expect(page.getByText('Right on the first try: 4 of 5')).toBeVisible();
  await app.press('Caregiver', 'Insights');
  await expect(page.getByText('1 round, 80% right on the first try')).toBeVisible();
  await expect(page.getByText(/^Nothing was counted/)).toBeVisible();
});

test.describe('with no voice', () => {
  test.use({ voice: { voices: [] } });

  test('matching and ordering use the visible words, or ask for more', async ({ app, page }) => {
    const hide = (where: string) =>
      whileClosed(page, ({ query }) => query(`UPDATE tile SET hidden = 1 WHERE wordId ${where}`));
    await app.firstRun();
    await hide("NOT IN ('breakfast', 'lunch', 'dinner')");

    await app.press('Games', 'Picture matching');
    await app.press((await app.all('clue').getByRole('img').getAttribute('aria-label')) ?? '');
    await expect(page.getByText('That’s it!')).toBeVisible();

    await app.press('All games', 'Put in order');
    for (const meal of ['breakfast', 'lunch', 'dinner']) await app.named('choice')(meal).tap();
    await app.press('Next');
    await expect(page.getByText('Right on the first try: 1 of 1')).toBeVisible();

    await hide("= 'lunch'");
    await app.press('Games', 'Put in order');
    await expect(page.getByText('This game needs more words')).toBeVisible();
  });
});
