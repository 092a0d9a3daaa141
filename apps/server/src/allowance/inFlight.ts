import type { MiddlewareHandler } from 'hono';
import { Refusal, type SignedIn } from '../http';

const MAX_IN_FLIGHT = 8;

export type InFlightLimit = MiddlewareHandler<SignedIn>;

/** Work is charged only once it is done, so this bounds what one account can start unpaid. */
export function limitInFlight(): InFlightLimit {
  const running = new Map<string, { count: number }>();
  return async (context, next) => {
    const { userId } = context.get('account');
    const own = running.get(userId) ?? { count: 0 };
    if (own.count >= MAX_IN_FLIGHT) {
      context.header('retry-after', '1');
      throw new Refusal('too-many-requests', `At most ${MAX_IN_FLIGHT} requests may run at once.`);
    }
    own.count += 1;
    running.set(userId, own);
    try {
      await next();
    } finally {
      own.count -= 1;
      if (own.count === 0) running.delete(userId);
    }
  };
}
