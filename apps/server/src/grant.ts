import { runCommand } from './command';
import { createPostgresStores, openDatabase } from './postgres';
import { readDatabaseUrl } from './settings';
import { grantSubscription, parseGrant } from './subscription';

await runCommand(async () => {
  const grant = parseGrant(process.argv.slice(2));
  const database = await openDatabase(readDatabaseUrl(process.env), console.error);
  const now = Date.now();
  await grantSubscription(createPostgresStores(database), grant, now).finally(database.close);
  const tense = grant.expiresAt > now ? 'runs until' : 'ended at';
  console.log(`The grant to ${grant.email} ${tense} ${new Date(grant.expiresAt).toISOString()}.`);
});
