import { serveStatic } from '@hono/node-server/serve-static';
import { createApp, listen, type SpeechEngine } from '@vireo/server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { fileURLToPath } from 'node:url';
import { addTestLogins } from './accounts';
import { createTestClock } from './clock';
import { controlRoutes } from './control';
import { framedSentences } from './sentences';
import { createShop } from './shop';
import { createMemoryStores, openPostgresStores } from './stores';
import { throughTraffic, type Traffic } from './traffic';
import { espeakVoice } from './voice';

const LOOPBACK = '127.0.0.1';
const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const PAGE_FOLDER = fileURLToPath(new URL('page', import.meta.url));

interface BackendOptions {
  /** 0 takes a free port. */
  port: number;
  /** The web app's origin. Pages served from loopback are let in with or without it. */
  webOrigin?: string;
  /** Keeps the data in PostgreSQL instead of in memory. */
  databaseUrl?: string;
  /** Takes espeak's place, in tests. */
  speech?: SpeechEngine;
  /** Where its clock starts, if not at the real time. */
  startsAt?: number;
}

export interface Backend {
  url: string;
  close(): Promise<void>;
}

/** The real server's app on stand-ins, with a control page at `/` and its API under `/dev`. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { port, webOrigin, databaseUrl, speech = espeakVoice } = options;
  const stores = databaseUrl ? await openPostgresStores(databaseUrl) : createMemoryStores();
  const clock = createTestClock();
  clock.set(options.startsAt ?? null);
  const shop = createShop(clock.now);
  const codes = new Map<string, string>();
  const traffic: Traffic = { next: null, delay: { ms: 0 }, requests: {} };
  const allowsOrigin = (origin: string): boolean =>
    origin === webOrigin || LOOPBACK_ORIGIN.test(origin);
  await addTestLogins(stores, clock.now());

  const app = createApp({
    stores,
    mailer: { sendCode: async (email, code) => void codes.set(email, code) },
    speech,
    ai: framedSentences,
    checkReceipt: shop.check,
    now: clock.now,
    allowsOrigin,
    log: console.error,
  });
  const backend = new Hono()
    .use('/dev/*', cors({ origin: origin => (allowsOrigin(origin) ? origin : null) }))
    .route('/dev', controlRoutes({ stores, clock, shop, traffic, codes }))
    .on('GET', ['/', '/page.js', '/page.css'], serveStatic({ root: PAGE_FOLDER }))
    .all('*', throughTraffic(traffic, app));

  const listener = await listen(backend, port, LOOPBACK).catch(async (error: unknown) => {
    await stores.close();
    throw error;
  });
  return {
    url: `http://${LOOPBACK}:${listener.port}`,
    async close() {
      await listener.close(0);
      await stores.close();
    },
  };
}
