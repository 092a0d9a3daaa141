import { ERROR_STATUS, type ErrorCode, type ErrorReply } from '@vireo/contracts';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import { describeFault, Fault } from '../faults';
import type { Services } from '../services';

export class Refusal extends Fault {
  readonly reason: ErrorCode;

  constructor(reason: ErrorCode, message: string, cause?: unknown) {
    super(message, { cause });
    this.reason = reason;
  }
}

/** For `.catch`: turns any failure of a step into one refusal. */
export function refuseAs(reason: ErrorCode, message: string): (cause: unknown) => never {
  return cause => {
    throw new Refusal(reason, message, cause);
  };
}

export function configured<Part>(part: Part | undefined, name: string): Part {
  if (part === undefined) throw new Refusal('not-configured', `This server has no ${name}.`);
  return part;
}

function asRefusal(error: Error): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof HTTPException) return new Refusal('bad-request', error.message);
  return new Refusal('server-error', 'The server could not finish the request.', error);
}

export function answerRefusals(log: Services['log']): ErrorHandler {
  return (error, context) => {
    const refusal = asRefusal(error);
    const status = ERROR_STATUS[refusal.reason];
    if (status >= 500 && !context.req.raw.signal.aborted) {
      log(`${context.req.method} ${routePath(context)} ${status}: ${describeFault(refusal)}`);
    }
    const reply: ErrorReply = { error: refusal.reason, message: refusal.message };
    return context.json(reply, status);
  };
}
