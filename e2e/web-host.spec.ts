import { categories, words } from '@vireo/vocabulary';
import { appendFileSync, cpSync, readdirSync, readFileSync } from 'node:fs';
import { driveApp, expect, test } from './support';
import { whileClosed } from './support/database';
import { serve } from './support/serveRelease';

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app contacts no other host on any screen', async ({ app, page, context, baseURL }) => {
    const origins = new Set<string>();
    const refused: string[] = [];
    context.on('request', request => origins.add(new URL(request.url()).origin));
    page.on(
      'console',
      entry => /Content.Security.Policy/i.test(entry.text()) && refused.push(entry.text())
    );
    await app.firstRun();
    await app.tap('I', 'want');
    await app.press('Speak', 'Save');
    for (const link of await page.getByRole('navigation').getByRole('button').all()) {
      await link.tap();
      await expect(link).toHaveAttribute('aria-current', 'true');
    }
    expect([[...origins], refused]).toEqual([[new URL(baseURL ?? '').origin], []]);
  });

  test('every built-in picture is there offline', async ({ app, page }) => {
    await app.installAndGoOffline();
    await app.firstRun({ grid: { rows: 8, cols: 10 } });
    await app.inSettings(() => page.getByRole('switch', { name: 'Show adult words' }).tap());
    await expect(app.all('tab').locator('svg')).toHaveCount(categories.length);

    const drawn = new Set<string>();
    for (const tab of await app.all('tab').all()) {
      await tab.tap();
      await expect(tab).toHaveAttribute('aria-current', 'true');
      const pages = Number((await app.button(/next page/).innerText()).split('/')[1]);
      for (let number = 1; number <= pages; number++) {
        if (number > 1) await app.press(/next page/);
        await expect(app.button(/next page/)).toHaveText(`Page ${number}/${pages}`);
        const pictures = await app
          .all('tile')
          .locator('svg')
          .evaluateAll(all => all.map(svg => svg.innerHTML));
        pictures.forEach(picture => drawn.add(picture));
      }
    }
    expect(drawn.size).toBe(Object.values(words).filter(word => word.pictureId).length);
  });

  test('an update waits, and never reloads the page', async ({ app, page }, testInfo) => {
    const folder = testInfo.outputPath('site');
    cpSync('apps/web/dist', folder, { recursive: true, filter: file => !file.endsWith('.map') });
    const site = await serve(folder);
    await page.goto(site.url);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await app.firstRun();
    await app.tap('I');

    appendFileSync(`${folder}/sw.js`, '\n// A later release.');
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
      .toBe('installed');
    await app.tap('want');
    await expect.poll(app.heard).toEqual(['i', 'want']);
    await site.close();
  });
});

test('the release holds nothing from dev/', () => {
  const maps = readdirSync('apps/web/dist/assets').filter(name => name.endsWith('.map'));
  const sources = maps.flatMap(
    name => JSON.parse(readFileSync(`apps/web/dist/assets/${name}`, 'utf8')).sources
  );
  expect(sources).toContain('../../../mobile/src/App.tsx');
  expect(sources.filter(source => /\.\.\/dev\/|espeak/.test(source))).toEqual([]);
});

test('a second tab says so, still has Emergency, and can take over', async ({
  app,
  page,
  context,
}) => {
  await app.firstRun();
  await app.tap('more');
  const second = driveApp(await context.newPage());
  await second.page.goto('/');
  await expect(second.page.getByText('Vireo is open in another tab')).toBeVisible();
  await second.press('Emergency', 'I need help', 'Close', 'Use Vireo here');
  await expect(second.words).toHaveText(['more']);
  await expect.poll(second.heard).toEqual(['I need help']);

  await second.tap('help');
  await expect(page.getByText('Vireo is open in another tab')).toBeVisible();
  await second.press('Save');
  await expect(second.notice).toHaveText('Saved to Phrases');
  await app.press('Use Vireo here');
  await expect(app.words).toHaveText(['more', 'help']);
});

test('killed in mid-save, it has the sentence back and the boards whole', async ({ app, page }) => {
  await app.firstRun();
  await app.tap('I', 'want');
  await app.press('Save');
  await expect(app.notice).toHaveText('Saved to Phrases');
  const tiles = await app.all('tile').allTextContents();
  await whileClosed(page, async ({ query }) => {
    // With so small a cache, the unfinished change reaches the file itself.
    await query('PRAGMA cache_size = 1');
    await query('BEGIN');
    await query('UPDATE tile SET label = ?', 'half saved '.repeat(100));
  });
  await expect(app.words).toHaveText(['I', 'want']);
  await expect(app.all('tile')).toHaveText(tiles);
  await app.tap('more');
  await app.press('Save');
  await expect(app.notice).toHaveText('Saved to Phrases');
});

test('when the database cannot load, the built-in board and Emergency still speak', async ({
  app,
  page,
  context,
}) => {
  await context.route('**/assets/worker-*.js', route => route.abort());
  await page.goto('/');
  await expect(app.notice).toContainText('Nothing was erased');
  await app.tap('want');
  await app.press('Emergency', 'I am in pain');
  await expect.poll(app.heard).toEqual(['want', 'I am in pain']);
});

test('when a screen cannot load, the user can still speak, and Try again fetches it', async ({
  app,
  context,
}) => {
  await context.route('**/assets/GamesScreen-*.js', route => route.abort());
  await app.firstRun();
  await app.tap('more');
  await app.press('Games', 'I need help');
  await expect.poll(app.heard).toEqual(['more', 'I need help']);
  await context.unrouteAll();
  await app.press('Try again');
  await expect(app.button(/Find the word/)).toBeVisible();
  await app.press('Board');
  await expect(app.words).toHaveText(['more']);
});
