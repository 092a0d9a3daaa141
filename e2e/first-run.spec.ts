import { expect, PHONE, test } from './support';
import { doubleTap } from './support/fingers';

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('check 1: first run works offline, and a tile speaks with the device voice', async ({
    app,
  }) => {
    await app.installAndGoOffline();
    await app.firstRun();
    await expect(app.all('tab')).toHaveCount(22);
    await expect(app.all('tile')).toHaveCount(20);
    await app.tap('want');
    await expect.poll(app.speech).toMatchObject([{ text: 'want', voice: 'Ada' }]);
  });

  test('check 2: "I want water" is saved, and speaks from Phrases offline', async ({
    app,
    page,
  }) => {
    await app.installAndGoOffline();
    await app.firstRun();
    await app.tab('Food').tap();
    await app.tap('I', 'want', 'water');
    await app.press('Save');
    await expect(app.notice).toHaveText('Saved to Phrases');
    await page.reload();
    await app.press('Phrases', 'I want water');
    await expect.poll(app.heard).toEqual(['I want water']);
  });
});

test.describe('on a phone', () => {
  const voices = [
    { name: 'Cloud', lang: 'en-US', localService: false },
    { name: 'Ada', lang: 'en-US' },
    { name: 'Bo', lang: 'en-GB' },
  ];
  test.use({ viewport: PHONE, voice: { voices } });

  test('first run lists local voices, previews the grid, and survives a trip to Emergency', async ({
    app,
    page,
  }) => {
    await page.goto('/');
    await app.press('Next');
    await expect(page.getByRole('radio')).toHaveText([/Ada/, /Bo/]);
    await page.getByRole('radio', { name: 'Bo' }).tap();
    await app.press('Next');
    await expect(page.getByRole('img', { name: 'Preview of the 4 by 4 grid' })).toBeVisible();
    await app.setGrid({ rows: 2, cols: 2 });

    await app.press('Emergency', 'I need help', 'Close', 'Next', 'Skip');
    await expect(app.all('tile')).toHaveText(['want', 'more', 'help', 'stop']);
    await expect(app.tile('want').getByText('want')).toHaveCSS('font-family', 'Inter, sans-serif');
    await expect.poll(app.speech).toMatchObject([
      { text: 'Hello, this is my voice.', voice: 'Bo' },
      { text: 'I need help', voice: 'Bo' },
    ]);
  });
});

test('a new install starts in the device’s dark scheme, and keeps it', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/');
  await expect(page.getByText('Welcome to Vireo')).toHaveCSS('color', /^rgb\((2\d\d(, )?){3}\)$/);
  await app.firstRun();
  await page.emulateMedia({ colorScheme: 'light' });
  await page.reload();
  await app.press('Caregiver', 'Settings');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a double tap on Next does not skip the PIN', async ({ app, page }) => {
  await page.clock.install();
  await page.goto('/');
  await app.press('Next', 'Next');
  await doubleTap(app.button('Next'));
  await app.press(...'2580');
  await doubleTap(app.button('Next'));
  await app.press(...'2580');
  await doubleTap(app.button('Next'));
  await expect(app.all('recovery-code')).toBeVisible();
});
