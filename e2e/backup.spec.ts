import AxeBuilder from '@axe-core/playwright';
import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { board, dataUri, linkTo, obz, svg } from '../apps/mobile/src/backup/test/boards.mts';
import { expect, test, type App } from './support';

const scripted = svg('</desc><script>top.document.title = "ran"</script><desc>');

const PICNIC = obz([
  board(
    'Picnic',
    [
      [{ label: 'Niamh', vocalization: 'Neev', image_id: 1 }, null],
      [null, linkTo('Basket')],
    ],
    { images: [{ id: 1, data: dataUri(scripted) }] }
  ),
  board('Basket', [['scone', { label: 'jam', image_id: 2 }]], {
    images: [{ id: 2, url: 'https://pictures.invalid/jam.png' }],
  }),
]);

async function choose(app: App, button: string, bytes: Uint8Array) {
  const opened = app.page.waitForEvent('filechooser');
  await app.press(button);
  const picker = await opened;
  expect(await picker.element().getAttribute('accept')).toBeNull();
  await picker.setFiles({ name: 'attachment', mimeType: '', buffer: Buffer.from(bytes) });
}

async function save(app: App, button: string, answer = 'Yes, it is there') {
  const download = app.page.waitForEvent('download');
  await app.press(button, answer);
  return readFileSync(await (await download).path());
}

async function openPicnic(app: App) {
  await app.press('Board', 'All 23');
  await app.tab('Picnic').tap();
  await expect
    .poll(() =>
      app
        .tile('Niamh')
        .locator('img')
        .evaluate(image => image.naturalWidth)
    )
    .toBeGreaterThan(0);
}

test('a file of no known type imports, and its boards speak, link and lead back', async ({
  app,
  page,
  baseURL,
}) => {
  const origins = new Set<string>();
  page.on('request', request => origins.add(new URL(request.url()).origin));
  await app.firstRun();
  await app.press('Caregiver', 'Backup and boards');
  await choose(app, 'Import boards', PICNIC.slice(0, -30));
  await expect(page.getByRole('alert')).toContainText('damaged');
  await choose(app, 'Import boards', PICNIC);
  await expect(app.all('count')).toHaveText([/Boards2/, /Buttons4/, /1$/, /1$/, /online.*jam1/]);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await openPicnic(app);
  await app.tap('Niamh');
  await app.press('Basket, opens a board');
  await app.tap('scone');
  await app.press('Back to Picnic');
  await expect(app.all('tile')).toHaveText(['Niamh', 'Basket']);
  await expect(app.words).toHaveText(['Niamh', 'scone']);
  await expect.poll(app.heard).toEqual(['Neev', 'scone']);
  await expect(page).toHaveTitle('Vireo');
  expect([...origins]).toEqual([new URL(baseURL).origin]);

  await app.tap('Basket');
  await app.press('Caregiver', 'Backup and boards', 'Delete Picnic', 'Delete');
  await expect(app.button('Delete Picnic')).toBeHidden();
  await app.press('Board');
  await expect(app.all('tab')).toHaveCount(22);
  await expect(app.tile('want')).toBeVisible();
});

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('offline, a backup brings back boards and pictures that were deleted', async ({
    app,
    page,
  }) => {
    await app.installAndGoOffline();
    await app.firstRun();
    await app.press('Caregiver', 'Backup and boards');
    await choose(app, 'Import boards', PICNIC);
    await app.press('Close');
    await save(app, 'Save a backup', 'No, it is not there');
    await expect(app.button('Save a backup')).toContainText('No backup has been made yet');
    const backup = await save(app, 'Save a backup');
    await app.press('Back');
    await expect(app.button('Backup and boards')).toContainText('Last backup');

    await app.press('Backup and boards', 'Delete Picnic', 'Delete');
    await expect(app.button('Delete Picnic')).toBeHidden();
    await choose(app, 'Restore a backup', backup);
    await expect(app.all('count').first()).toHaveText('Categories24');
    await app.press('Restore');
    await expect(app.notice).toHaveText('The backup is restored.');
    await openPicnic(app);
    await app.tap('Niamh');
    await expect.poll(app.heard).toEqual(['Neev']);
    await page.reload();
    await openPicnic(app);
  });
});

test('an export holds Vireo’s drawings as files that open on their own', async ({ app, page }) => {
  await app.firstRun();
  await app.press('Caregiver', 'Backup and boards');
  const files = unzipSync(await save(app, 'Export boards'));
  expect(Object.keys(files).filter(name => name.endsWith('.svg')).length).toBeGreaterThan(100);
  const width = await page.evaluate(async src => {
    const image = Object.assign(new Image(), { src });
    await image.decode();
    return image.naturalWidth;
  }, dataUri(files['images/image-1.svg']));
  expect(width).toBe(256);
});
