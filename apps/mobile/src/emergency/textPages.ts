import { fitText, LINE_HEIGHT } from '@vireo/design';
import type { Size } from '../controls';

/** A word with the space after it, or a few characters of a script that has no spaces. */
const PIECE = /(?:[\u2e80-\u9fff]|[^\s\u2e80-\u9fff]{1,20}\p{M}*)\s*/gu;

/** Splits text into pages that each fit `box` whole, keeping its line breaks. */
export function textPages(text: string, box: Size, fontSize: number): string[] {
  const column = { width: box.width, height: Infinity, minSize: fontSize, maxSize: fontSize };
  const linesOf = (page: string): number =>
    page
      .trim()
      .split('\n')
      .reduce((sum, paragraph) => sum + fitText(paragraph, column).lines, 0);
  const linesHeld = Math.floor(box.height / (fontSize * LINE_HEIGHT));

  const pages: string[] = [];
  let page = '';
  for (const piece of text.match(PIECE) ?? []) {
    if (page && linesOf(page + piece) > linesHeld) {
      pages.push(page.trim());
      page = '';
    }
    page += piece;
  }
  return [...pages, page.trim()];
}
