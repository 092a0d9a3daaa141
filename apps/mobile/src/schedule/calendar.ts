import { DateTime, Info } from 'luxon';
import type { Conventions } from './clockTime';

function weekOf(day: DateTime, { locale, firstWeekday }: Conventions): DateTime[] {
  const start = firstWeekday ?? Info.getStartOfWeek({ locale });
  const first = day.minus({ days: (day.weekday - start + 7) % 7 });
  return Array.from({ length: 7 }, (_, days) => first.plus({ days }));
}

/** Any seven days, for their names and numbers. */
export const weekdaysIn = (conventions: Conventions): DateTime[] =>
  weekOf(DateTime.utc(2000, { locale: conventions.locale }), conventions);

/** The whole weeks that cover a day's month. */
export function weeksOfMonth(day: DateTime, conventions: Conventions): DateTime[][] {
  return Array.from({ length: 6 }, (_, weeks) =>
    weekOf(day.startOf('month').plus({ weeks }), conventions)
  ).filter(week => week.some(each => each.month === day.month));
}
