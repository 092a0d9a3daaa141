import { expect, type Page } from '@playwright/test';
import type { RemoteControl } from '../../dev/backend/test/remoteControl';
import { driveApp } from '../support';
import { driveCloudApp, recordClips } from '../support/cloudApp';
import { installControls } from './controls';
import { installFilePicker } from './filePicker';
import { installHand } from './hand';
import { installLedger } from './ledger';
import { installPinPad } from './pinPad';
import { installRandomUser, type Batch } from './randomUser';
import { installWiretap } from './wiretap';
import { labels, oddTexts } from './words';

const EMAIL = 'subscribed@example.com';
const SIGNED_IN = `SELECT * FROM setting
  WHERE scope IN ('account', 'naturalVoices', 'pin') OR name IN ('naturalVoice', 'language')`;

/** Signs in with the natural voice on, sets a PIN, and follows the app from page to page. */
export async function startRun(firstPage: Page, cloud: RemoteControl) {
  const context = firstPage.context();
  await context.addInitScript(recordClips);
  await context.addInitScript(installControls, labels);
  await context.addInitScript(installHand);
  await context.addInitScript(installWiretap);
  await context.addInitScript(installPinPad);
  await context.addInitScript(installLedger);
  await context.addInitScript(installFilePicker);
  await context.addInitScript(installRandomUser, oddTexts);
  context.on('dialog', dialog => dialog.accept());
  await driveCloudApp(driveApp(firstPage), cloud).startAs(EMAIL);
  await firstPage.evaluate(() => pinPad.setPin());

  const signedIn = await firstPage.evaluate(text => database.query(text), SIGNED_IN);
  let kept: string[] = [];

  const run = {
    page: firstPage,
    cloud,
    tally: { actions: 0, saves: 0, refusedWrites: 0, utterances: 0, clips: 0 },
    headings: new Set<string>(),

    async act(batch: Batch) {
      const { problems, headings } = await run.page.evaluate(given => randomUser.act(given), batch);
      expect.soft(problems).toEqual([]);
      headings.forEach(heading => run.headings.add(heading));
      const after = await run.page.evaluate(async () => {
        await ledger.audit();
        const counts = {
          saves: ledger.saves,
          refusedWrites: database.refusedWrites,
          utterances: spoken.splice(0).length,
          clips: clipsPlayed.splice(0).length,
        };
        ledger.saves = database.refusedWrites = 0;
        return { counts, kept: [...ledger.kept] };
      });
      kept = after.kept;
      for (const [name, count] of Object.entries({ ...after.counts, actions: batch.count }))
        run.tally[name as keyof typeof run.tally] += count;
    },

    /** Undoes a sign-out, a change of language or the PIN's removal, from the next launch on. */
    async signInAgain() {
      await cloud.dev('account', { email: EMAIL, plan: 'active' });
      const { token } = await cloud.dev('session', { email: EMAIL });
      await run.page.evaluate(session => localStorage.setItem('vireo-session', session), token);
      await run.page.evaluate(async rows => {
        for (const row of rows)
          await database.query('REPLACE INTO setting VALUES (?, ?, ?)', ...Object.values(row));
      }, signedIn);
    },

    /** Launches the app, which must be sound, hold all that was saved, and speak. */
    async launch() {
      await run.page.goto('/');
      await expect(run.page.getByTestId('speak')).toBeVisible();
      const damage = await run.page.evaluate(async saved => {
        ledger.kept = new Set(saved);
        await ledger.audit();
        const checks = ['integrity_check', 'foreign_key_check'];
        return Promise.all(checks.map(check => database.query(`PRAGMA ${check}`)));
      }, kept);
      expect(damage).toEqual([[{ integrity_check: 'ok' }], []]);
      await expectBoardToSpeak(run.page);
    },
  };
  return run;
}

export type Run = Awaited<ReturnType<typeof startRun>>;

/** Each step is repeated until it takes, since the run may have set a debounce. */
async function expectBoardToSpeak(page: Page) {
  const until = (step: () => boolean) =>
    page.waitForFunction(step, null, { polling: 100, timeout: 20_000 });
  await until(() => {
    if (controls.all('[data-testid=message-word]').length === 0) return true;
    const clear = controls.named('clear');
    if (clear) hand.press(clear);
    return false;
  });
  await until(() => {
    if (controls.all('[data-testid=message-word]').length > 0) return true;
    const choice = randomUser.pick(controls.all('[data-testid=tile], [data-testid=tab]'));
    if (choice) hand.press(choice);
    return false;
  });
  const heard = () =>
    page.evaluate(() => clipsPlayed.length > 0 || spoken.some(said => said.outcome === 'finished'));
  await expect(async () => {
    await page.getByTestId('speak').dispatchEvent('click');
    await expect.poll(heard, { timeout: 5000 }).toBe(true);
  }).toPass({ timeout: 30_000 });
}
