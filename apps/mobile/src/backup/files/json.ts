import { strToU8 } from 'fflate';
import type { Bytes } from './archive';
import { Refusal } from './refusal';

// Browsers have it, and Expo installs it on the phone.
declare const TextDecoder: new (
  encoding: 'utf-8',
  options: { fatal: boolean }
) => { decode(bytes: Bytes): string };

export const jsonBytes = (value: unknown): Bytes => strToU8(JSON.stringify(value));

export function parseJson(bytes: Bytes): unknown {
  try {
    // Strict, because a word with a garbled letter would be spoken wrongly.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new Refusal(error instanceof SyntaxError ? 'damaged' : 'notUtf8');
  }
}
