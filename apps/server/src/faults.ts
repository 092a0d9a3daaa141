/** An error whose message was written here, and so is known to quote nobody. */
export class Fault extends Error {}

function placeOf({ stack = '', message }: Error): string {
  const frames = stack.slice(stack.indexOf(message) + message.length);
  return /\n\s+( at .+)/.exec(frames)?.[1] ?? '';
}

/**
 * A line for the log. Other libraries' messages are left out, because they quote their input:
 * a JSON error repeats what someone said, and an SMTP error their address.
 */
export function describeFault(error: unknown): string {
  if (!(error instanceof Error)) return 'unknown fault';
  const code = 'code' in error && typeof error.code === 'string' ? ` ${error.code}` : null;
  const own = error instanceof Fault ? error.message : error.name + (code ?? placeOf(error));
  return error.cause === undefined ? own : `${own} (${describeFault(error.cause)})`;
}
