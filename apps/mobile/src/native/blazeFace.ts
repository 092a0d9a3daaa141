import type { FaceLandmarks, Landmark } from '../host';

/** BlazeFace's short-range model looks at a square of this many pixels. */
export const MODEL_SIDE = 128;

/** A box's centre and size, then six landmarks. */
const VALUES_PER_ANCHOR = 16;
/** Two for each cell of a 16×16 grid. Six for each cell of an 8×8 grid follow. */
const FINE_ANCHORS = 512;
/** The logit of a confidence of 0.6. */
const LEAST_SCORE = 0.405;

/** The resizer gives channels from 0 to 1, and the model was trained on -1 to 1. */
export function modelInput(pixels: ArrayBuffer): ArrayBuffer {
  'worklet';
  const input = new Float32Array(pixels).slice();
  for (let at = 0; at < input.length; at++) input[at] = (input[at] ?? 0) * 2 - 1;
  return input.buffer;
}

/** The nearest face in the model's two outputs, in the pixels of its input. */
export function faceIn(regressors: Float32Array, scores: Float32Array): FaceLandmarks | null {
  'worklet';
  const value = (anchor: number, at: number): number =>
    regressors[anchor * VALUES_PER_ANCHOR + at] ?? 0;
  const pointOf = (anchor: number, at: number): Landmark => {
    const isFine = anchor < FINE_ANCHORS;
    const across = isFine ? 16 : 8;
    const cell = Math.floor(isFine ? anchor / 2 : (anchor - FINE_ANCHORS) / 6);
    return {
      x: ((cell % across) + 0.5) * (MODEL_SIDE / across) + value(anchor, at),
      y: (Math.floor(cell / across) + 0.5) * (MODEL_SIDE / across) + value(anchor, at + 1),
    };
  };

  const found: number[] = [];
  scores.forEach((score, anchor) => score >= LEAST_SCORE && found.push(anchor));
  const [widest] = found.sort((a, b) => value(b, 2) - value(a, 2));
  if (widest === undefined) return null;

  // Several anchors see one face, and their average shakes less than any one of them.
  const middle = pointOf(widest, 0);
  const same = found.filter(anchor => {
    const { x, y } = pointOf(anchor, 0);
    return Math.hypot(x - middle.x, y - middle.y) <= Math.abs(value(widest, 2)) / 3;
  });
  const total = same.reduce((sum, anchor) => sum + (scores[anchor] ?? 0), 0);
  const landmark = (index: number): Landmark =>
    same.reduce(
      (sum, anchor) => {
        const { x, y } = pointOf(anchor, 4 + 2 * index);
        const weight = (scores[anchor] ?? 0) / total;
        return { x: sum.x + x * weight, y: sum.y + y * weight };
      },
      { x: 0, y: 0 }
    );
  return { rightEye: landmark(0), leftEye: landmark(1), nose: landmark(2), mouth: landmark(3) };
}
