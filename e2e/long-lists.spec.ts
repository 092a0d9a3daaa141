import { expect, test } from './support';
import { whileClosed } from './support/database';

test('a covered list of 2,000 phrases draws no more rows than before', async ({ app, page }) => {
  await app.firstRun();
  await expect(app.all('chip').first()).toBeVisible();
  await whileClosed(page, ({ query }) =>
    query(`WITH RECURSIVE n(i) AS (SELECT 0 UNION ALL SELECT i + 1 FROM n LIMIT 2000)
      INSERT INTO phrase (id, folder, text, position, onWatch, createdAt)
      SELECT 'p' || i, '', 'Phrase ' || i, 100 + i, 0, 0 FROM n`)
  );
  const rows = page.getByTestId('phrase-row');

  await app.press('Caregiver', /^Saved phrases/, /^My phrases/, 'Phrase 0');
  await expect(page.getByRole('heading', { name: 'Edit phrase' })).toBeVisible();
  await expect(rows.first()).toBeHidden();
  expect(await rows.first().evaluate(row => row.clientHeight)).toBeGreaterThan(44);
  await app.press('Back');
  await expect(app.button('Phrase 0')).toBeVisible();
  expect(await rows.count()).toBeLessThan(50);
});
