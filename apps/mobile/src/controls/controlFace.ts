import { BORDER, fitHeight, fitText, textWidth, type Fit } from '@vireo/design';
import type { Size } from './layout';

const MIN_LABEL = 8;
export const INSET = BORDER + 1;
export const BESIDE_GAP = 6;

export interface FaceMeasures extends Size {
  fontSize: number;
  artSize: number;
  /** `beside` keeps the art beside the label, and gives way to `above` in a narrow control. */
  artPlace: 'above' | 'beside';
}

/** Shares a button or a tab between its art and its label. */
export function controlFace(
  label: string,
  hasArt: boolean,
  { width, height, ...wanted }: FaceMeasures,
  textScale: number
): { fit: Fit; artSize: number; beside: boolean } {
  const inner = { width: width - 2 * INSET, height: height - 2 * INSET };
  const besideSize = Math.min(wanted.artSize, inner.height);
  const besideWidth = inner.width - besideSize - BESIDE_GAP - INSET;
  const longestWord = Math.max(...label.split(' ').map(textWidth));
  const beside =
    hasArt && wanted.artPlace === 'beside' && longestWord * wanted.fontSize * 0.8 <= besideWidth;

  const above = hasArt && !beside;
  const fit = fitText(label, {
    width: beside ? besideWidth : inner.width,
    height: above ? inner.height * 0.55 : inner.height,
    minSize: MIN_LABEL,
    maxSize: (above ? Math.min(wanted.fontSize, height / 3.8) : wanted.fontSize) * textScale,
  });
  const artSize = beside ? besideSize : Math.min(wanted.artSize, inner.height - fitHeight(fit));
  return { fit, artSize, beside };
}
