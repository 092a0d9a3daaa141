import fc from 'fast-check';
import { DateTime } from 'luxon';
import { afterEach, expect, it, vi } from 'vitest';
import { lastDays } from './days';

afterEach(() => void vi.unstubAllEnvs());

// In Santiago, summer time skips midnight itself.
it.each(['America/Los_Angeles', 'America/Santiago', 'Pacific/Auckland'])(
  'follows the calendar in %s',
  zone => {
    vi.stubEnv('TZ', zone);
    const time = fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2028, 0) });
    fc.assert(
      fc.property(time, now => {
        const noon = DateTime.fromMillis(now, { zone }).set({ hour: 12 });
        const expected = Array.from({ length: 30 }, (_, days) => noon.minus({ days }))
          .reverse()
          .map(day => ({ date: day.toISODate(), startsAt: day.startOf('day').toMillis() }));
        expect(lastDays(now, 30)).toEqual(expected);
      }),
      { seed: 7, numRuns: 30 }
    );
  }
);
