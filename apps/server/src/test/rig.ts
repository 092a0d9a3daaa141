import { generateKeyPairSync } from 'node:crypto';
import { describe, onTestFinished } from 'vitest';
import { createApp, createReceiptCheck, listen, openSession } from '..';
import { setAccount } from '../../../../dev/backend/accounts';
import { instantVoice } from '../../../../dev/backend/instantVoice';
import { createScratchSchema } from '../../../../dev/backend/scratchSchema';
import { framedSentences } from '../../../../dev/backend/sentences';
import { signReceipt } from '../../../../dev/backend/shop';
import { createMemoryStores, openPostgresStores } from '../../../../dev/backend/stores';
import { clientOf } from './client';
import { DATABASE_URL } from './database';

export const MINUTE = 60_000;
export const DAY = 86_400_000;
export const WEB_ORIGIN = 'https://app.example.com';

async function scratchStores(databaseZone) {
  const schema = await createScratchSchema(DATABASE_URL, databaseZone);
  const stores = await openPostgresStores(schema.url);
  return { ...stores, close: () => stores.close().then(schema.drop) };
}

/** The real app over HTTP, with a clock that stands still and engines that a test may replace. */
async function startRig(openStores, { databaseZone = 'UTC', ...replaced } = {}) {
  const stores = await openStores(databaseZone);
  const keys = generateKeyPairSync('ed25519');
  const clock = { now: Date.parse('2027-03-15T12:00Z') };
  const codes = new Map();
  const logged = [];
  const services = {
    stores,
    mailer: { sendCode: async (email, code) => void codes.set(email, code) },
    speech: { ...instantVoice },
    ai: { ...framedSentences },
    checkReceipt: createReceiptCheck(keys.publicKey),
    now: () => clock.now,
    allowsOrigin: origin => origin === WEB_ORIGIN,
    log: line => logged.push(line),
    ...replaced,
  };
  const listener = await listen(createApp(services), 0, '127.0.0.1');
  const url = `http://127.0.0.1:${listener.port}`;
  let closed;
  const close = () => (closed ??= listener.close(0).then(stores.close));
  onTestFinished(close);

  return {
    ...services,
    url,
    clock,
    codes,
    logged,
    close,
    guest: clientOf(url),
    async signIn(account = {}) {
      const change = { email: 'ana@example.com', plan: 'active', ...account };
      await setAccount(stores, change, clock.now);
      return clientOf(url, await openSession(stores, change.email));
    },
    receipt: (terms = {}, key = keys.privateKey) =>
      signReceipt(
        { subscriptionId: 'one', issuedAt: clock.now, expiresAt: clock.now + 90 * DAY, ...terms },
        key
      ),
    /** Makes the voice wait. Gives the abort signals of its callers, and a way to let them go. */
    holdVoice() {
      const held = { signals: [], release: undefined };
      const released = new Promise(resolve => (held.release = resolve));
      services.speech.synthesize = (request, signal) => {
        held.signals.push(signal);
        return released.then(() => instantVoice.synthesize(request, signal));
      };
      return held;
    },
  };
}

export const startInMemory = (options?) => startRig(createMemoryStores, options);

/** Runs one suite on both kinds of store. */
export function onEachStore(suite: (start: typeof startInMemory) => void) {
  describe('in memory', () => suite(startInMemory));
  describe.skipIf(!DATABASE_URL)('on PostgreSQL', () =>
    suite(options => startRig(scratchStores, options))
  );
}
