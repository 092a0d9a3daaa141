import * as z from 'zod/mini';
import type { Host } from '../host';
import { flag, sql, storageOf } from '../storage';
import { localDay } from './days';

const KEPT_DAYS = 90;
const ROWS_A_STEP = 500;
const REST_MS = 100;

/** Deletes old counts in short steps with rests between, so that no other write waits for long. */
export async function pruneUsage(host: Host): Promise<void> {
  const storage = storageOf(host);
  const { date, startsAt } = localDay(host.clock.now(), KEPT_DAYS);
  const anyOld = sql`SELECT EXISTS (SELECT 1 FROM usageEvent WHERE spokenAt < ${startsAt})
    OR EXISTS (SELECT 1 FROM usageDay WHERE date < ${date}) AS found`;
  const step = [
    sql`DELETE FROM usageEvent WHERE id IN
      (SELECT id FROM usageEvent WHERE spokenAt < ${startsAt} LIMIT ${ROWS_A_STEP})`,
    sql`DELETE FROM usageDay WHERE (date, tileId) IN
      (SELECT date, tileId FROM usageDay WHERE date < ${date} LIMIT ${ROWS_A_STEP})`,
  ];

  for (;;) {
    const [old] = await storage.read(z.object({ found: flag }), anyOld).catch(() => []);
    if (!old?.found || !(await storage.write(step))) return;
    await new Promise<void>(resolve => setTimeout(resolve, REST_MS));
  }
}
