import { ERROR_STATUS, type ErrorCode, type ErrorReply } from '@vireo/contracts';
import type { createApp } from '@vireo/server';
import type { Handler } from 'hono';
import { setTimeout as delay } from 'node:timers/promises';

/** So that a refresh of the meters does not use up a status meant for speech. */
const METERED_PATHS = ['/speech', '/ai'];

interface Rule {
  /** One path, or `*` for all. Left out, it means the metered paths. */
  path?: string;
}

export interface Traffic {
  next: (Rule & { status: number; times: number }) | null;
  delay: Rule & { ms: number };
  /** Keyed as in `POST /speech`. Preflights are not counted. */
  requests: Record<string, number>;
}

function errorFor(status: number): ErrorCode | undefined {
  return (Object.keys(ERROR_STATUS) as ErrorCode[]).find(code => ERROR_STATUS[code] === status);
}

function covers(rule: Rule, path: string): boolean {
  return rule.path ? rule.path === '*' || rule.path === path : METERED_PATHS.includes(path);
}

/** Counts, delays or refuses a request on its way to the real app. */
export function throughTraffic(traffic: Traffic, app: ReturnType<typeof createApp>): Handler {
  return async ({ req: { method, path, raw }, env }) => {
    if (method === 'OPTIONS') return app.fetch(raw, env);
    const route = `${method} ${path}`;
    traffic.requests[route] = (traffic.requests[route] ?? 0) + 1;

    const forced = traffic.next && covers(traffic.next, path) ? traffic.next : null;
    if (forced) traffic.next = forced.times > 1 ? { ...forced, times: forced.times - 1 } : null;

    if (traffic.delay.ms > 0 && covers(traffic.delay, path)) {
      const waited = await delay(traffic.delay.ms, true, { signal: raw.signal }).catch(() => false);
      if (!waited) return new Response(null, { status: 408 });
    }
    if (!forced) return app.fetch(raw, env);

    // A real refusal carries the meter and the CORS headers, so borrow a real reply's.
    const { headers } = await app.request('/entitlement', { headers: raw.headers }, env);
    const error = errorFor(forced.status) ?? 'server-error';
    const reply: ErrorReply = { error, message: 'The fake backend was told to refuse.' };
    return new Response(JSON.stringify(reply), { status: forced.status, headers });
  };
}
