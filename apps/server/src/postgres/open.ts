import { Fault } from '../faults';
import type { Services } from '../services';
import { connectDatabase, type Database, type Query } from './database';
import { MIGRATIONS } from './migrations';

async function migrate(query: Query): Promise<void> {
  // Processes that start together take turns, and the later ones find nothing to do.
  await query(`SELECT pg_advisory_xact_lock(hashtext('vireo'), hashtext(current_schema()))`);
  await query('CREATE TABLE IF NOT EXISTS migrations (version integer PRIMARY KEY)');
  const applied = (await query('SELECT version FROM migrations')).length;
  if (applied > MIGRATIONS.length) {
    throw new Fault('The database belongs to a newer release of this server.');
  }
  for (const [index, statements] of MIGRATIONS.slice(applied).entries()) {
    await query(statements);
    await query('INSERT INTO migrations VALUES ($1)', [applied + index + 1]);
  }
}

/** Brings the schema up to date, however long that takes, then connects for ordinary work. */
export async function openDatabase(url: string, log: Services['log']): Promise<Database> {
  const patient = connectDatabase(url, log, 0);
  await patient.transaction(migrate).finally(patient.close);
  return connectDatabase(url, log);
}
