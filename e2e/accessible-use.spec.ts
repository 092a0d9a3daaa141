import type { Locator } from '@playwright/test';
import { startIn, untilShown } from './hands-free/users';
import { expect, PHONE, SMALL_PHONE, test, turned, type App } from './support';

test('keyboard focus shows, enters a panel or dialog, and returns to its opener', async ({
  app,
  page,
}) => {
  const { button } = app;
  await page.setViewportSize(PHONE);
  await app.firstRun();
  await app.tile('want').press('Enter');
  await page.keyboard.press('Tab');
  await expect(page.locator(':focus')).toHaveCSS('outline', /solid 4px/);

  await button(/^All \d/).press('Enter');
  await page.keyboard.press('Tab');
  await expect(button('Close')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(button(/^All \d/)).toBeFocused();

  await button('Tools').press('Enter');
  await page.getByRole('switch').press('Space');
  await expect(app.notice).toContainText('not learned');
  await button('Tools').press('Enter');
  await button('Show').press('Enter');
  await page.keyboard.press('Tab');
  await expect(button('Flip')).toBeFocused();
  await button('Close').press('Space');
  await expect(button('Tools')).toBeFocused();

  for (const name of ['Caregiver', 'Emergency setup', 'I am in pain', 'Delete'])
    await button(name).press('Enter');
  await page.keyboard.press('Tab');
  await expect(page.getByRole('alertdialog').getByRole('button').first()).toBeFocused();
  await button('Cancel').press('Enter');
  await expect(button('Delete')).toBeFocused();

  await app.press('Caregiver', 'Settings');
  await page.getByRole('radio', { name: 'Dark' }).press('Space');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test.describe('motion', () => {
  for (const reducedMotion of ['reduce', 'no-preference'] as const) {
    test(`the ring and the loading mark follow “${reducedMotion}”`, async ({ app, page }) => {
      const moves = reducedMotion !== 'reduce';
      await page.emulateMedia({ reducedMotion });
      await page.route('**/GamesScreen-*.js', () => {});
      await startIn(app, 'Head tracking', 'Use the camera');

      const arc = page.getByTestId('progress-ring').locator('circle').last();
      await expect(async () => {
        await page.mouse.move(0, 0);
        await app.button('Games').hover();
        await page.clock.runFor(400);
        expect(await arc.count()).toBe(1);
      }).toPass();
      const before = await arc.getAttribute('stroke-dashoffset');
      await page.clock.runFor(400);
      expect((await arc.getAttribute('stroke-dashoffset')) !== before).toBe(moves);

      await untilShown(page, page.getByRole('progressbar', { name: 'Loading' }).locator('svg'));
      expect(await page.evaluate(() => document.getAnimations().length > 0)).toBe(moves);
    });
  }
});

test.describe('at 200% text on a 320 pt screen', () => {
  test.use({ viewport: SMALL_PHONE });
  test.beforeEach(async ({ context, page }) => {
    const session = await context.newCDPSession(page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  });

  async function expectWhole(control: Locator) {
    await expect(control).toBeInViewport({ ratio: 0.99 });
    const { side, spill } = await control.evaluate(element => {
      const range = new Range();
      range.selectNode(document.createTreeWalker(element, NodeFilter.SHOW_TEXT).nextNode() as Node);
      const [box, text] = [element.getBoundingClientRect(), range.getBoundingClientRect()];
      return {
        side: Math.min(box.width, box.height),
        spill: Math.max(
          box.left - text.left,
          text.right - box.right,
          box.top - text.top,
          text.bottom - box.bottom
        ),
      };
    });
    expect(side).toBeGreaterThanOrEqual(44);
    expect(spill).toBeLessThanOrEqual(0);
  }

  async function expectWholeEitherWayUp({ page, button }: App, ...names: string[]) {
    for (const screen of [turned(SMALL_PHONE), SMALL_PHONE]) {
      await page.setViewportSize(screen);
      await expect(page.getByRole('banner')).toHaveCount(screen === SMALL_PHONE ? 1 : 0);
      for (const name of names) await expectWhole(button(name));
    }
  }

  async function expectWholePlaceholder({ page }: App) {
    const field = page.locator('[placeholder]').filter({ visible: true });
    const spare = () =>
      field.evaluate((input: HTMLInputElement) => {
        const { font, paddingLeft } = getComputedStyle(input);
        const pen = Object.assign(new OffscreenCanvas(1, 1).getContext('2d') ?? {}, { font });
        return (
          input.clientWidth - 2 * parseFloat(paddingLeft) - pen.measureText(input.placeholder).width
        );
      });
    await expect.poll(spare).toBeGreaterThanOrEqual(0);
  }

  test.describe('in German', () => {
    test.use({ locale: 'de-DE', voice: { voices: [{ name: 'Anna', lang: 'de-DE' }] } });

    test('Speak and Emergency are whole and can be pressed', async ({ app, page }) => {
      await app.firstRun();
      await expect(page.locator('html')).toHaveCSS('font-size', '32px');
      await expectWholeEitherWayUp(app, 'Sprechen', 'Notfall');
      await app.press('Tastatur');
      await expectWholePlaceholder(app);
      await page.getByRole('textbox').fill('Guten Tag');
      await expectWholeEitherWayUp(app, 'Sprechen', 'Notfall');
      await app.press('Sprechen');
      await expect.poll(app.heard).toContain('Guten Tag');
      await app.press('Notfall', 'Ich brauche Hilfe');
      await expect.poll(app.heard).toContain('Ich brauche Hilfe');
    });
  });

  test('placeholders and the question about dialling are whole', async ({ app, page }) => {
    await app.firstRun();
    const hint = page.getByText('Tap pictures to talk');
    expect(await hint.evaluate(text => text.scrollWidth - text.clientWidth)).toBe(0);
    await app.press('Tools', 'Find');
    await expectWholePlaceholder(app);
    await app.press('Caregiver', 'Emergency setup', 'Add message');
    await expectWholePlaceholder(app);
    await app.press('Back', 'Info card');
    await page.getByRole('textbox', { name: 'Phone number' }).fill('2125550142');
    await app.press('Save');
    await expect(app.button('Info card')).toBeVisible();
    await app.press('Emergency');
    await expect(app.all('info-card')).toContainText(/^Contact:\s\W?2125550142/);
    await app.press('Call my caregiver');
    await expectWholeEitherWayUp(app, 'Dial', 'Cancel');
  });
});
