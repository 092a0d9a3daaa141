import type { Host } from '@vireo/mobile/host';
import { wrap } from 'comlink';
import type { DatabaseWorker } from './worker';

export type DatabaseAccess = Pick<Host, 'openDatabase' | 'takeOver'>;

const LOCK = 'vireo-database';

function connect(worker: Worker): DatabaseAccess {
  const remote = wrap<DatabaseWorker>(worker);
  const opened = new Promise((resolve, reject) => {
    worker.addEventListener('error', reject);
    remote.open().then(resolve, reject);
  });
  // It may fail before the app has loaded and asked for it.
  opened.catch(() => undefined);
  return {
    async openDatabase() {
      await opened;
      void navigator.storage.persist();
      return {
        query: statement => remote.query(statement),
        transact: statements => remote.transact(statements),
      };
    },
  };
}

const refuse = (reason: string) => (): Promise<never> => Promise.reject(new Error(reason));

/** One tab at a time can hold the database. Reports each time this tab gains or loses it. */
export function claimDatabase(onChange: (access: DatabaseAccess) => void): void {
  if (!isSecureContext) return onChange({ openDatabase: refuse('Storage needs HTTPS') });

  function request(options: LockOptions): void {
    let worker: Worker | undefined;

    function hold(lock: Lock | null): Promise<never> | undefined {
      if (!lock) return undefined;
      worker = new Worker(new URL('./worker.ts', import.meta.url), { type: 'module' });
      onChange(connect(worker));
      return new Promise(() => undefined);
    }

    function standBy(): void {
      worker?.terminate();
      onChange({
        openDatabase: refuse('Another tab has the database'),
        takeOver: () => request({ steal: true }),
      });
    }

    navigator.locks.request(LOCK, options, hold).then(standBy, (error: DOMException) => {
      if (error.name === 'AbortError') standBy();
      else onChange({ openDatabase: refuse(error.message) });
    });
  }

  request({ ifAvailable: true });
}
