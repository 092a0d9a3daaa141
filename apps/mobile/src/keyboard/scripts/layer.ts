import type { Layer } from './types';

/** Pairs each key of one row with the key at the same place in the other. */
export function layerOf(plain: string, shifted: string): Layer {
  const upper = shifted.split(' ');
  return Object.fromEntries(plain.split(' ').map((key, at) => [key, upper[at] ?? key]));
}
