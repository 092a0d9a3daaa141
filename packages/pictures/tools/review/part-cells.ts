import { attributeText, compileOrThrow, FRAME, indexParts, rootAttributes } from '../compile';
import { palette } from '../palette';
import type { SvgFile } from '../sources';
import { paintedBounds } from './bounds';
import type { Cell } from './contact-sheet';

const ORIGIN_MARK = `<path d="M-3 0H3M0 -3V3" stroke="${palette.magenta}" stroke-width="1"/>`;

function sampleDrawing(reference: string): SvgFile {
  const isFace = reference.startsWith('faces.svg');
  const head = reference.includes('-side-') ? 'heads.svg#head-side' : 'heads.svg#head-short';
  const paint =
    isFace || reference.startsWith('heads.svg')
      ? { fill: palette.cocoa, transform: 'scale(1.7)' }
      : { fill: palette.blue, transform: 'scale(1)' };
  const uses = (isFace ? [head, reference] : [reference]).map(
    href => `<use${attributeText({ href, color: palette.skin3, ...paint })}/>`
  );
  const text = `<svg${attributeText(rootAttributes)}>${uses.join('')}</svg>`;
  return { id: reference.replace(/.*#/, ''), folder: 'parts', text };
}

/** Every part in the middle of a frame, with a small cross on its origin. */
export function partCells(parts: SvgFile[]): Promise<Cell[]> {
  const drawings = [...indexParts(parts).keys()].map(sampleDrawing);
  const cells = [...compileOrThrow({ drawings, parts })].map(async ([label, markup]) => {
    const bounds = await paintedBounds(markup, FRAME);
    if (!bounds) throw new Error(`the part "${label}" is blank`);
    const left = (bounds.left + bounds.right - FRAME) / 2;
    const top = (bounds.top + bounds.bottom - FRAME) / 2;
    const centred = markup.replace(rootAttributes.viewBox, `${left} ${top} ${FRAME} ${FRAME}`);
    return { label, markup: centred.replace('</svg>', `${ORIGIN_MARK}</svg>`) };
  });
  return Promise.all(cells);
}
