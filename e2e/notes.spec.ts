import { expect, test } from './support';

test('a note is written, kept, edited and deleted, and its text is never lost', async ({
  app,
  page,
}) => {
  const field = page.getByRole('textbox', { name: 'Note' });
  await app.firstRun();
  await app.press('Caregiver', 'Notes', 'New note');
  await field.fill('a'.repeat(5001));
  await app.press('Save');
  await expect(page.getByText('This has 5,001 characters. The most is 5,000.')).toBeVisible();
  await field.fill('Asked for <b>more</b> unprompted');
  await app.press('Back', 'Keep editing', 'Save');
  await expect(app.all('note')).toHaveText(/20\d\d.*Asked for <b>more<\/b> unprompted$/);

  await page.reload();
  await app.press('Caregiver', 'Notes', /Asked for/);
  await field.fill('Two words together');
  await app.press('Save', /Two words together/, 'Delete');
  await expect(page.getByText('Delete this note?')).toBeVisible();
  await app.press('Delete');
  await expect(page.getByText('No notes yet')).toBeVisible();
});

test('the browser asks before it closes on an unsaved note', async ({ app, page }) => {
  await app.firstRun();
  await app.press('Caregiver', 'Notes', 'New note');
  await page.getByRole('textbox').fill('Said "more" twice');
  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asked).dismiss();
  await app.press('Save');
  await expect(app.all('note')).toContainText('Said "more" twice');
});
