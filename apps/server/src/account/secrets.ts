import { CODE_DIGITS } from '@vireo/contracts';
import { createHash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const CODE_HASH_BYTES = 32;

const stretch = promisify<string, string, number, Buffer>(scrypt);

export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function newCode(): string {
  return String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
}

/** There are only a million codes, so a quick hash would hide one for less than a second. */
export async function hashCode(
  code: string,
  salt: string = randomBytes(16).toString('hex')
): Promise<string> {
  return `${salt}:${(await stretch(code, salt, CODE_HASH_BYTES)).toString('hex')}`;
}

export async function codeMatches(code: string, stored: string): Promise<boolean> {
  const [salt] = stored.split(':');
  return timingSafeEqual(Buffer.from(await hashCode(code, salt)), Buffer.from(stored));
}
