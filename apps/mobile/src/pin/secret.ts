import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

/** As many as a slow phone runs, without a JIT, in about half a second. */
const ROUNDS = 2000;

const digest = (secret: string, salt: string): string =>
  bytesToHex(pbkdf2(sha256, secret, salt, { c: ROUNDS }));

export function hashSecret(secret: string, randomBytes: Uint8Array): string {
  const salt = bytesToHex(randomBytes);
  return `${salt}:${digest(secret, salt)}`;
}

export function matchesHash(secret: string, hash: string): boolean {
  const [salt = '', expected] = hash.split(':');
  return digest(secret, salt) === expected;
}
