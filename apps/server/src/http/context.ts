import type { HttpBindings } from '@hono/node-server';
import { periodAt, type Period } from '@vireo/contracts';
import type { MiddlewareHandler } from 'hono';
import type { Services } from '../services';
import type { Account } from '../stores';

interface Arrival {
  arrivedAt: number;
  period: Period;
  /** Aborts when the client goes. */
  gone: AbortSignal;
}

export interface Open {
  Bindings: HttpBindings;
  Variables: Arrival;
}

export interface SignedIn {
  Variables: Arrival & { account: Account; tokenHash: string };
}

/** Reads the clock once, so a request that spans midnight is checked and charged in one month. */
export function onArrival(now: Services['now']): MiddlewareHandler<Open> {
  return (context, next) => {
    const arrivedAt = now();
    context.set('arrivedAt', arrivedAt);
    context.set('period', periodAt(arrivedAt));
    // The Node adapter makes this signal on first use, and misses a hang-up before that.
    context.set('gone', context.req.raw.signal);
    context.header('cache-control', 'no-store');
    context.header('x-content-type-options', 'nosniff');
    return next();
  };
}
