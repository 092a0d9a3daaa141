import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { writeFaceVideo } from './hands-free/faceVideo';
import { chooseMode } from './hands-free/users';
import { expect, PHONE, test } from './support';
import { leanLaunchOptions } from './support/leanChromium';

const video = path.join(tmpdir(), `vireo-face-${process.pid}.y4m`);

test.use({
  viewport: PHONE,
  launchOptions: {
    ...leanLaunchOptions,
    args: [
      ...leanLaunchOptions.args,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${video}`,
      '--deny-permission-prompts',
    ],
  },
});
test.beforeAll(() => writeFaceVideo(video));
test.afterAll(() => rm(video));

async function expectPointerToSweep(page: Page) {
  const seen: number[] = [];
  async function sweep() {
    const pointer = page.getByTestId('pointer');
    seen.push(...(await pointer.evaluateAll(all => all.map(dot => dot.getBoundingClientRect().x))));
    return Math.max(...seen) - Math.min(...seen);
  }
  await expect.poll(sweep, { intervals: [100], timeout: 60_000 }).toBeGreaterThan(PHONE.width / 4);
}

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the real detector moves the pointer, from files that the app serves and then keeps', async ({
    app,
    page,
    context,
    baseURL,
  }) => {
    test.slow();
    const requested: string[] = [];
    context.on('request', request => requested.push(request.url()));
    await context.grantPermissions(['camera']);
    await app.firstRun();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    expect(requested.filter(url => url.includes('/face-detector/'))).toEqual([]);

    await chooseMode(app, 'Head tracking');
    await expectPointerToSweep(page);
    expect(requested.filter(url => !url.startsWith(baseURL ?? ''))).toEqual([]);

    const policy = 'meta[http-equiv=Content-Security-Policy]';
    await expect(page.locator(policy)).not.toHaveAttribute('content', /'unsafe-eval'/);
    await expect(page.frameLocator('iframe').locator(policy)).toHaveAttribute(
      'content',
      /^default-src 'none';.* connect-src 'self';/
    );

    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
    await app.installAndGoOffline();
    await expectPointerToSweep(page);

    await chooseMode(app, 'Touch only');
    await expect(page.locator('iframe')).toHaveCount(0);
  });
});

test('a saved mode that cannot start says why, and touch still speaks', async ({ app, page }) => {
  await app.firstRun();
  await chooseMode(app, 'Head tracking');
  await expect(page.getByRole('alert')).toContainText('needs the camera');
  await page.reload();
  await expect(app.notice).toContainText('needs the camera');
  await app.tap('want');
  await expect.poll(app.heard).toEqual(['want']);
});
