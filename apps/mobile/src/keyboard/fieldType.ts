import { BORDER, fitText, space } from '@vireo/design';
import type { Size } from '../controls';

const LINE = 1.25;
const SMALLEST = 17;
/** Room for the marks that reach above and below a line. */
const OVERHANG = 2;

interface FieldType {
  fontSize: number;
  lineHeight: number;
  paddingTop: number;
  paddingBottom: number;
  /** Height that is left over above the padding, so that the field holds whole lines. */
  above: number;
}

function linesOf(text: string, width: number, fontSize: number): number {
  const box = { width, height: Infinity, minSize: fontSize, maxSize: fontSize };
  return text.split('\n').reduce((sum, line) => sum + fitText(line, box).lines, 0);
}

/** Large type while the message fits, and then smaller, to show more of it. */
export function fieldType(text: string, size: Size, wanted: number): FieldType {
  const width = size.width - 2 * (BORDER + space.md);
  const height = size.height - 2 * (BORDER + OVERHANG);
  const lineHeightAt = (fontSize: number): number => Math.floor(fontSize * LINE);
  const linesAt = (fontSize: number): number =>
    Math.max(1, Math.floor(height / lineHeightAt(fontSize)));

  const large = Math.min(wanted, height / LINE);
  // No letter is narrower than a quarter of an em, so a long message need not be measured.
  const mayFit = text.length <= (4 * width * linesAt(large)) / large;
  const fits = mayFit && linesOf(text, width, large) <= linesAt(large);
  const small = Math.max(SMALLEST, Math.floor(Math.min(large * 0.72, height / LINE / 2)));
  const fontSize = fits ? large : small;

  const lineHeight = lineHeightAt(fontSize);
  const spare = Math.max(0, height - linesAt(fontSize) * lineHeight);
  // A message that scrolls would show the tails of the line before.
  const paddingTop = fits ? OVERHANG : 0;
  const top = Math.floor(linesAt(fontSize) > 2 ? Math.min(spare / 2, space.sm) : spare / 2);
  return {
    fontSize,
    lineHeight,
    above: top + OVERHANG - paddingTop,
    paddingTop,
    paddingBottom: OVERHANG + spare - top,
  };
}
