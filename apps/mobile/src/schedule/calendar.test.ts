import { DateTime } from 'luxon';
import { expect, it } from 'vitest';
import { weekdaysIn, weeksOfMonth } from './calendar';

it.each([
  ['en-US', '2027-01-31', '2026-12-27', '2027-02-06'],
  ['de', '2027-01-31', '2026-12-28', '2027-01-31'],
  ['de', '2027-02-10', '2027-02-01', '2027-02-28'],
])('in %s, the month of %s runs from %s to %s', (locale, date, first, last) => {
  const days = weeksOfMonth(DateTime.fromISO(date), { locale }).flat();
  expect([days[0]?.toISODate(), days.at(-1)?.toISODate()]).toEqual([first, last]);
});

it("starts the week on the device's own first day", () => {
  const days = weekdaysIn({ locale: 'de', firstWeekday: 6 });
  expect(days.map(day => day.weekday)).toEqual([6, 7, 1, 2, 3, 4, 5]);
});
