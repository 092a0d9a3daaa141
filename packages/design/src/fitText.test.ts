import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fitHeight, fitText } from './fitText';

const box = { width: 200, height: 100, minSize: 24, maxSize: 60 };

it('gives a short word the largest size', () => {
  expect(fitText('dosa', box)).toEqual({ fontSize: 60, lines: 1, isWhole: true });
});

it('wraps between words before it shrinks further', () => {
  expect(fitText('masala dosa', box)).toEqual({ fontSize: 40, lines: 2, isWhole: true });
});

it('splits a word only at the smallest size', () => {
  expect(fitText('Donaudampfschifffahrt', box)).toEqual({ fontSize: 24, lines: 2, isWhole: false });
});

it('stays within its sizes and its box for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 80 }), text => {
      const fit = fitText(text, box);
      expect(fit.fontSize).toBeGreaterThanOrEqual(24);
      expect(fitHeight(fit)).toBeLessThanOrEqual(box.height);
    }),
    { seed: 1 }
  );
});
