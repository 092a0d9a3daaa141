declare global {
  var database: {
    query(text: string, ...params: string[]): Promise<Record<string, string>[]>;
    /** Waits until the app has had its answers and asks for nothing more. */
    quiet(): Promise<void>;
    refusedWrites: number;
  };
}

/** Runs in the page, and shares the connection that the app has to its database worker. */
export function installWiretap() {
  const { postMessage } = Worker.prototype;
  const waiting = new Map<string, (reply: { type: string; value: never }) => void>();
  let worker: Worker | undefined;
  let requests = 0;

  function listenTo(opened: Worker) {
    worker = opened;
    worker.addEventListener('message', ({ data }) => {
      waiting.get(data.id)?.(data);
      waiting.delete(data.id);
    });
  }

  Worker.prototype.postMessage = function (message, ...rest: []) {
    const method = message?.path?.[0];
    if (method === 'open') listenTo(this);
    if (method === 'transact')
      waiting.set(message.id, ({ type }) => (database.refusedWrites += Number(type !== 'RAW')));
    requests++;
    postMessage.call(this, message, ...rest);
  };

  globalThis.database = {
    refusedWrites: 0,
    query: (text, ...params) =>
      new Promise((resolve, reject) => {
        const id = crypto.randomUUID();
        waiting.set(id, ({ type, value }) =>
          type === 'RAW' ? resolve(value) : reject(new Error(JSON.stringify(value)))
        );
        const argumentList = [{ type: 'RAW', value: { text, params } }];
        postMessage.call(worker, { id, type: 'APPLY', path: ['query'], argumentList });
      }),
    async quiet() {
      for (let before = -1; before !== requests;) {
        before = requests;
        await database.query('SELECT 1');
        await controls.drawn();
      }
    },
  };
}
