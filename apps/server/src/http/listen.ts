import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

const IDLE_SWEEP_MS = 50;

export interface Listener {
  port: number;
  /** Stops accepting, and gives the requests in flight this long to finish. */
  close(graceMs: number): Promise<void>;
}

export async function listen(
  app: { fetch: Parameters<typeof getRequestListener>[0] },
  port: number,
  host: string
): Promise<Listener> {
  const server = createServer(getRequestListener(app.fetch)).listen(port, host);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close(graceMs) {
      // A kept-alive connection would otherwise outlast its final reply.
      const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
      const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
