import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { PREVIEW, PREVIEW_QUERY } from '../dev/watch/channel';
import { test as releaseTest } from './support';
import { expect, test } from './support/cloud';

async function openWatch(phone: Page) {
  const page = await phone.context().newPage();
  await page.goto(`/${PREVIEW_QUERY}`);
  return {
    page,
    cards: page.locator('.card'),
    card: (name: string) => page.getByRole('button', { name, exact: true }),
    said: () => page.evaluate(() => spoken.map(entry => entry.text)),
  };
}

test('check 11: a phrase marked for the watch appears with its picture, under the emergency card', async ({
  user,
  page,
}) => {
  const watch = await openWatch(page);
  await expect(watch.cards).toHaveText([/^Emergency/]);
  await page.bringToFront();
  await user.firstRun();
  await user.tap('I', 'want');
  await user.tab('Food').tap();
  await user.tap('water');
  await user.press('Save', 'Caregiver', 'Saved phrases', 'My phrases', 'I want water');
  await expect(user.text('Your watch is paired')).toBeVisible();
  await expect(watch.cards).toHaveCount(1 + 22);
  await page.getByRole('switch', { name: 'On watch' }).tap();
  await user.press('Save');

  await expect(watch.cards.nth(1)).toHaveText('I want water');
  await expect(watch.cards.nth(1).locator('[data-picture=water] svg')).toBeVisible();
  await expect(watch.cards.first()).toHaveText(/^Emergency/);

  await user.press('Add phrase');
  await user.field('Phrase').fill('<b>My bird</b>');
  const choosing = page.waitForEvent('filechooser');
  await user.press('Choose a photo');
  await (await choosing).setFiles('apps/web/public/icon-512.png');
  await expect(page.locator('img[src^="blob:"]').first()).toBeVisible();
  await page.getByRole('switch', { name: 'On watch' }).tap();
  await user.press('Save');
  await expect(watch.card('<b>My bird</b>').locator('img')).toHaveJSProperty('naturalWidth', 96);

  await page.close();
  await watch.page.reload();
  await watch.card('I want water').tap();
  await watch.cards.first().tap();
  await watch.card('I am in pain').tap();
  await expect.poll(watch.said).toEqual(['I want water', 'I need help', 'I am in pain']);
});

test('the watch keeps its last good list, and shows what it has no voice for', async ({ app }) => {
  const watch = await openWatch(app.page);
  await expect(watch.cards).toHaveCount(1);
  const messages = ['good-extra-fields.json', 'bad-newer-version.json', 'bad-cut-short.txt'].map(
    name => readFileSync(`packages/contracts/src/watch-examples/${name}`, 'utf8')
  );
  await watch.page.evaluate(
    ({ name, messages }) =>
      new Promise(resolve => {
        // Channels hear in the order in which they were made, so the preview has heard by then.
        new BroadcastChannel(name).onmessage = ({ data }) => data === messages.at(-1) && resolve(0);
        const phone = new BroadcastChannel(name);
        messages.forEach(message => phone.postMessage(message));
      }),
    { name: PREVIEW, messages }
  );
  await watch.page.reload();
  await expect(watch.cards).toHaveText([/^חירום/]);
  await watch.cards.tap();
  await expect(watch.card('הצילו')).toHaveCSS('font-size', '30px');
  expect(await watch.said()).toEqual([]);
});

releaseTest('in a browser, the switch says that a watch needs the phone app', async ({ app }) => {
  await app.firstRun();
  await app.press('Caregiver', 'Saved phrases', 'Add phrase');
  await expect(app.page.getByRole('switch', { name: 'On watch' })).toContainText('on a phone');
});
