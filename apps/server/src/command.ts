import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { describeFault } from './faults';
import { Refusal } from './http';

/** No request has been read yet, so a library's own words are safe to show. */
function explain(error: unknown): string {
  if (error instanceof Refusal) {
    return `The database at DATABASE_URL cannot be used: ${explain(error.cause)}`;
  }
  return (error instanceof Error && error.message) || describeFault(error);
}

/** Runs an entry point with the `.env` of the folder where the command was typed, if it has one. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    const envFile = join(process.env.INIT_CWD ?? '.', '.env');
    if (existsSync(envFile)) process.loadEnvFile(envFile);
    await command();
  } catch (error) {
    console.error(explain(error));
    process.exit(1);
  }
}
