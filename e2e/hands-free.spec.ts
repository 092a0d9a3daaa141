import type { Locator } from '@playwright/test';
import { installRecognition } from './hands-free/recognition';
import {
  byDwell,
  byGesture,
  bySwitch,
  byVoice,
  chooseMode,
  scanTo,
  startIn,
  untilShown,
  type User,
} from './hands-free/users';
import { expect, PHONE, SMALL_PHONE, TABLET, test, turned, type App } from './support';

async function select({ page }: App, user: User, ...controls: Locator[]) {
  for (const control of controls) {
    await untilShown(page, control);
    await user(page, control);
  }
  await page.clock.runFor(250);
}

const MODES = [
  { mode: 'Switch scanning', user: bySwitch, screen: turned(PHONE) },
  { mode: 'Head tracking', user: byDwell, screen: PHONE, switches: ['Use the camera'] },
  { mode: 'Gestures', user: byGesture, screen: TABLET },
  { mode: 'Voice commands', user: byVoice, screen: TABLET },
];

for (const { mode, user, screen, switches = [] } of MODES) {
  test(`${mode} says a sentence, saves it, types a word and calls for help`, async ({
    app,
    page,
  }) => {
    const { tile, tab, button } = app;
    await page.setViewportSize(screen);
    await page.addInitScript(installRecognition, 'available' as const);
    await startIn(app, mode, ...switches);

    await select(app, user, tile('I'), tile('want'), tab('Food'), tile('water'), button('Speak'));
    expect((await app.heard()).slice(1)).toEqual(['want', 'water', 'I want water']);

    await select(app, user, button('Save'));
    await expect(app.notice).toContainText('Saved');

    const keys = [...'hi'].map(app.named('key'));
    await select(app, user, button('Clear'), button('Keyboard'), ...keys);
    await expect(app.all('message')).toHaveValue('Hi');

    await select(app, user, button('Emergency'), tile('I need help'));
    expect((await app.heard()).slice(4)).toEqual(['I need help']);
  });
}

test('check 12: a press of the switch speaks the highlighted tile', async ({ app, page }) => {
  await startIn(app, 'Switch scanning');
  await untilShown(page, page.getByTestId('lit-row'));
  await scanTo(page, app.tile('more'), () => page.keyboard.press('Space'));
  // Held down, so that the key repeats.
  for (let repeats = 0; repeats < 4; repeats++) {
    await page.keyboard.down('Space');
    await page.clock.runFor(500);
  }
  expect(await app.heard()).toEqual(['more']);
});

test('with the screen as the switch, touching "no" while "yes" is lit says one "yes"', async ({
  app,
  page,
}) => {
  await startIn(app, 'Switch scanning', 'The screen is a switch');
  await untilShown(page, page.getByTestId('takeover'));
  const touchNo = () => app.tile('no').tap({ force: true });
  await scanTo(page, app.tile('yes'), touchNo);
  await touchNo();
  await page.clock.runFor(500);
  expect(await app.heard()).toEqual(['yes']);

  await app.press('Emergency');
  await untilShown(page, app.tile('I need help'));
});

test('chips hold still while they are scanned, even as the dictionary arrives', async ({
  app,
  page,
  context,
}) => {
  let deliver = () => {};
  const delivered = new Promise<void>(resolve => (deliver = resolve));
  await context.route('**/*.pack', route => delivered.then(() => route.continue()));
  await startIn(app, 'Switch scanning', 'Two switches');
  await app.press('Keyboard');
  await untilShown(page, app.named('key')('z'));
  await untilShown(page, app.all('chip'));
  for (const letter of 'co') await app.named('key')(letter).tap();
  await untilShown(page, page.getByTestId('lit-row'));
  const chips = () => page.clock.runFor(500).then(() => app.all('chip').allInnerTexts());
  const scanned = await chips();

  const arrived = page.waitForEvent('requestfinished', request => request.url().endsWith('.pack'));
  deliver();
  await arrived;
  await page.clock.runFor(5000);
  expect(await chips()).toEqual(scanned);
  await page.keyboard.press('Space');
  await expect.poll(chips).not.toEqual(scanned);
});

test('a dwell pauses the pointer, and another resumes it', async ({ app, page }) => {
  await page.setViewportSize({ width: 780, height: 360 });
  await startIn(app, 'Head tracking', 'Use the camera');
  expect((await app.button('Emergency').boundingBox())?.height).toBeGreaterThanOrEqual(44);
  await select(app, byDwell, app.button('Pause'));
  await app.tile('no').hover();
  await page.clock.runFor(3000);
  await select(app, byDwell, app.button('Resume'), app.tile('yes'));
  expect(await app.heard()).toEqual(['yes']);
});

test("someone who cannot aim gets back from a caregiver's page", async ({ app, page }) => {
  await startIn(app, 'Gestures');
  await app.press('Caregiver');
  await untilShown(page, app.button('Settings'));
  await expect(page.getByTestId('takeover')).toHaveCount(0);
  await page.clock.fastForward(46_000);
  await expect(page.getByText('Tap anywhere to go back')).toBeVisible();
  await page.touchscreen.tap(150, 600);
  await untilShown(page, app.tile('want'));
  await expect(app.words).toHaveCount(0);
});

async function tapThrough(app: App, ...names: string[]) {
  for (const name of names) {
    await untilShown(app.page, app.button(name));
    await app.press(name);
  }
}

test('an unsaved form neither holds a switch user back nor is lost', async ({ app, page }) => {
  const note = page.getByRole('textbox', { name: 'Note' });
  await startIn(app, 'Switch scanning');
  await tapThrough(app, 'Caregiver', 'Notes', 'New note');
  await untilShown(page, note);
  await note.pressSequentially('Asked for juice');
  await page.clock.fastForward(46_000);
  await select(app, bySwitch, app.button('Board'), app.tile('want'));
  expect(await app.heard()).toEqual(['want']);
  await tapThrough(app, 'Phrases', 'Needs', 'Caregiver');
  await expect(note).toHaveValue('Asked for juice');
  await tapThrough(app, 'Save');
  await untilShown(page, app.button('New note'));
  await app.press('Board');
  await expect(app.words).toHaveText(['want']);
});

test('a switch answers the question about dialling', async ({ app, page }) => {
  const phone = page.getByRole('textbox', { name: 'Phone number' });
  await page.setViewportSize(turned(SMALL_PHONE));
  await startIn(app, 'Switch scanning');
  await tapThrough(app, 'Caregiver', 'Emergency setup', 'Info card');
  await untilShown(page, phone);
  await phone.fill('2125550142');
  await app.press('Save');
  await untilShown(page, app.button('Info card'));
  const { tile, button } = app;
  await select(app, bySwitch, button('Emergency'), tile('Call my caregiver'));
  await untilShown(page, page.getByTestId('lit-control'));
  await scanTo(page, button('Dial'), () => page.keyboard.press('Space'));
  await select(app, bySwitch, button('Cancel'), tile('I am in pain'));
  expect(await app.heard()).toEqual(['Call my caregiver', 'I am in pain']);
});

test('a switch works in the practice place, and leads back from Settings', async ({
  app,
  page,
}) => {
  await startIn(app, 'Switch scanning');
  await tapThrough(app, 'Caregiver', 'Settings', 'Hands-free', 'Try it');
  await select(app, bySwitch, app.tile('apple'));
  await expect(page.getByRole('heading', { name: /Well done/ })).toBeVisible();
  await select(app, bySwitch, app.button('Close'), app.button('Board'), app.tile('want'));
  await expect(app.words).toHaveText(['want']);
});

test('voice commands never start a recogniser that would send sound away', async ({
  app,
  page,
}) => {
  await page.addInitScript(installRecognition, 'cloudOnly' as const);
  await app.firstRun();
  await chooseMode(app, 'Voice commands');
  await expect(page.getByRole('alert')).toContainText('without sending sound away');
  expect(await page.evaluate(() => recognitions)).toEqual([]);
});

test('voice commands start once a caregiver has downloaded the language', async ({ app, page }) => {
  await page.addInitScript(installRecognition, 'downloadable' as const);
  await app.firstRun();
  await chooseMode(app, 'Voice commands');
  await app.press('Download the language');
  await expect.poll(() => page.evaluate(() => recognitions)).toEqual([true]);
  await expect(page.getByRole('alert')).toHaveCount(0);
});
