import { onTestFinished } from 'vitest';
import { openSession } from '..';
import { setAccount } from '../../../../dev/backend/accounts';
import { createScratchSchema } from '../../../../dev/backend/scratchSchema';
import { openPostgresStores } from '../../../../dev/backend/stores';

export const DATABASE_URL = process.env.DATABASE_URL;

export async function freshSchema(zone?) {
  const schema = await createScratchSchema(DATABASE_URL, zone);
  onTestFinished(schema.drop);
  return schema;
}

/** Gives the token of a new subscribed account. */
export async function subscriberIn(schema, email) {
  const stores = await openPostgresStores(schema.url);
  await setAccount(stores, { email, plan: 'active' }, Date.now());
  return openSession(stores, email).finally(stores.close);
}
