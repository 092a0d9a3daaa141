import sharp from 'sharp';
import { expect, PHONE, SMALL_PHONE, test, turned, type App } from './support';

test.use({ viewport: PHONE });

const fill = (app: App, name: string, text: string) =>
  app.page.getByRole('textbox', { name, exact: true }).fill(text);

async function typeSchedule(app: App, steps: [label: string, time: string][]) {
  await app.page.clock.setSystemTime('2027-03-12T21:00-05:00');
  await app.firstRun();
  await app.press('Caregiver', 'Schedules', 'Add schedule');
  await fill(app, 'Name', 'My day');
  for (const [index, [label, time]] of steps.entries()) {
    if (index > 0) await app.press('Add step');
    await fill(app, 'What happens', label);
    await fill(app, 'Time', time);
  }
}

async function comeBackAt({ page }: App, time: string) {
  await page.clock.setSystemTime(time);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

test('a daily step speaks and is ticked, and the next morning it is not ticked', async ({
  app,
  page,
}) => {
  await typeSchedule(app, [
    ['Bath time', '7:3'],
    ['Breakfast', '0830'],
  ]);
  await app.press('Save');
  await expect(page.getByText('Enter a time of day.')).toBeInViewport();
  await fill(app, 'Time', '7.30 pm');
  await app.press('Save');
  await expect(app.button('My day')).toContainText('Every day · 2 steps');

  await app.press('Schedule', /^Breakfast, 8:30/);
  await expect(app.all('step')).toHaveText([/^Now · 8:30\sAMBreakfast/, /^7:30\sPMBath/]);
  await expect(app.all('step').locator('.drawing')).toHaveCount(2);
  await expect.poll(app.heard).toEqual(['Breakfast']);
  const done = page.getByRole('checkbox', { name: 'Done: Breakfast' });
  await done.tap();
  await expect(app.all('step').last()).toHaveAttribute('aria-current', 'true');
  await page.reload();
  await app.press('Schedule');
  await expect(done).toBeChecked();

  await comeBackAt(app, '2027-03-13T07:00-05:00');
  await expect(done).not.toBeChecked();
});

test('once a page of steps is done, the button that leads to the next step is lit', async ({
  app,
  page,
}) => {
  await typeSchedule(
    app,
    ['Wake up', 'Eat', 'Wash', 'Bus'].map((label, hour) => [label, `${hour + 6}`])
  );
  await app.press('Save');
  await expect(app.button('My day')).toBeVisible();
  await page.setViewportSize(turned(SMALL_PHONE));
  await app.press('Schedule');
  await expect(app.all('step')).toHaveCount(3);
  const ring = () => app.all('next-page').evaluate(button => getComputedStyle(button).outlineStyle);
  const unlit = await ring();
  for (const done of await page.getByRole('checkbox').all()) await done.tap();
  await expect.poll(ring).not.toBe(unlit);
  await app.all('next-page').tap();
  await expect(app.all('step')).toHaveText([/^Now.*Bus/]);
  expect(await ring()).toBe(unlit);
});

test('a dated schedule shows on its date only, and can be edited and deleted', async ({
  app,
  page,
}) => {
  await typeSchedule(app, [
    ['Bus', '9'],
    ['Dentist', '10'],
  ]);
  await page.getByRole('radio', { name: 'On one date' }).tap();
  await app.press('Next month');
  await page.getByRole('radio', { name: 'Friday, April 2, 2027' }).tap();
  await app.press('Save', 'My day', 'Bus', 'Delete step', 'Delete', 'Save');
  await expect(app.button('My day')).toContainText('Fri, Apr 2, 2027 · 1 step');
  await app.press('Schedule');
  await expect(page.getByText('Nothing is planned for today')).toBeVisible();

  await comeBackAt(app, '2027-04-02T07:00-04:00');
  await expect(app.all('step')).toHaveText([/Dentist/]);
  await app.press('Caregiver', 'Schedules', 'My day', 'Delete', 'Delete');
  await expect(page.getByText('No schedules yet')).toBeVisible();
});

test('a photo that is ready only after an earlier step was deleted goes to its own step', async ({
  app,
  page,
}) => {
  const photo = sharp({ create: { width: 80, height: 80, channels: 3, background: 'teal' } });
  await typeSchedule(app, [
    ['Breakfast', '0830'],
    ['Bath', '1930'],
  ]);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.press('Choose a photo'),
  ]);
  await app.press('Breakfast', 'Delete step', 'Delete');
  await expect(app.button('Breakfast')).toBeHidden();
  await chooser.setFiles({
    name: 'bath.png',
    mimeType: 'image/png',
    buffer: await photo.png().toBuffer(),
  });
  await expect(app.button('Bath').locator('img')).toBeVisible();
  await app.press('Save');
  await expect(app.button('My day')).toContainText('1 step');
});
