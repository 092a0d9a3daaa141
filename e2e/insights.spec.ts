import { expect, MIDDAY, test } from './support';

test('Insights counts each word once, shows no Safety word, and can be erased', async ({
  app,
  page,
}) => {
  const chart = (name: RegExp | string) => page.getByRole('img', { name });
  await page.clock.setSystemTime(MIDDAY);
  await app.firstRun();
  await app.tap('I', 'want', 'more', 'more');
  await app.press('Speak', 'Clear');
  await app.tap('you');
  await app.tab('Safety').tap();
  await app.all('tile').filter({ hasText: 'hurt me' }).tap();

  await app.press('Caregiver', 'Insights');
  await expect(chart(/: 4 words$/)).toBeVisible();
  await expect(chart(/: used /)).toHaveCount(3);
  await expect(chart('more: used 2 times')).toBeVisible();
  await page.getByRole('radio', { name: '30 days' }).tap();
  await page.getByRole('switch', { name: 'Show each day' }).tap();
  await expect(page.getByText(/: \d words$/)).toHaveCount(30);

  await app.press('Board', 'Clear');
  await app.tab('Core').tap();
  await app.tap('go', 'look', 'that');
  await app.press('Speak', 'Caregiver', 'Insights');
  await chart(/: 7 words$/).hover();
  await page.mouse.wheel(0, 100);
  await expect(chart(/: used /)).toHaveCount(6);

  await app.press('Erase this record', 'Delete');
  await expect(page.getByText(/^Nothing was counted/)).toBeVisible();
  await expect(chart(/: used /)).toHaveCount(0);
});
