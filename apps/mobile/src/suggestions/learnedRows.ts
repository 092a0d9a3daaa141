import type { LearnedChanges, LearnedRow } from '@vireo/prediction';
import * as z from 'zod/mini';
import { lullOf, type Host } from '../host';
import { sql, storageOf, upsert } from '../storage';

/** Few enough that a key pressed while they are being taken in is not held up. */
const ROWS_AT_A_TIME = 400;

const learnedRow = z.object({
  language: z.string(),
  gram: z.string(),
  count: z.catch(z.number(), 0),
  lastUsed: z.catch(z.number(), 0),
});

export async function readLearned(
  host: Host,
  language: string,
  take: (rows: readonly LearnedRow[]) => void
): Promise<void> {
  let after: string | undefined = '';
  while (after !== undefined) {
    const rows: LearnedRow[] = await storageOf(host).read(
      learnedRow,
      sql`SELECT * FROM learned WHERE language = ${language} AND gram > ${after}
        ORDER BY gram LIMIT ${ROWS_AT_A_TIME}`
    );
    await lullOf(host).wait();
    take(rows);
    after = rows[ROWS_AT_A_TIME - 1]?.gram;
  }
}

export function writeLearned(host: Host, { upserts, deletes }: LearnedChanges): Promise<boolean> {
  const removal = sql`DELETE FROM learned WHERE (language, gram) IN
    (SELECT value ->> 'language', value ->> 'gram' FROM json_each(${JSON.stringify(deletes)}))`;
  return storageOf(host).write([
    ...upsert('learned', upserts),
    ...(deletes.length > 0 ? [removal] : []),
  ]);
}

/** In every language. */
export const eraseLearned = (host: Host): Promise<boolean> =>
  storageOf(host).write([sql`DELETE FROM learned`]);
