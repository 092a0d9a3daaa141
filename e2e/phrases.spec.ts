import { expect, PHONE, test, type App } from './support';
import { whileClosed } from './support/database';

test.use({ viewport: PHONE });

async function startWithPhrases(app: App, count: number) {
  await app.firstRun();
  await app.press('Phrases');
  await expect(app.all('phrase').first()).toBeVisible();
  await whileClosed(app.page, storage =>
    storage.query(
      `WITH RECURSIVE counted (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM counted WHERE n < ?)
      INSERT INTO phrase (id, folder, text, position, onWatch, createdAt)
      SELECT 'p' || n, '', 'Phrase ' || n, 100 + n, 0, 0 FROM counted`,
      count
    )
  );
}

test('a phrase just saved is in view among 2,000, and moves no other', async ({ app }) => {
  await startWithPhrases(app, 1999);
  await app.press('Phrases');
  await expect(app.button('Phrase 1999')).toBeVisible();
  const before = await app.all('phrase').allInnerTexts();
  await app.press('Board');
  await app.tap('I', 'want');
  await app.press('Save', 'Phrases', 'I want');
  await expect(app.all('phrase')).toHaveText([...before, 'I want']);
  await app.press('Needs', 'I need a break');
  await expect.poll(async () => (await app.heard()).at(-1)).toBe('I need a break');
});

test('a caregiver adds a long phrase in a new folder, and it can be read whole', async ({
  app,
  page,
}) => {
  const story = 'We went to the lake and I caught a fish. '.repeat(12).trim();
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  await app.firstRun();
  await app.press('Caregiver', 'Saved phrases', 'Add phrase');
  await field('Phrase').fill(story + story);
  await page.getByRole('radio', { name: 'New folder' }).tap();
  await field('Folder name').fill('Storys');
  await app.press('Save');
  await expect(page.getByText('This has 982 characters. The most is 500.')).toBeVisible();
  await field('Phrase').fill(story);
  await app.press('Back', 'Keep editing', 'Save', 'Edit folder: Storys');
  await field('Folder name').fill('Stories');
  await app.press('Save', 'Stories', 'Phrases', 'Chat', 'All folders', 'Stories', 'Read all');
  await expect(page.getByRole('dialog')).toContainText('We went to the lake');
  await app.press('Close', story);
  await expect.poll(app.heard).toEqual([story]);
});

test('a caregiver reorders by button and by drag, and finds and deletes a phrase', async ({
  app,
  page,
}) => {
  await startWithPhrases(app, 2000);
  const row = app.named('phrase-row');
  const top = async (text: string) => (await row(text).boundingBox())?.y ?? NaN;
  async function dragTo(text: string, y: number) {
    await row(text).getByTestId('drag-handle').hover();
    await page.mouse.down();
    await page.mouse.move(40, y, { steps: 20 });
  }

  await app.press('Caregiver', 'Saved phrases', 'My phrases', 'Reorder');
  const [first, fourth] = [await top('Phrase 1'), await top('Phrase 4')];
  await app.press('Move up: Phrase 2');
  await expect.poll(() => top('Phrase 2')).toBe(first);
  await dragTo('Phrase 2', fourth + 40);
  await page.mouse.up();
  await expect.poll(() => top('Phrase 2')).toBe(fourth);

  await dragTo('Phrase 1', PHONE.height - 80);
  const numbers = async () =>
    (await app.all('phrase-row').allInnerTexts()).map(text => Number(text.slice(7)));
  await expect.poll(async () => Math.max(...(await numbers()))).toBeGreaterThan(50);
  await page.mouse.up();
  await app.press('Done');
  await expect(row('Phrase 3')).toBeVisible();
  await expect(row('Phrase 1')).toHaveCount(0);

  await page.getByLabel('Search this folder').fill('phrase 1234');
  await app.press('Phrase 1234', 'Delete', 'Delete');
  await expect(page.getByText('No phrase matches')).toBeVisible();
});
