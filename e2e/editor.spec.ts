import { rm } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, test, type App } from './support';
import { whileClosed } from './support/database';

const field = (app: App, name: string) => app.page.getByRole('textbox', { name, exact: true });
const editorTile = (app: App, label: string) => app.named('editor-tile')(label);
const typeSize = (app: App, label: string) =>
  app
    .tile(label)
    .getByText(label)
    .evaluate(text => parseFloat(getComputedStyle(text).fontSize));

async function openEditor(app: App) {
  await app.firstRun();
  await app.press('Caregiver', 'Vocabulary');
}

async function choosePhoto(app: App, file: string) {
  await expect(app.button(/a photo$/)).toHaveText(['Take a photo', 'Choose a photo']);
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.press('Choose a photo'),
  ]);
  await chooser.setFiles(file);
}

test('check 3: a tile added with no picture shows its label in large type', async ({
  app,
  page,
}) => {
  await openEditor(app);
  await app.press('Add');
  await expect(field(app, 'Label')).toBeFocused();
  await app.press('Save');
  await expect(page.getByText('This cannot be empty.')).toBeVisible();
  await field(app, 'Label').fill('n'.repeat(41));
  await expect(page.getByText('This has 41 characters. The most is 40.')).toBeVisible();
  await field(app, 'Label').fill('dog');
  await expect(app.all('preview').locator('svg')).toBeVisible();
  await field(app, 'Label').fill('Niamh');
  await field(app, 'Spoken text').fill('Neev');
  await expect(app.all('preview')).toHaveText('Niamh');
  await app.press('Back', 'Keep editing', 'Save');
  await expect(editorTile(app, 'Niamh')).toBeVisible();

  await app.press('Board', 'Back a page');
  expect(await typeSize(app, 'Niamh')).toBeGreaterThanOrEqual(24);
  await expect(app.tile('Niamh').locator('svg, img')).toHaveCount(0);
  await app.tap('Niamh');
  await expect.poll(app.heard).toContain('Neev');
});

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a photo is resized, loses its location, and shows offline once the original is gone', async ({
    app,
    page,
  }, info) => {
    const original = info.outputPath('gran.jpg');
    await sharp({ create: { width: 2000, height: 1500, channels: 3, background: 'teal' } })
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
      .toFile(original);
    await openEditor(app);
    await editorTile(app, 'want').tap();
    await choosePhoto(app, 'package.json');
    await expect(page.getByText('That could not be opened as a photo.')).toBeVisible();
    await choosePhoto(app, original);
    await expect(app.all('preview').locator('img')).toBeVisible();
    await app.press('Save');
    await expect(editorTile(app, 'want').locator('img')).toBeVisible();

    await rm(original);
    const stored = await whileClosed(page, async ({ listFiles, readFile }) =>
      readFile((await listFiles())[0])
    );
    expect((await sharp(stored).metadata()).exif).toBeUndefined();
    await app.installAndGoOffline();
    await expect(app.tile('want').locator('img')).toHaveJSProperty('naturalWidth', 640);
  });
});

test('a photo whose file is missing or damaged gives way to large type', async ({
  app,
  page,
}, info) => {
  const photo = info.outputPath('gran.jpg');
  await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } }).toFile(photo);
  await openEditor(app);
  for (const label of ['want', 'more']) {
    await editorTile(app, label).tap();
    await choosePhoto(app, photo);
    await expect(app.all('preview').locator('img')).toBeVisible();
    await app.press('Save');
    await expect(editorTile(app, label).locator('img')).toBeVisible();
  }
  await whileClosed(page, async ({ listFiles, writeFile, query }) => {
    const [damaged, missing] = await listFiles();
    await writeFile(damaged, new Uint8Array(9));
    await query("UPDATE picture SET localPath = 'pictures/gone.jpg' WHERE localPath = ?", missing);
  });
  for (const label of ['want', 'more'])
    await expect.poll(() => typeSize(app, label)).toBeGreaterThanOrEqual(35);
});

test('tiles are swapped, deleted and brought back, and no other moves', async ({ app, page }) => {
  await app.firstRun({ grid: { rows: 4, cols: 4 } });
  await expect(app.all('tile')).toHaveCount(16);
  const labels = await app.all('tile').allTextContents();
  await app.press('Caregiver', 'Vocabulary', 'Move');
  await expect(app.all('editor-tile')).toHaveText(labels);
  await editorTile(app, 'want').tap();
  await editorTile(app, 'more').tap();
  await expect(page.getByRole('alertdialog')).toContainText('Swap “want” and “more”?');
  await app.press('Swap', 'Edit');
  await editorTile(app, 'I').tap();
  await app.press('Delete tile', 'Delete');
  await expect(app.all('editor-tile')).toHaveCount(15);

  await app.press('More', 'Bring back words', 'I, bring back');
  await expect(page.getByText('Every built-in word is here')).toBeVisible();
  await app.press('Board');
  await expect(app.all('tile')).toHaveText(
    labels.map(label => ({ want: 'more', more: 'want' })[label] ?? label)
  );
});

test('a page is hidden at once and revealed word by word, and tabs are hidden and moved', async ({
  app,
}) => {
  await app.firstRun();
  const place = await app.tile('want').boundingBox();
  await app.press('Caregiver', 'Vocabulary', 'More', 'Hide this page', /^want.*, hidden$/, 'Board');
  await expect(app.all('tile')).toHaveText(['want']);
  expect(await app.tile('want').boundingBox()).toEqual(place);

  const tabPlace = await app.tab('Food').boundingBox();
  await app.tab('Food').tap();
  await app.press('Caregiver', 'Vocabulary', 'Food, change category', 'Hide Chat', 'Reorder');
  await app.press('Feelings', 'Core', 'Done', 'Board');
  await expect(app.all('tab').nth(1)).toHaveText('Feelings');
  await expect(app.tab('Chat')).toHaveCount(0);
  expect(await app.tab('Food').boundingBox()).toEqual(tabPlace);
});

test('a category is made, takes a moved tile, and hands it on when deleted', async ({
  app,
  page,
}) => {
  await openEditor(app);
  await app.press('Move');
  await editorTile(app, 'more').tap();
  await app.press(/change category$/);
  await expect(app.button('Reorder')).toBeVisible();
  await app.press('Add');
  await field(app, 'Name').fill('Railway');
  await page.getByLabel('Search pictures').fill('trains');
  await page
    .getByRole('radio', { name: /^train/ })
    .first()
    .tap();
  await expect(app.all('preview').locator('svg')).toBeVisible();
  await app.press('Save', 'Move here, row 4, column 4');
  await expect(app.all('editor-tile').last()).toHaveText('more');

  await app.press('More', 'Edit category', 'Delete category', 'Move its tiles', 'People');
  await app.press(/^Core.*change category$/);
  await expect(app.button('Railway')).toHaveCount(0);
  await app.press('Board');
  await app.tab('People').tap();
  await app.press('Back a page');
  await expect(app.all('tile').last()).toHaveText('more');
});

test('the open category can be read in high contrast', async ({ app, page }) => {
  await app.firstRun();
  await app.inSettings(() => page.getByRole('radio', { name: /contrast/i }).tap());
  await app.press('Caregiver', 'Vocabulary', /change category$/);
  const ink = await app
    .button('Core')
    .getByText('Core')
    .evaluate(text => getComputedStyle(text).color);
  await expect(app.button('Core').locator('..')).not.toHaveCSS('background-color', ink);
});
