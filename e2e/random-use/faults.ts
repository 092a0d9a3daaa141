import { PHONE, SMALL_PHONE, TABLET, turned } from '../support';
import type { Run } from './run';

const SCREENS = [PHONE, TABLET, SMALL_PHONE].flatMap(screen => [screen, turned(screen)]);
const STATUSES = [500, 503, 402, 429, 401];

/** What can befall the app between two batches. A fault is given a random number, and may last. */
export async function faultsOf(run: Run) {
  const context = run.page.context();
  const { origin } = new URL(run.page.url());
  // A quota lasts as long as the session that set it, so this one is on a tab that is never killed.
  const keeper = await context.newCDPSession(await context.newPage());
  const setQuota = (quotaSize?: number) =>
    keeper.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });

  async function killTab() {
    const { page } = run;
    const session = await context.newCDPSession(page);
    // Leaves writes under way.
    await page.evaluate(async () => {
      controls.named('board')?.click();
      await controls.drawn();
      setInterval(() => randomUser.pick(controls.all('[data-testid=tile]'))?.click());
      await new Promise(requestAnimationFrame);
    });
    await Promise.race([page.waitForEvent('crash'), session.send('Page.crash').catch(() => null)]);
    await page.close();
    run.page = await context.newPage();
    await run.launch();
  }

  const faults: Record<string, (roll: number) => Promise<unknown>> = {
    killedTab: killTab,
    async reload() {
      await run.signInAgain();
      await run.launch();
    },
    fullDisk: () => setQuota(1),
    async launchOnFullDisk() {
      await setQuota(1);
      await run.launch();
    },
    failingServer: roll =>
      run.cloud.dev('next', { status: STATUSES[roll % STATUSES.length], times: 1e6, path: '*' }),
    slowServer: () => run.cloud.dev('delay', { ms: 10_000, path: '*' }),
    rotation: roll => run.page.setViewportSize(SCREENS[roll % SCREENS.length] ?? TABLET),
  };

  const mend = () =>
    Promise.all([
      setQuota(),
      run.cloud.dev('next', { status: null }),
      run.cloud.dev('delay', { ms: 0 }),
    ]);

  return { faults, mend };
}
