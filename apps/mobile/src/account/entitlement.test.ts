import { periodAt } from '@vireo/contracts';
import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { resetTimes } from './dates';
import { entitlementOf } from './entitlement';
import { startCloud, until } from './test/cloud';

const EMAIL = 'limit@example.com';
const HOUR = 3_600_000;

const clockAt = (time: number) => ({ now: () => time, elapsed: () => performance.now() });

afterEach(() => void vi.unstubAllEnvs());

it('never runs a meter backwards, in whatever order replies arrive', async () => {
  const app = await (await startCloud()).device('subscribed@example.com');
  const history = [
    ...[1, 2, 3, 4].map(n => ({ charsUsed: n * 900, aiUsed: n, ...periodAt(Date.UTC(2090, 11)) })),
    ...[0, 1, 2].map(n => ({ charsUsed: n * 5, aiUsed: n, ...periodAt(Date.UTC(2091, 0)) })),
  ];
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray([...history.keys()]), async order => {
      await app.refresh();
      const deliver: (() => void)[] = [];
      const replies = history.map(meter =>
        entitlementOf(app.host).spend(
          () => new Promise(done => deliver.push(() => done({ failure: null, value: 0, meter })))
        )
      );
      await until(() => deliver.length === history.length);
      for (const [count, index] of order.entries()) {
        deliver[index]();
        await replies[index];
        const { charsUsed, aiUsed, periodStart } = history[Math.max(...order.slice(0, count + 1))];
        expect(app.meter()).toMatchObject({ charsUsed, aiUsed, periodStart });
      }
    }),
    { seed: 6, numRuns: 40 }
  );
});

it('refreshes after a 403, and then stops asking', async () => {
  const cloud = await startCloud();
  const app = await cloud.device(EMAIL);
  await cloud.dev('account', { email: EMAIL, plan: 'expired' });
  await app.say('hi');
  await app.settled();
  await app.say('hi');
  expect([app.meter()?.active, await cloud.count()]).toEqual([false, 1]);
});

describe("the device's clock", () => {
  const FAR_FUTURE = Date.UTC(2150, 0, 1);

  it('ends no plan and resets no meter', async () => {
    const app = await (await startCloud()).device(EMAIL, { clock: clockAt(FAR_FUTURE) });
    await app.say('hi');
    expect(app.heard).toEqual(['natural: hi']);
    expect(app.meter()).toMatchObject({ active: true, charsUsed: 49_992, aiUsed: 100 });
  });

  it('leaves the old figures and their time in place when it passes the 1st offline', async () => {
    const app = await (await startCloud()).device(EMAIL);
    const offline = { clock: clockAt(FAR_FUTURE), network: { isOnline: () => false } };
    expect((await app.launch(offline)).meter()).toEqual(app.meter());
  });
});

describe('the reset date', () => {
  const shown = (zone: string, serverTime: number) => {
    vi.stubEnv('TZ', zone);
    const { utcDay, local } = resetTimes(periodAt(serverTime).periodStart, 'en');
    return [utcDay, local.replace(/\s/g, ' ')];
  };

  it.each([
    ['Etc/GMT+12', '2028-02-29T23:59:59.999Z', 'March 1, 2028', 'February 29, 2028 at 12:00 PM'],
    [
      'Pacific/Kiritimati',
      '2027-12-31T23:59:59.999Z',
      'January 1, 2028',
      'January 1, 2028 at 2:00 PM',
    ],
    [
      'Asia/Kathmandu',
      '2028-01-01T00:00:00.000Z',
      'February 1, 2028',
      'February 1, 2028 at 5:45 AM',
    ],
    ['America/New_York', '2027-03-01T00:00:00.000Z', 'April 1, 2027', 'March 31, 2027 at 8:00 PM'],
  ])('in %s at %s', (zone, now, ...expected) => {
    expect(shown(zone, Date.parse(now))).toEqual(expected);
  });

  it('is one instant from UTC−12 to UTC+14, on either side of any month’s end', () => {
    const hours = fc.integer({ min: -12, max: 14 });
    fc.assert(
      fc.property(hours, fc.nat(120), fc.constantFrom(-1, 0), (offset, month, ms) => {
        // These zones' names have the opposite sign to their offsets.
        const zone = `Etc/GMT${offset > 0 ? '-' : '+'}${Math.abs(offset)}`;
        const reset = Date.UTC(2027, ms < 0 ? month : month + 1);
        const readAsUtc = (text: string) => Date.parse(`${text.replace(' at', '')} UTC`);
        expect(shown(zone, Date.UTC(2027, month) + ms).map(readAsUtc)).toEqual([
          reset,
          reset + offset * HOUR,
        ]);
      }),
      { seed: 6, numRuns: 300 }
    );
  });
});
