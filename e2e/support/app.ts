import { expect, type Page } from '@playwright/test';

const exactly = (text: string) => new RegExp(`^${text.replace(/[^\p{L}\p{N}\s]/gu, '\\$&')}$`);

/** What every test does to the app, as a user does it. */
export function driveApp(page: Page) {
  const all = (testId: string) => page.getByTestId(testId).filter({ visible: true });
  const named = (testId: string) => (label: string) =>
    all(testId).filter({ hasText: exactly(label) });
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const [tile, tab] = [named('tile'), named('tab')];

  async function press(...names: (string | RegExp)[]) {
    for (const name of names) await button(name).tap();
  }

  return {
    page,
    all,
    named,
    button,
    tile,
    tab,
    press,
    words: all('message-word'),
    notice: page.getByRole('main').getByRole('status').last(),
    speech: () => page.evaluate(() => spoken),
    /** What has been said to its end. */
    heard: () =>
      page.evaluate(() =>
        spoken.filter(entry => entry.outcome === 'finished').map(entry => entry.text)
      ),

    async tap(...labels: string[]) {
      for (const label of labels) await tile(label).first().tap();
    },

    async setGrid({ rows, cols }: { rows: number; cols: number }) {
      const preview = await page.getByRole('img', { name: /^Preview/ }).getAttribute('aria-label');
      const [fromRows = 0, fromCols = 0] = preview?.match(/\d+/g)?.map(Number) ?? [];
      const steps = (name: string, by: number) =>
        Array(Math.abs(by)).fill(`${by > 0 ? 'Increase' : 'Decrease'} ${name}`);
      await press(...steps('Rows', rows - fromRows), ...steps('Columns', cols - fromCols));
    },

    async firstRun({ pin, grid }: { pin?: string; grid?: { rows: number; cols: number } } = {}) {
      if (page.url() === 'about:blank') await page.goto('/');
      const next = () => all('next').tap();
      await next();
      await next();
      if (grid) await this.setGrid(grid);
      await next();
      for (const digits of pin ? [pin, pin, ''] : ['']) {
        await press(...digits);
        await next();
      }
      await expect(all('tile').first()).toBeVisible();
    },

    /** Visits once, then cuts the network and starts the app again. */
    async installAndGoOffline() {
      if (page.url() === 'about:blank') await page.goto('/');
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      await page.context().setOffline(true);
      await page.reload();
    },

    async inSettings(change: () => Promise<unknown>) {
      await press('Caregiver', 'Settings');
      await change();
      await press('Board');
    },
  };
}

export type App = ReturnType<typeof driveApp>;
