import { expect, test } from './support/cloud';
import type { CloudApp } from './support/cloudApp';

const SUBSCRIBED = 'subscribed@example.com';
const AT_LIMIT = 'limit@example.com';
const TWENTY = 'I would like a drink';

const expectPlayed = (user: CloudApp, act: () => Promise<void>, clips: string[]) =>
  user.withTimeStopped(async () => {
    await act();
    await expect.poll(user.played).toEqual(clips);
  });

const expectSaved = (user: CloudApp) =>
  user.inSettings(async () => {
    await user.press('Natural voice');
    await expect(user.text('0.1 MB of 500 MB')).toBeVisible();
  });

test('check 5: at 49,990, twenty characters get the device voice and the notice', async ({
  user,
}) => {
  await user.startAs(AT_LIMIT);
  await user.write(TWENTY);
  await user.withTimeStopped(async () => {
    await user.press('Speak');
    await expect(user.notice).toHaveText('Monthly natural-voice allowance used');
  });
  await expect.poll(user.heard).toEqual([TWENTY]);
  await user.openAccount();
  await user.expectMeters('49,990 / 50,000', '100 / 100');
  expect(await user.played()).toEqual([]);
});

test('check 6: a cached phrase spoken twice leaves the meter alone', async ({ user, cloud }) => {
  await user.startAs(SUBSCRIBED);
  await user.write(TWENTY);
  await expectPlayed(user, () => user.press('Speak'), [TWENTY]);
  await expectSaved(user);
  await user.page.reload();
  await expectPlayed(user, () => user.press('Speak'), [TWENTY]);
  await user.press('Tools');
  // A new panel ignores touches for a moment, which must pass before time stops.
  await user.button('Say it again').tap({ trial: true });
  await expectPlayed(user, () => user.press('Say it again'), [TWENTY, TWENTY]);
  await user.openAccount();
  await user.expectMeters('20 / 50,000', '0 / 100');
  expect([await cloud.count(), await user.heard()]).toEqual([1, []]);
});

test('check 7: after the hundredth AI request, results come from the device', async ({
  user,
  cloud,
}) => {
  await cloud.dev('account', { email: SUBSCRIBED, aiUsed: 99 });
  await user.startAs(SUBSCRIBED);
  await user.write('water');
  await user.press('Cloud AI', 'Can I have water?');
  await expect(user.all('message')).toHaveValue('Can I have water? ');

  await user.write('I want');
  await user.press('Cloud AI');
  await expect(user.text('From this device')).toBeVisible();
  await expect(user.all('sentence')).toHaveCount(3);
  await expect(user.notice).toBeEmpty();
  await user.all('sentence').last().tap();
  await expect(user.all('message')).toHaveValue(/^I want \w/);
  await user.openAccount();
  await user.expectMeters('0 / 50,000', '100 / 100');
});

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('check 8: after expiry all screens speak, with cached audio', async ({ user, cloud }) => {
    await user.startAs(SUBSCRIBED);
    await user.press('Caregiver', 'Settings', 'Natural voice');
    const cost = (await user.button(/^Prepare/).textContent())?.match(/[\d,]+/)?.[0];
    await user.press(/^Prepare/);
    await expect(user.text('Ready. They play at once')).toBeVisible({ timeout: 45_000 });
    await user.openAccount();
    await user.expectMeters(`${cost} / 50,000`, '0 / 100');
    await cloud.dev('account', { email: SUBSCRIBED, plan: 'expired' });
    await user.press('Refresh');
    await expect(user.text('Subscription ended')).toBeVisible();
    const requests = await cloud.count();

    await user.press('Board');
    await expectPlayed(user, () => user.tap('more'), ['more']);
    await user.press('Save', 'Phrases');
    await expect(user.all('tile')).toHaveCount(0);
    await expect(user.button('more')).toBeVisible();
    await expectPlayed(user, () => user.press('more'), ['more', 'more']);
    await user.write(TWENTY);
    await user.press('Speak');
    await expect.poll(user.heard).toEqual([TWENTY]);

    await user.installAndGoOffline();
    await user.press('Emergency');
    await expectPlayed(user, () => user.press('I need help'), ['I need help']);
    expect(await cloud.count()).toBe(requests);
  });
});

test("check 9: the meters reset at the server's 00:00 UTC on the 1st", async ({
  user,
  cloud,
  context,
}) => {
  await cloud.dev('clock', { now: '2032-02-29T23:00:00Z' });
  await cloud.dev('account', { email: AT_LIMIT, plan: 'active', charsUsed: 49_990, aiUsed: 100 });
  await user.firstRun();
  await user.openAccount();
  await user.signIn(AT_LIMIT);
  await user.expectMeters('49,990 / 50,000', '100 / 100');
  await expect(user.text('Resets on March 1, 2032 at 00:00 UTC')).toBeVisible();

  await context.setOffline(true);
  await cloud.dev('clock', { now: '2032-03-01T00:00:00Z' });
  await user.press('Refresh');
  await expect(user.text('could not reach its server')).toBeVisible();
  await expect(user.text('as of')).toBeVisible();
  await user.expectMeters('49,990 / 50,000', '100 / 100');

  await context.setOffline(false);
  await user.press('Refresh');
  await user.expectMeters('0 / 50,000', '0 / 100');
  await expect(user.text('Resets on April 1, 2032 at 00:00 UTC')).toBeVisible();
});

test('a server that answers after 10 s is never heard late', async ({ user, cloud }) => {
  await user.startAs(SUBSCRIBED);
  let answer = () => {};
  const answered = new Promise<void>(resolve => (answer = resolve));
  await user.page.route('**/speech', route => answered.then(() => route.continue()));
  await user.withTimeStopped(async () => {
    await user.tap('more');
    await user.page.clock.runFor(650);
    expect(await user.speech()).toEqual([]);
    await user.page.clock.runFor(100);
    expect(await user.speech()).toMatchObject([{ text: 'more' }]);
    await user.page.clock.runFor(9250);
  });
  answer();
  await expectSaved(user);
  expect([await user.heard(), await user.played()]).toEqual([['more'], []]);
  await expectPlayed(user, () => user.tap('more'), ['more']);
  expect(await cloud.count()).toBe(1);
});

test('two clients share one meter, each in its own time zone', async ({
  user,
  otherUser,
  cloud,
}) => {
  await cloud.dev('clock', { now: '2031-12-20T00:00:00Z' });
  await cloud.dev('account', { email: SUBSCRIBED, plan: 'active' });
  await otherUser.firstRun();
  await otherUser.openAccount();
  await otherUser.signIn(SUBSCRIBED);
  await user.startAs(SUBSCRIBED);
  await user.write(TWENTY);
  await user.press('Speak');
  await user.openAccount();
  await user.expectMeters('20 / 50,000', '0 / 100');
  await expect(user.text(/December 31, 2031 at 7:00\sPM where you are/)).toBeVisible();

  await otherUser.expectMeters('0 / 50,000', '0 / 100');
  await otherUser.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await otherUser.expectMeters('20 / 50,000', '0 / 100');
  await expect(otherUser.text(/January 1, 2032 at 2:00\sPM where you are/)).toBeVisible();
});
