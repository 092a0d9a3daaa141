import { createSmtpMailer } from './account';
import { createLlama } from './ai';
import { createApp } from './app';
import { describeFault } from './faults';
import { listen } from './http';
import { createPostgresStores, openDatabase } from './postgres';
import type { Services } from './services';
import type { Settings } from './settings';
import { createPiper } from './speech';
import { createReceiptCheck } from './subscription';

const SWEEP_MS = 600_000;
/** Longer than the slowest engine may take. */
const SHUTDOWN_GRACE_MS = 25_000;

interface RunningServer {
  port: number;
  close(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  log: Services['log']
): Promise<RunningServer> {
  const { PIPER_URL, LLAMA_URL, RECEIPT_PUBLIC_KEY } = settings;
  const database = await openDatabase(settings.DATABASE_URL, log);
  const stores = createPostgresStores(database);
  const app = createApp({
    stores,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    speech: PIPER_URL ? createPiper(PIPER_URL) : undefined,
    ai: LLAMA_URL ? createLlama(LLAMA_URL) : undefined,
    checkReceipt: RECEIPT_PUBLIC_KEY && createReceiptCheck(RECEIPT_PUBLIC_KEY),
    now: Date.now,
    allowsOrigin: origin => origin === settings.WEB_ORIGIN,
    log,
  });
  const listener = await listen(app, settings.PORT, settings.LISTEN_HOST);

  // Housekeeping only: an expired row already counts for nothing.
  const sweep = setInterval(() => {
    for (const store of [stores.codes, stores.counters]) {
      store.removeExpired(Date.now()).catch((error: unknown) => log(describeFault(error)));
    }
  }, SWEEP_MS);

  return {
    port: listener.port,
    async close() {
      clearInterval(sweep);
      await listener.close(SHUTDOWN_GRACE_MS);
      await database.close();
    },
  };
}
