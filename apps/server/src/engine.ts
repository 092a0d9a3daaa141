import { Fault } from './faults';

/** Gets a path, or posts JSON to it, and gives the whole reply. */
type EngineCall = (path: string, body?: object, gone?: AbortSignal) => Promise<Buffer<ArrayBuffer>>;

/** The timeout covers the reply's body too, so an engine that stalls halfway is given up on. */
export function connectEngine(name: string, url: string, timeoutMs: number): EngineCall {
  const base = url.replace(/\/+$/, '');
  return async (path, body, gone) => {
    // Node 20 can collect an AbortSignal.timeout that only AbortSignal.any refers to.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(new Fault(`${name} timed out`)), timeoutMs);
    try {
      const reply = await fetch(base + path, {
        method: body ? 'POST' : 'GET',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
        redirect: 'error',
        signal: gone ? AbortSignal.any([gone, deadline.signal]) : deadline.signal,
      });
      const bytes = Buffer.from(await reply.arrayBuffer());
      if (!reply.ok) throw new Fault(`${name} answered ${reply.status}`);
      return bytes;
    } finally {
      clearTimeout(timer);
    }
  };
}
