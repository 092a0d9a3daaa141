import { DateTime, Info } from 'luxon';
import { plainDigits, searchKey } from '../i18n';

/** How the user writes dates and times. */
export interface Conventions {
  locale: string;
  /** The device's own choice of clock, where it has one. Otherwise the locale decides. */
  hourCycle?: 'h12' | 'h23';
  /** The device's first day of the week, from 1 for Monday. Otherwise the locale decides. */
  firstWeekday?: number;
}

/** An hour and perhaps its minutes, with any words before or after them. */
const WRITTEN_TIME =
  /^([^\d-]*?)(\d{1,2})(?:\s*(?:[:.,;hu٫时時点點시]|uhr)?\s*(\d{2})(?::00)?)?(\D*)$/;
/** Words for "o'clock", "hours" and "minutes", which say nothing about the half of the day. */
const UNITS = /^(?:oclock|h|hrs?|uhr|u|uur|kl|klo|น)$|[时時点點分시분]/g;

/** In UTC, because a local day may skip an hour. */
const onClock = (time: string, locale: string): DateTime =>
  DateTime.fromISO(time, { zone: 'utc', locale });

const wordIn = (text: string): string =>
  searchKey(plainDigits(text))
    .normalize()
    .replace(/[\d\s\p{Cf}]/gu, '')
    .replace(UNITS, '');

/** An `HH:mm` time as the user's clock shows it. */
export function formatTime(time: string, { locale, hourCycle }: Conventions): string {
  return onClock(time, locale).toLocaleString({
    ...DateTime.TIME_SIMPLE,
    hourCycle,
  });
}

/** What may mark a time as being in its half of the day: in English, or in the user's language. */
function dayHalfWords(time: string, locale: string): string[] {
  const half = time < '12:00' ? 0 : 1;
  const local = [
    Info.meridiems({ locale })[half] ?? '',
    formatTime(time, { locale, hourCycle: 'h12' }),
    onClock(time, locale).toLocaleString({ dayPeriod: 'long', hour: 'numeric', hourCycle: 'h12' }),
  ];
  return [...(half === 0 ? ['a', 'am'] : ['p', 'pm']), ...local.map(wordIn)];
}

const isoTime = (hour: number, minute: number): string | null =>
  DateTime.utc(2000, 1, 1, hour, minute).toISOTime({ suppressSeconds: true, includeOffset: false });

/** On a 12-hour clock, a bare "3:30" in a day's plan is not in the night. "03:30" still is. */
const meansAfternoon = (hours: string, conventions: Conventions): boolean =>
  /^[1-5]$/.test(hours) && !plainDigits(formatTime('13:00', conventions)).includes('13');

/** Reads a time as people type it. Gives `HH:mm`, or null for anything that would be a guess. */
export function parseTime(typed: string, conventions: Conventions): string | null {
  const match = WRITTEN_TIME.exec(plainDigits(typed).toLowerCase());
  if (!match) return null;
  const [, before = '', hours = '', minutes = '0', after = ''] = match;
  const [hour, minute] = [Number(hours), Number(minutes)];
  const word = wordIn(before + after);
  if (word === '') return isoTime(meansAfternoon(hours, conventions) ? hour + 12 : hour, minute);

  const readings = (hour > 12 ? [hour] : [hour % 12, (hour % 12) + 12]).map(each =>
    isoTime(each, minute)
  );
  return (
    readings.find(time => time && dayHalfWords(time, conventions.locale).includes(word)) ?? null
  );
}
