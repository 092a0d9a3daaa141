import { palette } from '../palette';

export const FRAME = 96;
export const OUTLINE = 3;

/** Every drawing's root has exactly these, so its shapes only state how they differ. */
export const rootAttributes = {
  xmlns: 'http://www.w3.org/2000/svg',
  viewBox: `0 0 ${FRAME} ${FRAME}`,
  fill: 'none',
  stroke: palette.ink,
  'stroke-width': String(OUTLINE),
  'stroke-linecap': 'round',
  'stroke-linejoin': 'round',
} as const;
