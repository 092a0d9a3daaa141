import { nextReset } from '@vireo/contracts';

const DAY = { year: 'numeric', month: 'long', day: 'numeric' } as const;
const MOMENT = { ...DAY, hour: 'numeric', minute: '2-digit' } as const;

export const localDay = (iso: string, locale: string): string =>
  new Date(iso).toLocaleDateString(locale, DAY);

/** Not through luxon, whose formatters keep their first time zone after the device has travelled. */
export const localMoment = (time: number, locale: string): string =>
  new Date(time).toLocaleString(locale, MOMENT);

/** The end of the server's period. The device gives its time zone, and never its date. */
export function resetTimes(periodStart: string, locale: string): { utcDay: string; local: string } {
  const time = nextReset(Date.parse(periodStart));
  return {
    utcDay: new Date(time).toLocaleDateString(locale, { ...DAY, timeZone: 'UTC' }),
    local: localMoment(time, locale),
  };
}
