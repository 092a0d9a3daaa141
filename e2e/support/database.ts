import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import type * as Comlink from 'comlink';
import type { SqlValue, Statement } from '../../apps/mobile/src/host/database';

const ASSETS = new URL('../../apps/web/dist/assets/', import.meta.url);
const COMLINK = createRequire(ASSETS).resolve('comlink/dist/umd/comlink.js');

interface DatabaseWorker {
  open(): void;
  query(statement: Statement): Record<string, unknown>[];
  transact(statements: Statement[]): void;
}

function workerPath() {
  const name = readdirSync(ASSETS).find(
    file => file.endsWith('.js') && readFileSync(new URL(file, ASSETS)).includes('/vireo.db')
  );
  if (!name) throw new Error('The release build has no database worker');
  return `/assets/${name}`;
}

async function openStorage(page: Page, workerUrl: string) {
  // The script, shown as text, is a page of the app's origin that starts nothing, even offline.
  await page.goto(workerUrl);
  await page.addScriptTag({ path: COMLINK });
  const opened = await page.evaluateHandle(async () => {
    const { wrap } = (window as unknown as { Comlink: typeof Comlink }).Comlink;
    const worker = new Worker(location.href, { type: 'module' });
    const database = wrap<DatabaseWorker>(worker);
    await database.open();
    return { worker, database, files: await caches.open('vireo-files') };
  });
  const keyOf = (path: string) => `/${encodeURIComponent(path)}`;

  return {
    /** Runs one statement and returns its rows. */
    query: (text: string, ...params: SqlValue[]) =>
      opened.evaluate(({ database }, statement) => database.query(statement), { text, params }),
    transact: (statements: Statement[]) =>
      opened.evaluate(({ database }, all) => database.transact(all), statements),
    writeFile: (path: string, bytes: Uint8Array) =>
      opened.evaluate(({ files }, file) => files.put(file.key, new Response(file.bytes)), {
        key: keyOf(path),
        bytes: new Uint8Array(bytes),
      }),
    /** Null if there is no such file. */
    readFile: (path: string) =>
      opened.evaluate(async ({ files }, key) => {
        const file = await files.match(key);
        return file ? new Uint8Array(await file.arrayBuffer()) : null;
      }, keyOf(path)),
    listFiles: () =>
      opened.evaluate(async ({ files }) =>
        (await files.keys())
          .map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)))
          .sort()
      ),
    close: () => opened.evaluate(({ worker }) => worker.terminate()),
  };
}

export type AppStorage = Omit<Awaited<ReturnType<typeof openStorage>>, 'close'>;

/** Closes the app that `page` shows, works on its own database and files, and launches it again. */
export async function whileClosed<Result>(
  page: Page,
  work: (storage: AppStorage) => Promise<Result>
): Promise<Result> {
  const appUrl = page.url();
  const storage = await openStorage(page, new URL(workerPath(), appUrl).href);
  const result = await work(storage).finally(storage.close);
  await page.goto(appUrl);
  return result;
}
