import type { Locator, Page } from '@playwright/test';

/** Real touches that can stay down, slide and overlap. */
export async function fingersOn(page: Page) {
  const session = await page.context().newCDPSession(page);
  const points = new Map<number, { id: number; x: number; y: number }>();
  const send = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints = [...points.values()]
  ) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let nextId = 0;

  return async function putDown(target: Locator) {
    const box = await target.evaluate(element => element.getBoundingClientRect().toJSON());
    const point = { id: nextId++, x: box.x + box.width / 2, y: box.y + box.height / 2 };
    points.set(point.id, point);
    await send('touchStart');
    return {
      async slide(x: number, y: number) {
        Object.assign(point, { x: point.x + x, y: point.y + y });
        await send('touchMove');
      },
      async lift() {
        points.delete(point.id);
        await send('touchEnd', [point]);
      },
    };
  };
}

/** Two touches on one spot, 150 ms apart by the page's clock, which must be installed. */
export async function doubleTap(target: Locator) {
  const page = target.page();
  await target.tap({ trial: true });
  const box = await target.evaluate(element => element.getBoundingClientRect().toJSON());
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  for (let touches = 0; touches < 2; touches++) {
    await page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);
    await page.clock.runFor(150);
  }
  await page.clock.resume();
}
