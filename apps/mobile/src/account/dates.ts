import { nextReset } from '@vireo/contracts';
import { DateTime } from 'luxon';

const DAY = { year: 'numeric', month: 'long', day: 'numeric' } as const;
const MOMENT = { ...DAY, hour: 'numeric', minute: '2-digit' } as const;

export const localDay = (iso: string, locale: string): string =>
  DateTime.fromISO(iso, { locale }).toLocaleString(DAY);

export const localMoment = (time: number, locale: string): string =>
  DateTime.fromMillis(time, { locale }).toLocaleString(MOMENT);

/** The end of the server's period. The device gives its time zone, and never its date. */
export function resetTimes(periodStart: string, locale: string): { utcDay: string; local: string } {
  const time = nextReset(Date.parse(periodStart));
  return {
    utcDay: DateTime.fromMillis(time, { locale, zone: 'utc' }).toLocaleString(DAY),
    local: localMoment(time, locale),
  };
}
