import AxeBuilder from '@axe-core/playwright';
import { test as releaseTest, SMALL_PHONE } from './support';
import { expect, test } from './support/cloud';

releaseTest('a build with no server says so', async ({ app, page }) => {
  await app.firstRun();
  await app.press('Caregiver', 'Account');
  await expect(page.getByText('This copy of Vireo has no server')).toBeVisible();
  await expect(app.button('Sign in')).toHaveCount(0);
});

test.describe('on a small phone', () => {
  test.use({ viewport: SMALL_PHONE });

  test('a caregiver signs in, buys, and deletes the account', async ({ user, page, cloud }) => {
    await user.firstRun();
    await user.tap('more');
    await user.inSettings(() => user.press('Natural voice', 'Open Account'));
    await user.openAccount();
    await user.press('Sign in');
    await user.field('Email').fill('ana@example');
    await user.press('Send code');
    await expect(user.text('Enter an address such as')).toBeVisible();
    expect(await cloud.dev('requests')).toEqual({});

    await user.field('Email').fill(' Ana@Example.com ');
    await user.field('Email').press('Enter');
    await expect(user.text('on its way to ana@example.com')).toBeVisible();
    const code = await cloud.codeFor('ana@example.com');
    await user.field('Code').fill(code === '000000' ? '111111' : '000000');
    await user.press('Sign in');
    await expect(user.text('That code is not right')).toBeVisible();
    await user.field('Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
    await user.press('Sign in');
    await expect(user.text('No subscription')).toBeVisible();

    await cloud.dev('store', { outcome: 'failed' });
    await user.button('Buy subscription').evaluate(buy => buy.scrollIntoView({ block: 'end' }));
    await user.press('Buy subscription');
    await expect(user.text('The store could not finish that')).toBeInViewport();
    await cloud.dev('store', { outcome: 'active' });
    await user.press('Buy subscription');
    await expect(user.text('Subscription active')).toBeVisible();
    await expect(user.text('Nothing more is ever charged')).toBeVisible();
    await user.expectMeters('0 / 50,000', '0 / 100');
    await expect(user.button('Restore purchase')).toBeEnabled();
    const audit = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
    expect(audit.violations).toEqual([]);

    await user.press('Delete account', 'Delete');
    await expect(user.button('Sign in')).toBeVisible();
    expect(JSON.stringify((await cloud.dev('state')).accounts)).not.toContain('ana@example.com');
  });
});

test.describe('with no natural voice for the language', () => {
  test.use({ hasVoices: false });

  test('Account says so before the purchase', async ({ user }) => {
    await user.firstRun();
    await user.openAccount();
    await user.signIn('new@example.com');
    await expect(user.text('There is no natural voice for English')).toBeVisible();
    await user.press('Restore purchase');
    await expect(user.text('Subscription active')).toBeVisible();
  });
});

test('a 401 asks for sign-in on the Account screen only', async ({ user, cloud }) => {
  await user.startAs('subscribed@example.com');
  await cloud.dev('next', { status: 401 });
  await user.tap('more');
  await expect.poll(user.heard).toEqual(['more']);
  await expect(user.notice).toBeEmpty();
  await user.openAccount();
  await expect(user.text('Sign in again')).toBeVisible();
  await user.press('Sign in');
  await expect(user.field('Email')).toHaveValue('subscribed@example.com');
});

test('signing in, out and in leaves an added tile unchanged', async ({ user }) => {
  await user.firstRun();
  await user.press('Caregiver', 'Vocabulary', 'Back a page', 'Add a word, row 2, column 3');
  await user.field('Label').fill('Niamh');
  await user.field('Spoken text').fill('Neev');
  await user.press('Save');
  await expect(user.field('Label')).toHaveCount(0);
  await user.press('Board', 'Back a page');
  const place = await user.tile('Niamh').boundingBox();

  await user.openAccount();
  await user.signIn('subscribed@example.com');
  await user.press('Sign out');
  await user.signIn('new@example.com');
  await user.page.reload();
  await user.press('Back a page');
  expect(await user.tile('Niamh').boundingBox()).toEqual(place);
  await user.tap('Niamh');
  await expect.poll(user.heard).toEqual(['Neev']);
});
