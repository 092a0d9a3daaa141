import { expect, PHONE, test, turned, type App } from './support';

const LIT = ['outline-width', '5px'] as const;

/** Presses until it counts: a second press that comes too soon is taken for a tremor. */
const pressDeliberately = (app: App, name: string) =>
  expect(async () => {
    await app.press(name);
    await expect(app.button(name)).toBeHidden({ timeout: 300 });
  }).toPass();

test('the strip builds, speaks, clears, undoes and outlives a reload', async ({ app, page }) => {
  await app.firstRun();
  await app.tap('I', 'want', 'more', 'no');
  await app.press('Backspace', 'Speak');
  await expect.poll(app.heard).toContain('I want more');
  await expect(app.words.locator('svg')).toHaveCount(3);
  await app.press('Clear');
  await expect(app.words).toHaveCount(0);
  await pressDeliberately(app, 'Undo');
  await app.press('Save');
  await expect(app.notice).toHaveText('Saved to Phrases');
  await page.reload();
  await expect(app.words).toHaveText(['I', 'want', 'more']);
});

test('pages turn both ways, a tab opens at page 1, and Board leads home', async ({ app }) => {
  await app.firstRun();
  await app.press('Back a page');
  await expect(app.button(/next page/)).toHaveText('Page 4/4');
  await app.press(/next page/, /next page/);
  await expect(app.button(/next page/)).toHaveText('Page 2/4');
  await app.tab('Core').tap();
  await expect(app.button(/next page/)).toHaveText('Page 1/4');

  await app.tab('Food').tap();
  await app.press('Tools', 'Games', 'Board');
  await expect(app.tile('water')).toBeVisible();
  await app.press(/next page/, 'Find', 'Board');
  await expect(app.tab('Core')).toHaveAttribute('aria-current', 'true');
  await expect(app.button(/next page/)).toHaveText('Page 1/4');
});

test('Forms changes the last word', async ({ app }) => {
  await app.firstRun();
  await app.tap('I', 'go');
  await app.press('Forms');
  await app.tap('went');
  await expect(app.words).toHaveText(['I', 'went']);
  await expect.poll(app.heard).toEqual(['i', 'go', 'went']);
});

test('Tools shows, flips and copies the message, and a quick reply leaves it alone', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.firstRun();
  await app.tap('you', 'help');
  await app.press('Tools', "Wait, I'm typing", 'Tools', 'Copy');
  await expect(app.notice).toHaveText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('you help');
  await expect.poll(app.heard).toContain("Wait, I'm typing");

  await app.press('Tools', 'Show', 'Flip');
  const shown = page.getByRole('dialog').getByText('you help');
  await expect(shown.locator('..')).toHaveCSS('transform', 'matrix(-1, 0, 0, -1, 0, 0)');
  await app.press('Emergency');
  await expect(app.button('I need help')).toBeVisible();
});

test('settings apply at once: rate, return to Core, theme and grid', async ({ app, page }) => {
  await app.firstRun();
  await app.inSettings(async () => {
    await app.press('Increase Speech rate');
    await page.getByRole('switch', { name: 'Return to Core' }).tap();
    await page.getByRole('radio', { name: 'High contrast' }).tap();
    await app.press('Grid size');
    await app.setGrid({ rows: 8, cols: 10 });
    await expect(page.getByRole('alert')).toContainText('A new size moves words');
    await app.press('Use this size');
  });
  await expect(app.all('tile')).toHaveCount(80);
  await expect(app.tile('want')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
  await app.tab('Food').tap();
  await app.tap('water');
  await expect(app.tab('Core')).toHaveAttribute('aria-current', 'true');
  await expect.poll(app.speech).toMatchObject([{ text: 'water', rate: 1.1 }]);
});

test.describe('on a phone', () => {
  test.use({ viewport: PHONE });

  test('Find lights the way: All, the category, the page, the tile', async ({ app }) => {
    await app.firstRun();
    await expect(app.all('tab')).toHaveText(['Core', 'Food']);
    await app.press('Tools', 'Find', ...'frog');
    await app.tap('frog');
    for (const control of [app.button('All 22'), app.tab('Nature')]) {
      await expect(control).toHaveCSS(...LIT);
      await control.tap();
    }
    await expect(app.all('tab')).toHaveText(['Core', 'Nature']);
    while (!(await app.tile('frog').isVisible())) {
      const lit = await app
        .button(/ page$/)
        .evaluateAll(both => both.findIndex(each => getComputedStyle(each).outlineWidth === '5px'));
      expect(lit).not.toBe(-1);
      await app
        .button(/ page$/)
        .nth(lit)
        .tap();
    }
    await expect(app.tile('frog')).toHaveCSS(...LIT);
    await app.tap('frog');
    await expect(app.tile('frog')).not.toHaveCSS(...LIT);
    await expect(app.words).toHaveText(['frog']);
  });

  test('the newest word stays in view, and turning the phone moves no word', async ({
    app,
    page,
  }) => {
    await app.firstRun();
    await app.tap(...Array(9).fill('more'), 'stop');
    await expect(app.words.last()).toBeInViewport({ ratio: 1 });
    const upright = await app.all('tile').allTextContents();
    await page.setViewportSize(turned(PHONE));
    await expect(app.all('tile')).toHaveText(upright);
    await expect(app.all('tile').last()).toBeInViewport({ ratio: 0.99 });
  });
});

test.describe('with a slow voice', () => {
  test.use({ voice: { msPerCharacter: 20_000 } });

  for (const control of ['Stop', 'Clear']) {
    test(`${control} silences the message at once`, async ({ app }) => {
      await app.firstRun();
      await app.tap('I', 'want', 'more');
      await app.press('Speak');
      await pressDeliberately(app, control);
      await expect
        .poll(app.speech)
        .toMatchObject([{ outcome: 'cancelled' }, { text: 'I want more', outcome: 'cancelled' }]);
    });
  }
});

test.describe('with a voice that fails', () => {
  test.use({ voice: { voices: [{ name: 'Ada', lang: 'en-US', fault: 'fails' }] } });

  test('the message fills the screen, with advice', async ({ app, page }) => {
    await app.firstRun();
    await app.tap('I', 'want');
    await app.press('Speak');
    await expect(page.getByRole('dialog')).toContainText(/I want.*install a voice/);
  });
});
