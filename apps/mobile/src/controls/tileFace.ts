import { BORDER, fitHeight, fitText, type Fit } from '@vireo/design';
import type { Size } from './layout';

/** A word with no picture is never set smaller than this. */
const MIN_LARGE_TYPE = 24;
const MAX_LARGE_TYPE = 96;
const MIN_LABEL = 8;
/** A tile this many times wider than it is tall puts its picture beside its label. */
const WIDE = 2.3;

export interface TileFace {
  fit: Fit;
  pictureSize: number;
  beside: boolean;
}

/** Shares a tile between its picture and its label. */
export function tileFace(
  label: string,
  hasPicture: boolean,
  tile: Size,
  textScale: number
): TileFace {
  const side = Math.min(tile.width, tile.height);
  const inset = BORDER + Math.floor(side / 36);
  const width = tile.width - 2 * inset;
  const height = tile.height - 2 * inset;

  if (!hasPicture) {
    const maxSize = Math.min(MAX_LARGE_TYPE, height * 0.55);
    const fit = fitText(label, { width, height, minSize: MIN_LARGE_TYPE, maxSize });
    return { fit, pictureSize: 0, beside: false };
  }

  const maxSize = Math.min(Math.max(Math.sqrt(tile.width * tile.height) / 7, 12), 34) * textScale;
  if (tile.width > tile.height * WIDE) {
    const fit = fitText(label, {
      width: width - height - 2 * inset,
      height,
      minSize: MIN_LABEL,
      maxSize,
    });
    return { fit, pictureSize: height, beside: true };
  }
  const fit = fitText(label, {
    width,
    height: height * Math.min(0.36 * textScale, 0.5),
    minSize: MIN_LABEL,
    maxSize: Math.min(maxSize, Math.max(height / 6, 11) * textScale),
  });
  return { fit, pictureSize: Math.floor(Math.min(width, height - fitHeight(fit))), beside: false };
}
