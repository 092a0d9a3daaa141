import { textWidth } from './textWidth';

export const LINE_HEIGHT = 1.2;

export interface TextBox {
  width: number;
  height: number;
  minSize: number;
  maxSize: number;
}

export interface Fit {
  fontSize: number;
  lines: number;
  /** False if a word is split or the text is cut short. */
  isWhole: boolean;
}

/** A line may break after a space, and between Chinese or Japanese characters unless they are few. */
const UNBREAKABLE_RUN = /^\S{1,7}$|[\u2e80-\u9fff]\s*|[^\s\u2e80-\u9fff]+\s*/gu;

function wrap(runs: readonly string[], ems: number): { lines: number; splitsAWord: boolean } {
  let lines = 1;
  let used = 0;
  let splitsAWord = false;
  for (const run of runs) {
    const width = textWidth(run.trimEnd());
    if (used > 0 && used + width > ems) [lines, used] = [lines + 1, 0];
    splitsAWord ||= width > ems;
    for (const glyph of run) {
      const next = textWidth(glyph);
      if (used > 0 && used + next > ems && glyph.trim()) [lines, used] = [lines + 1, 0];
      used += next;
    }
  }
  return { lines, splitsAWord };
}

/**
 * The largest type at which `text` fits with its words whole. At the smallest size words may split,
 * and `lines` stops at what the box holds, which cuts the text short.
 */
export function fitText(text: string, box: TextBox): Fit {
  const runs = text.match(UNBREAKABLE_RUN) ?? [];
  const linesHeld = (size: number): number => Math.floor(box.height / (size * LINE_HEIGHT));
  for (let size = Math.floor(box.maxSize); size > box.minSize; size -= Math.ceil(size / 24)) {
    const { lines, splitsAWord } = wrap(runs, box.width / size);
    if (!splitsAWord && lines <= linesHeld(size)) return { fontSize: size, lines, isWhole: true };
  }
  const { lines, splitsAWord } = wrap(runs, box.width / box.minSize);
  const shown = Math.max(1, Math.min(lines, linesHeld(box.minSize)));
  return { fontSize: box.minSize, lines: shown, isWhole: !splitsAWord && shown === lines };
}

export const fitHeight = ({ fontSize, lines }: Fit): number =>
  Math.ceil(fontSize * LINE_HEIGHT * lines);
