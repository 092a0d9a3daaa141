import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { nextReset, periodAt } from './period';
import { firsts, monthOf, zones } from './test/calendar';

afterEach(() => vi.unstubAllEnvs());

test("the month turns on the millisecond, whatever the device's zone", () => {
  fc.assert(
    fc.property(firsts, zones, (first, zone) => {
      vi.stubEnv('TZ', zone);
      expect(periodAt(first - 1)).toEqual({
        periodStart: monthOf(first - 1),
        secondsUntilReset: 1,
      });
      expect(nextReset(first - 1)).toBe(first);
      expect(periodAt(first).periodStart).toBe(monthOf(first));
      expect(periodAt(first + 1)).toEqual(periodAt(first));
    }),
    { seed: 6, numRuns: 500 }
  );
});

test('it is still February in UTC when a device at UTC+14 is in March', () => {
  vi.stubEnv('TZ', 'Pacific/Kiritimati');
  const noon = new Date('2028-02-29T12:00Z');
  expect(noon.getDate()).toBe(1);
  expect(periodAt(noon.getTime())).toEqual({
    periodStart: '2028-02-01T00:00:00.000Z',
    secondsUntilReset: 12 * 3600,
  });
});
