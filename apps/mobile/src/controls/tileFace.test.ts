import { expect, test } from 'vitest';
import { tileFace } from './tileFace';

test.each([
  ['dog', 70, 40, undefined, 1],
  ['because', 70, 40, 0.6, 1],
  ['Grandma', 68, 110, 0.5, 1],
  ['once upon a time', 70, 40, 0.5, 1],
  ['trampoline', 68, 110, 0.8, 2],
  ['trampoline', 56, 66, 0.6, 2],
])(
  '"%s" on a %i×%i tile keeps 24 pt and all the letters it can',
  (label, width, height, narrowing, lines) => {
    const face = tileFace(label, false, { width, height }, 1);
    expect([face.fit.fontSize, face.narrowing, face.fit.lines]).toEqual([24, narrowing, lines]);
  }
);
