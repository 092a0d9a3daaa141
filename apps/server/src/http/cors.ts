import { METER_HEADERS } from '@vireo/contracts';
import type { MiddlewareHandler } from 'hono';
import { cors } from 'hono/cors';
import type { Services } from '../services';

const EXPOSED = [...Object.values(METER_HEADERS), 'retry-after', 'date'].join();
// A browser that has to ask first adds a round trip to a word that has 0.7 s to arrive.
const PREFLIGHT_SECONDS = 86_400;

export function shareWithWebApp(allowsOrigin: Services['allowsOrigin']): MiddlewareHandler {
  const preflight = cors({
    origin: origin => (allowsOrigin(origin) ? origin : null),
    allowMethods: ['GET', 'POST', 'DELETE'],
    allowHeaders: ['authorization', 'content-type'],
    maxAge: PREFLIGHT_SECONDS,
  });
  return (context, next) => {
    if (context.req.method === 'OPTIONS') return preflight(context, next);
    // Hono's middleware adds these afterwards, which copies every reply into a stream.
    const origin = context.req.header('origin');
    context.header('vary', 'Origin');
    if (origin && allowsOrigin(origin)) {
      context.header('access-control-allow-origin', origin);
      context.header('access-control-expose-headers', EXPOSED);
    }
    return next();
  };
}
