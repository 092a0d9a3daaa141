import { expect, SMALL_PHONE, test, type App } from './support';

test.use({ viewport: SMALL_PHONE });

async function fillCard(app: App, fields: Record<string, string>) {
  await app.firstRun();
  await app.press('Caregiver', 'Emergency setup', 'Info card');
  await expect(app.page.getByText('It shows without the PIN')).toBeVisible();
  for (const [name, text] of Object.entries(fields))
    await app.page.getByRole('textbox', { name }).fill(text);
  await app.press('Save');
}

test('a long info card is read page by page beside every tile, in silence', async ({
  app,
  page,
}) => {
  const notes = Array.from(
    { length: 9 },
    (_, dose) => `Dose ${dose}: lamotrigine with water, never with grapefruit juice.`
  ).join('\n');
  await fillCard(app, { 'Medical notes': notes });
  await expect(app.button('Info card')).toBeVisible();
  await page.reload();
  await app.press('Emergency');
  await expect(app.all('tile')).toHaveCount(6);

  const [card, nextPage] = [app.all('info-card'), app.button(/next page/)];
  const pageCount = Number((await nextPage.innerText()).split('/')[1]);
  const read = [];
  for (let turn = 1; turn <= pageCount; turn += 1) {
    await expect(nextPage).toHaveText(`Page ${turn}/${pageCount}`);
    read.push(...(await card.innerText()).split(/\s+/));
    expect(await card.locator('..').evaluate(box => box.scrollHeight - box.clientHeight)).toBe(0);
    await nextPage.tap();
  }
  expect(read).toEqual(notes.split(/\s+/));
  expect(await app.speech()).toEqual([]);
});

test('"Call my caregiver" speaks, and dials only after a question', async ({ app, page }) => {
  await fillCard(app, { 'Who to contact': 'Maya', 'Phone number': 'ask at school' });
  await expect(page.getByText('Enter one phone number')).toBeVisible();
  await page.getByRole('textbox', { name: 'Phone number' }).fill('+1 (212) 555-0142');
  await app.press('Save');
  await expect(app.button('Info card')).toBeVisible();

  // Records the call in place of handing it to a phone app.
  const dialled = await page.evaluateHandle(() => {
    const urls: string[] = [];
    navigation.addEventListener('navigate', event => {
      event.preventDefault();
      urls.push(event.destination.url);
    });
    return urls;
  });
  await app.press('Emergency', 'Call my caregiver');
  await expect(page.getByRole('alertdialog', { name: 'Call Maya?' })).toContainText(
    'Nobody has been called yet'
  );
  await expect.poll(app.heard).toEqual(['Call my caregiver']);
  await expect(page.getByRole('alertdialog').locator('svg')).toHaveCount(2);
  await app.press('Cancel');
  expect(await dialled.jsonValue()).toEqual([]);
  await app.press('Call my caregiver', 'Dial');
  await expect.poll(() => dialled.jsonValue()).toEqual(['tel:+12125550142']);
});

test('a caregiver adds and deletes emergency messages, and no other moves', async ({
  app,
  page,
}) => {
  const places = () =>
    Promise.all(['Call my caregiver', "I can't breathe"].map(text => app.tile(text).boundingBox()));
  await app.firstRun();
  await app.press('Emergency');
  const columns = (await places()).map(box => ({ x: box?.x, width: box?.width }));
  await app.press('Caregiver', 'Emergency setup', 'Add message');
  await page.getByRole('textbox', { name: 'Message' }).fill('I need my inhaler');
  await expect(app.button(/a photo$/)).toHaveText(['Choose a photo']);
  await app.press('Save');
  await expect(app.button('I need my inhaler').locator('.drawing')).toBeVisible();
  await app.press('Emergency');
  const before = await places();
  expect(before).toMatchObject(columns);

  await app.press('Close', 'I am in pain', 'Delete', 'Delete');
  await expect(app.button('Bring back built-in messages')).toBeVisible();
  await app.press('Emergency', 'I need my inhaler');
  await expect.poll(app.heard).toEqual(['I need my inhaler']);
  await expect(app.tile('I am in pain')).toHaveCount(0);
  expect(await places()).toEqual(before);
});
