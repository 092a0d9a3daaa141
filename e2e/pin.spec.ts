import { expect, test } from './support';

const PIN = '2468';
const NUMBERS = 'zero one two three four five six seven eight nine'.split(' ');

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('check 4: five wrong PINs lock entry for 60 s, and never stop speech', async ({
    app,
    page,
  }) => {
    await page.clock.install();
    await app.installAndGoOffline();
    await app.firstRun({ pin: PIN });
    await app.press('Caregiver');
    for (let tries = 0; tries < 5; tries++) await app.press(...'1111', 'Unlock');
    await expect(page.getByRole('alert')).toHaveText(/Locked. Try again in (60|5\d) seconds/);
    await expect(app.button('2')).toBeDisabled();
    await app.press('Emergency', 'I need help');
    await expect.poll(app.heard).toEqual(['I need help']);

    await page.reload();
    await app.press('Caregiver');
    await page.clock.fastForward(30_000);
    await expect(app.button('2')).toBeDisabled();
    await page.clock.fastForward(30_000);
    await app.press(...PIN, 'Unlock');
    await expect(app.button('Settings')).toBeVisible();
  });
});

test('caregiver mode ends on leaving it, on leaving the app, and when idle', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.firstRun({ pin: PIN });
  await app.press('Caregiver');
  const waysOut = [
    () => app.press('Board', 'Caregiver'),
    () => app.press('Emergency', 'Close'),
    () => page.clock.fastForward('03:05'),
    () =>
      page.evaluate(() => {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
        document.dispatchEvent(new Event('visibilitychange'));
      }),
  ];
  for (const leave of waysOut) {
    await app.press(...PIN, 'Unlock');
    await expect(app.button('Settings')).toBeVisible();
    await leave();
    await expect(app.button('Unlock')).toBeVisible();
    await expect(app.button('Settings')).toBeHidden();
  }
});

test('a form that locks gives way to the Board, and is back after the PIN', async ({
  app,
  page,
}) => {
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  await app.firstRun({ pin: PIN });
  await app.press('Caregiver', ...PIN, 'Unlock', 'Schedules', 'Add schedule');
  await field('Name').fill('My day');
  await field('What happens').fill('Bus');
  await field('Time').fill('8');
  await app.press('Add step');
  await field('What happens').fill('Lunch');
  await field('Time').fill('12');

  await app.press('Emergency', 'Close', 'Board');
  await app.tap('want');
  await expect.poll(app.heard).toEqual(['want']);
  await app.press('Caregiver', ...PIN, 'Unlock');
  await expect(field('Name')).toHaveValue('My day');
  await app.press('Emergency', 'Caregiver', ...PIN, 'Unlock', 'Back', 'Keep editing', 'Save');
  await expect(app.button('My day')).toContainText('2 steps');
});

test('a new PIN must match, and its recovery code removes it', async ({ app, page }) => {
  await app.firstRun();
  await app.press('Caregiver', 'Settings', 'Caregiver PIN', ...PIN, 'Next', ...'1357', 'Next');
  await expect(page.getByRole('alert')).toHaveText('The two did not match. Start again.');
  await app.press(...PIN, 'Next', ...PIN, 'Next');
  const code = (await page.getByTestId('recovery-code').innerText()).replaceAll('-', '');
  await app.press('Next');
  await expect(app.notice).toHaveText('The PIN is set');
  await app.press('Board', 'Caregiver', 'Forgot the PIN?', ...code, 'Unlock');
  await expect(app.button('Settings')).toBeVisible();
});

test("the device's owner can remove a forgotten PIN, after a written task", async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const session = await context.newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  // WebAuthn needs a host name.
  await page.goto(baseURL?.replace('127.0.0.1', 'localhost') ?? '');
  await app.press('Next', 'Next', 'Next', ...PIN, 'Next', ...PIN, 'Next');
  await app.press('Caregiver', 'Forgot the PIN?', ...'1111', 'Unlock');
  await expect(page.getByRole('alert')).toContainText('That is not the order');

  const words = (await page.getByText('reverse order').innerText()).split(/\W+/);
  const digits = words.map(word => NUMBERS.indexOf(word)).filter(digit => digit >= 0);
  await app.press(...digits.reverse().join(''), 'Unlock');
  await expect(app.notice).toContainText('The PIN is removed');
  const { y = Infinity, height = 0 } = (await app.notice.boundingBox()) ?? {};
  await app.press('Notes');
  const button = await app.button('New note').boundingBox();
  expect(button?.y, 'a notice covers no page’s main button').toBeGreaterThan(y + height);
});
