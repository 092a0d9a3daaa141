import * as z from 'zod/mini';
import type { Host, Statement } from '../host';
import { sql, storageOf, upsert } from '../storage';
import type { Schedule } from './day';

const weekdays = z.pipe(
  z.pipe(
    z.string(),
    z.transform((json): unknown => JSON.parse(json))
  ),
  z.array(z.number())
);
const scheduleRow = z.object({
  id: z.string(),
  name: z.string(),
  date: z.nullable(z.string()),
  repeatDays: weekdays,
});
const stepRow = z.object({
  id: z.string(),
  scheduleId: z.string(),
  label: z.string(),
  time: z.string(),
  pictureId: z.nullable(z.string()),
});

/** Routines first, then dated schedules from the latest back. */
export async function readSchedules(host: Host): Promise<Schedule[]> {
  const { read } = storageOf(host);
  const [rows, steps] = await Promise.all([
    read(scheduleRow, sql`SELECT * FROM schedule ORDER BY date DESC NULLS FIRST, rowid`),
    read(stepRow, sql`SELECT * FROM scheduleStep ORDER BY time, position`),
  ]);
  const schedules = new Map<string, Schedule>(rows.map(row => [row.id, { ...row, steps: [] }]));
  for (const { scheduleId, ...step } of steps) schedules.get(scheduleId)?.steps.push(step);
  return [...schedules.values()];
}

export async function readDone(host: Host, date: string): Promise<string[]> {
  const rows = await storageOf(host).read(
    z.object({ stepId: z.string() }),
    sql`SELECT stepId FROM stepDone WHERE date = ${date}`
  );
  return rows.map(row => row.stepId);
}

/** Updates the steps that remain in place, so that they keep their ticks. */
export function scheduleStatements({ id, name, date, repeatDays, steps }: Schedule): Statement[] {
  const kept = JSON.stringify(steps.map(step => step.id));
  return [
    ...upsert('schedule', [{ id, name, date, repeatDays: JSON.stringify(repeatDays) }]),
    sql`DELETE FROM scheduleStep
      WHERE scheduleId = ${id} AND id NOT IN (SELECT value FROM json_each(${kept}))`,
    ...upsert(
      'scheduleStep',
      steps.map((step, position) => ({ ...step, position, scheduleId: id }))
    ),
  ];
}

export const doneStatement = (stepId: string, date: string, isDone: boolean): Statement =>
  isDone
    ? sql`INSERT OR IGNORE INTO stepDone (stepId, date) VALUES (${stepId}, ${date})`
    : sql`DELETE FROM stepDone WHERE stepId = ${stepId} AND date = ${date}`;
