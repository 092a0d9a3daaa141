import { expect, type Locator, type Page } from '@playwright/test';
import type { App } from '../support';

/** Selects a control in one mode's way, without touching it. */
export type User = (page: Page, control: Locator) => Promise<void>;

const MOST_MOVES = 60;

export async function chooseMode(app: App, mode: string, ...switches: string[]) {
  await app.press('Caregiver', 'Settings', 'Hands-free');
  await app.page.getByRole('radio', { name: mode }).tap();
  for (const name of switches) await app.page.getByRole('switch', { name }).tap();
}

/** Opens the Board in a mode, with time standing still until a test moves it on. */
export async function startIn(app: App, mode: string, ...switches: string[]) {
  const { page } = app;
  await page.clock.install();
  await app.firstRun();
  await chooseMode(app, mode, ...switches);
  await app.press('Board');
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
}

/** Lets time pass until something that is still loading has appeared. */
export const untilShown = (page: Page, shown: Locator) =>
  expect
    .poll(() => page.clock.runFor(250).then(() => shown.count()), { intervals: [20] })
    .toBeGreaterThan(0);

/** How the highlight lies to a control: 0 on an axis where it covers the control's centre. */
const highlightFrom = (control: Locator) =>
  control.evaluate(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const side = (at: number, from: number, to: number) => (at < from ? -1 : at > to ? 1 : 0);
    const rings = [...document.querySelectorAll<HTMLElement>('[data-testid^=lit-]')].map(ring => {
      const { left, right, top, bottom } = ring.getBoundingClientRect();
      const [across, down] = [side(x + width / 2, left, right), side(y + height / 2, top, bottom)];
      return { across, down, covers: !across && !down, isRow: ring.dataset.testid === 'lit-row' };
    });
    return rings.find(ring => ring.covers) ?? rings[0];
  });

/** Waits for the control's row, enters it, and waits until the control alone is lit. */
export async function scanTo(page: Page, control: Locator, press: () => Promise<void>) {
  for (let moves = 0; moves < MOST_MOVES; moves++) {
    const lit = await highlightFrom(control);
    if (lit?.covers && !lit.isRow) return;
    if (lit?.covers) await press();
    await page.clock.runFor(lit?.covers ? 250 : 1500);
  }
  throw new Error('The scan never came to the control');
}

export const bySwitch: User = async (page, control) => {
  await untilShown(page, page.getByTestId(/^lit-/));
  await scanTo(page, control, () => page.keyboard.press('Space'));
  await page.keyboard.press('Enter');
};

export const byDwell: User = async (page, control) => {
  const box = await control.evaluate(element => element.getBoundingClientRect().toJSON());
  await page.mouse.move(0, 0);
  await expect(async () => {
    await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2);
    await page.clock.runFor(50);
    expect(await page.getByTestId('progress-ring').count()).toBe(1);
  }).toPass({ intervals: [100], timeout: 15_000 });
  await page.clock.runFor(1000);
};

export const byGesture: User = async (page, control) => {
  await untilShown(page, page.getByTestId('lit-control'));
  const session = await page.context().newCDPSession(page);
  async function stroke(across: number, down: number) {
    const touch = (
      type: 'touchStart' | 'touchMove' | 'touchEnd',
      ...touchPoints: { x: number; y: number }[]
    ) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', { x: 200, y: 400 });
    await touch('touchMove', { x: 200 + 80 * across, y: 400 + 80 * down });
    await touch('touchEnd');
  }

  for (let moves = 0; moves < MOST_MOVES; moves++) {
    const lit = await highlightFrom(control);
    if (!lit) break;
    await stroke(lit.down ? 0 : lit.across, lit.down);
    if (lit.covers) return;
  }
  throw new Error('No swipe came to the control');
};

export const byVoice: User = async (page, control) => {
  const name = (await control.innerText()) || ((await control.getAttribute('aria-label')) ?? '');
  const say = () => page.evaluate(text => sayAloud(text), name);
  await expect.poll(() => page.clock.runFor(500).then(say), { intervals: [20] }).toBe(true);
};
