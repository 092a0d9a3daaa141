import { DateTime } from 'luxon';

export interface Step {
  id: string;
  label: string;
  /** `HH:mm`, on the local clock. */
  time: string;
  pictureId: string | null;
}

export interface Schedule {
  id: string;
  name: string;
  /** A local `YYYY-MM-DD`, or null for a schedule that repeats. */
  date: string | null;
  /** 1 is Monday and 7 is Sunday. */
  repeatDays: number[];
  steps: Step[];
}

/** ISO formats ignore the device's digits and calendar, which `toFormat` would follow. */
export const isoDate = (day: DateTime): string => day.toISODate() ?? '';

const byTime = (a: Step, b: Step): number => Number(a.time > b.time) - Number(a.time < b.time);

/** The steps of every schedule that falls on a date, in order of time. */
export function stepsOn(date: string, schedules: readonly Schedule[]): Step[] {
  const { weekday } = DateTime.fromISO(date);
  return schedules
    .filter(each => (each.date === null ? each.repeatDays.includes(weekday) : each.date === date))
    .flatMap(schedule => schedule.steps)
    .sort(byTime);
}
