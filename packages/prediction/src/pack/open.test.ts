import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { withoutPack, withPack } from '../../test/predictors';
import { keystrokeSavings, messagesIn, wrongKeyRecall } from '../../tools/measure/typist';
import { packPath } from '../../tools/pack-file';
import { openPack } from './open';

const bytes = new Uint8Array(readFileSync(packPath('en')));
const position = fc.oneof(fc.nat(300), fc.nat(bytes.length - 1));

describe('opening a pack', () => {
  it('reads it in place, or from a copy if it is not aligned', () => {
    expect(openPack(bytes.buffer).wordCosts.buffer).toBe(bytes.buffer);
    const shifted = new Uint8Array(bytes.length + 1);
    shifted.set(bytes, 1);
    expect(openPack(shifted.subarray(1)).language).toBe('en');
  });

  it('refuses one with any byte changed', () => {
    fc.assert(
      fc.property(position, fc.integer({ min: 1, max: 255 }), (at, change) => {
        const damaged = bytes.slice();
        damaged[at] ^= change;
        expect(() => openPack(damaged)).toThrow(/prediction pack/);
      }),
      { seed: 4 }
    );
  });

  it('refuses one that is cut short, a web page, and another language', () => {
    fc.assert(
      fc.property(position, length => {
        expect(() => openPack(bytes.subarray(0, length))).toThrow(/prediction pack/);
      }),
      { seed: 5 }
    );
    expect(() => openPack(new TextEncoder().encode('<!doctype html>'))).toThrow(
      'not a prediction pack'
    );
    expect(() => withoutPack('es').setPack(openPack(bytes))).toThrow('not "es"');
  });
});

describe('the English pack', () => {
  const messages = messagesIn(
    readFileSync(new URL('../../tools/measure/messages-en.txt', import.meta.url), 'utf8')
  );

  it('is at most 5 MB', () => {
    expect(bytes.length).toBeLessThanOrEqual(5_000_000);
  });

  it.each([
    [3, 0.6],
    [5, 0.64],
  ])('with %i chips saves at least %f of the keys', (count, least) => {
    expect(keystrokeSavings(withPack(), messages, { count })).toBeGreaterThan(least);
  });

  it('offers at least 85% of words despite a wrong key', () => {
    expect(wrongKeyRecall(withPack(), messages, 3, 2)).toBeGreaterThan(0.85);
  });
});
