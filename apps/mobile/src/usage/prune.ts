import * as z from 'zod/mini';
import type { Host, Statement } from '../host';
import { defineStoredState, flag, sql, storageOf } from '../storage';
import { localDay } from './days';

const KEPT_DAYS = 90;
const ROWS_A_STEP = 500;
const REST_MS = 100;

const erasureOf = defineStoredState('usageErasure', z.object({ before: z.catch(z.number(), 0) }));

/** Deletes old counts in short steps with rests between, so that no other write waits for long. */
export async function pruneUsage(host: Host): Promise<void> {
  const storage = storageOf(host);
  const { date, startsAt } = localDay(host.clock.now(), KEPT_DAYS);
  const cutOff = Math.max(startsAt, erasureOf(host).state.getState().before);
  const anyOld = sql`SELECT EXISTS (SELECT 1 FROM usageEvent WHERE spokenAt < ${cutOff})
    OR EXISTS (SELECT 1 FROM usageDay WHERE date < ${date}) AS found`;
  const step = [
    sql`DELETE FROM usageEvent WHERE id IN
      (SELECT id FROM usageEvent WHERE spokenAt < ${cutOff} LIMIT ${ROWS_A_STEP})`,
    sql`UPDATE tile SET useCount = max(0, useCount - old.uses)
      FROM (SELECT tileId, sum(uses) AS uses FROM (SELECT * FROM usageDay
        WHERE date < ${date} ORDER BY date, tileId LIMIT ${ROWS_A_STEP}) GROUP BY tileId) AS old
      WHERE id = old.tileId`,
    sql`DELETE FROM usageDay WHERE (date, tileId) IN (SELECT date, tileId FROM usageDay
      WHERE date < ${date} ORDER BY date, tileId LIMIT ${ROWS_A_STEP})`,
  ];

  for (;;) {
    const [old] = await storage.read(z.object({ found: flag }), anyOld).catch(() => []);
    if (!old?.found || !(await storage.write(step))) return;
    await new Promise<void>(resolve => setTimeout(resolve, REST_MS));
  }
}

/**
 * Erases every total and score, and today's events, in one transaction with `alongside`. Earlier
 * events could hold up the database for many seconds, so pruning takes them, even after a restart.
 */
export async function eraseUsage(host: Host, alongside: Statement[]): Promise<boolean> {
  const erasure = erasureOf(host);
  const before = localDay(host.clock.now()).startsAt;
  const erased = await storageOf(host).write([
    sql`DELETE FROM usageEvent WHERE spokenAt >= ${before}`,
    sql`DELETE FROM usageDay`,
    sql`DELETE FROM gameSession`,
    sql`UPDATE tile SET useCount = 0 WHERE useCount > 0`,
    ...erasure.statements({ before }),
    ...alongside,
  ]);
  if (!erased) return false;
  erasure.state.setState({ before });
  void pruneUsage(host);
  return true;
}
