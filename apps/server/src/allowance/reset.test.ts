import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import {
  AWKWARD_FIRSTS,
  firsts,
  monthOf,
  zones,
} from '../../../../packages/contracts/src/test/calendar';
import { onEachStore } from '../test/rig';
import { until } from '../test/until';

const [WEST, EAST] = ['Etc/GMT+12', 'Etc/GMT-14'];

afterEach(() => vi.unstubAllEnvs());

async function expectResetAt(rig, first) {
  rig.clock.now = first - 1;
  const ana = await rig.signIn({ email: `${first}@example.com`, charsUsed: 49_995, aiUsed: 100 });
  const full = {
    charsUsed: 50_000,
    aiUsed: 100,
    periodStart: monthOf(first - 1),
    secondsUntilReset: 1,
  };
  expect((await ana.speak('hello')).meter).toEqual(full);
  expect(await ana.speak('hello')).toMatchObject({ status: 402, meter: full });

  rig.clock.now = first;
  const fresh = { charsUsed: 0, aiUsed: 0, periodStart: monthOf(first) };
  expect(await ana.entitlement()).toMatchObject(fresh);
  rig.clock.now = first + 1;
  expect((await ana.speak('hello')).meter).toMatchObject({ ...fresh, charsUsed: 5 });

  // A second server whose clock lags must find the old month as it was left.
  rig.clock.now = first - 1;
  expect(await ana.entitlement()).toMatchObject(full);
}

onEachStore(start => {
  test("the reset falls on the millisecond, whatever the server's and the database's zones", async () => {
    const months = fc.uniqueArray(firsts, { minLength: 3, maxLength: 3 });
    await fc.assert(
      fc.asyncProperty(zones, zones, months, async (serverZone, databaseZone, chosen) => {
        vi.stubEnv('TZ', serverZone);
        const rig = await start({ databaseZone });
        for (const first of chosen) await expectResetAt(rig, first);
        await rig.close();
      }),
      {
        seed: 6,
        numRuns: 12,
        endOnFailure: true,
        examples: [
          [WEST, EAST, AWKWARD_FIRSTS],
          [EAST, WEST, AWKWARD_FIRSTS],
        ],
      }
    );
  });

  test('a request that spans midnight belongs to the month it arrived in', async () => {
    const rig = await start();
    rig.clock.now = Date.parse('2027-12-31T23:59:59.999Z');
    const ana = await rig.signIn();
    const voice = rig.holdVoice();
    const request = ana.speak('hello');
    await until(() => voice.signals.length === 1);
    rig.clock.now += 2000;
    voice.release();
    expect((await request).meter).toMatchObject({
      charsUsed: 5,
      periodStart: '2027-12-01T00:00:00.000Z',
    });
    expect(await ana.entitlement()).toMatchObject({
      charsUsed: 0,
      periodStart: '2028-01-01T00:00:00.000Z',
    });
  });
});
