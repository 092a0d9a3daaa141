import { BORDER } from '@vireo/design';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fieldType } from './fieldType';

it('shrinks a message once its words wrap past the last line', () => {
  const sizeOf = (text: string) => fieldType(text, { width: 262, height: 94 }, 24).fontSize;
  expect(sizeOf('Everything hurts somewhere')).toBe(24);
  expect(sizeOf('Everything hurts somewhere underneath')).toBe(17);
});

it('shows whole lines at any size', () => {
  const between = (min: number, max: number) => fc.integer({ min, max });
  const field = fc.record({ width: between(150, 900), height: between(48, 240) });
  fc.assert(
    fc.property(fc.lorem({ maxCount: 80 }), field, between(24, 68), (text, size, wanted) => {
      const { above, paddingTop, paddingBottom, lineHeight } = fieldType(text, size, wanted);
      expect((size.height - 2 * BORDER - above - paddingTop - paddingBottom) % lineHeight).toBe(0);
    }),
    { seed: 5 }
  );
});
