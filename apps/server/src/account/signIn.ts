import { CODE_MINUTES } from '@vireo/contracts';
import { Refusal } from '../http';
import type { Services } from '../services';
import type { Rate, Stores } from '../stores';
import { codeMatches, hashCode, newCode, newToken, sha256 } from './secrets';

const MINUTE = 60_000;
const TRIES_PER_CODE = 5;
const CODES_PER_ADDRESS: Rate = { limit: 10, windowMs: 60 * MINUTE };
// Roomy, since a whole school signs in from one network.
const CODES_PER_NETWORK: Rate = { limit: 200, windowMs: 60 * MINUTE };
const WRONG_TRIES: Rate = { limit: 20, windowMs: 24 * 60 * MINUTE };

/** Never looks at the accounts, so neither its reply nor its timing can reveal one. */
export async function sendCode(
  { stores, mailer }: Services,
  email: string,
  network: string,
  now: number
): Promise<void> {
  const address = sha256(email);
  const allowed =
    (await stores.counters.take(`network:${sha256(network)}`, CODES_PER_NETWORK, now)) &&
    (await stores.counters.take(`codes:${address}`, CODES_PER_ADDRESS, now));
  if (!allowed) throw new Refusal('too-many-codes', 'Too many codes. Ask again in an hour.');

  const code = newCode();
  await stores.codes.replace(address, await hashCode(code), now + CODE_MINUTES * MINUTE);
  try {
    await mailer.sendCode(email, code);
  } catch (cause) {
    await stores.counters.giveBack(`codes:${address}`);
    throw new Refusal('mail-failed', 'The code could not be sent.', cause);
  }
}

export async function redeemCode(
  { codes, counters }: Stores,
  email: string,
  code: string,
  now: number
): Promise<void> {
  const expired = (): Refusal => new Refusal('code-expired', 'Ask for a new code.');
  const address = sha256(email);
  const stored = await codes.spendTry(address, TRIES_PER_CODE, now);
  if (stored === null) throw expired();

  // A try counts as wrong until it proves right, so parallel guesses cannot outrun the limit.
  if (!(await counters.take(`wrong:${address}`, WRONG_TRIES, now))) {
    throw new Refusal('too-many-tries', 'Too many wrong codes. Try again in a day.');
  }
  if (!(await codeMatches(code, stored))) throw new Refusal('wrong-code', 'That code is wrong.');
  await counters.giveBack(`wrong:${address}`);
  if (!(await codes.redeem(address, stored))) throw expired();
}

/** Gives a token for an address that has been proven. */
export async function openSession({ accounts }: Stores, email: string): Promise<string> {
  const token = newToken();
  await accounts.addSession(await accounts.ensure(email), sha256(token));
  return token;
}
