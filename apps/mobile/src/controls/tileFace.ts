import { BORDER, fitHeight, fitText, type Fit, type TextBox } from '@vireo/design';
import type { Size } from './layout';

/** A word with no picture is never set smaller than this. */
const MIN_LARGE_TYPE = 24;
const MAX_LARGE_TYPE = 96;
const MIN_LABEL = 8;
const NARROWINGS = { largeType: [0.9, 0.8, 0.7, 0.6, 0.5], label: [0.9, 0.8] };
/** A tile this many times wider than it is tall puts its picture beside its label. */
const WIDE = 2.3;

export interface TileFace {
  fit: Fit;
  pictureSize: number;
  beside: boolean;
  /** The share of their usual width that the letters take, where that is less than all of it. */
  narrowing?: number;
}

type LabelFit = Pick<TileFace, 'fit' | 'narrowing'>;

/** Type that is at its smallest is narrowed, if that keeps its words whole or breaks them less. */
function fitOrNarrow(label: string, box: TextBox, narrowings: number[]): LabelFit {
  const usual = fitText(label, box);
  if (usual.isWhole) return { fit: usual };

  const smallest = (narrowing = 1, height = box.height): Fit =>
    fitText(label, { ...box, width: box.width / narrowing, height, maxSize: box.minSize });
  const faces: LabelFit[] = [
    { fit: usual },
    ...narrowings.map(narrowing => ({ fit: smallest(narrowing), narrowing })),
  ];
  const showsEveryLetter = ({ fit, narrowing }: LabelFit): boolean =>
    fit.lines === smallest(narrowing, Infinity).lines;
  return (
    faces.find(({ fit }) => fit.isWhole) ??
    faces.reduce((best, narrower) =>
      showsEveryLetter(best) && best.fit.lines <= narrower.fit.lines ? best : narrower
    )
  );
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
    const box = { width, height, minSize: MIN_LARGE_TYPE, maxSize };
    return { ...fitOrNarrow(label, box, NARROWINGS.largeType), pictureSize: 0, beside: false };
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
  const box = {
    width,
    height: height * Math.min(0.36 * textScale, 0.5),
    minSize: MIN_LABEL,
    maxSize: Math.min(maxSize, Math.max(height / 6, 11) * textScale),
  };
  const { fit, narrowing } = fitOrNarrow(label, box, NARROWINGS.label);
  const pictureSize = Math.floor(Math.min(width, height - fitHeight(fit)));
  return { fit, narrowing, pictureSize, beside: false };
}
