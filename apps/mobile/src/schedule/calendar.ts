import { DateTime } from 'luxon';

/** The week that holds a day, starting on the day that its locale starts on. */
export function weekOf(day: DateTime): DateTime[] {
  const first = day.startOf('week', { useLocaleWeeks: true });
  return Array.from({ length: 7 }, (_, days) => first.plus({ days }));
}

/** Any seven days, for their names and numbers. */
export const weekdaysIn = (locale: string): DateTime[] => weekOf(DateTime.utc(2000, { locale }));

/** The whole weeks that cover a day's month. */
export function weeksOfMonth(day: DateTime): DateTime[][] {
  return Array.from({ length: 6 }, (_, weeks) =>
    weekOf(day.startOf('month').plus({ weeks }))
  ).filter(week => week.some(each => each.month === day.month));
}
