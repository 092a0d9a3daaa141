import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import * as z from 'zod/mini';
import { textRule } from '../forms';
import { newId } from '../storage';
import { formatTime, parseTime, type Conventions } from './clockTime';
import type { Schedule, Step } from './day';

/** Keeps both a date and weekdays, so that trying the other kind loses neither. Times are as typed. */
export interface ScheduleValues extends Schedule {
  isDated: boolean;
  date: string;
}

export type ScheduleControl = Control<ScheduleValues, unknown, Schedule>;

export const blankStep = (): Step => ({ id: newId(), label: '', time: '', pictureId: null });

export function valuesOf(
  schedule: Schedule | undefined,
  today: string,
  conventions: Conventions
): ScheduleValues {
  const isDated = Boolean(schedule?.date);
  return {
    id: schedule?.id ?? newId(),
    name: schedule?.name ?? '',
    isDated,
    date: schedule?.date ?? today,
    repeatDays: schedule && !isDated ? schedule.repeatDays : [1, 2, 3, 4, 5, 6, 7],
    steps: schedule?.steps.map(step => ({ ...step, time: formatTime(step.time, conventions) })) ?? [
      blankStep(),
    ],
  };
}

export function scheduleRules(
  t: TFunction,
  conventions: Conventions
): z.ZodMiniType<Schedule, ScheduleValues> {
  const step = z.object({
    id: z.string(),
    label: textRule(t, { max: 60 }),
    time: z.pipe(
      z.transform((typed: string) => parseTime(typed, conventions) ?? ''),
      z.string().check(z.minLength(1, t('schedule.timeInvalid')))
    ),
    pictureId: z.nullable(z.string()),
  });
  const values = z
    .object({
      id: z.string(),
      name: textRule(t, { max: 60 }),
      isDated: z.boolean(),
      date: z.string(),
      repeatDays: z.array(z.number()),
      steps: z.array(step),
    })
    .check(
      z.refine(all => all.isDated || all.repeatDays.length > 0, {
        path: ['repeatDays'],
        error: t('schedule.noDays'),
      })
    );
  return z.pipe(
    values,
    z.transform(({ isDated, ...all }): Schedule =>
      isDated ? { ...all, repeatDays: [] } : { ...all, date: null }
    )
  );
}
