import type { Rect } from '../../selection';

const clamp = (value: number, from: number, length: number): number =>
  Math.min(Math.max(value, from), from + length);

function without(pane: Rect, hole: Rect): Rect[] {
  const left = clamp(hole.x, pane.x, pane.width);
  const right = clamp(hole.x + hole.width, pane.x, pane.width);
  const top = clamp(hole.y, pane.y, pane.height);
  const bottom = clamp(hole.y + hole.height, pane.y, pane.height);
  if (left === right || top === bottom) return [pane];
  const beside = { y: top, height: bottom - top };
  return [
    { ...pane, height: top - pane.y },
    { ...beside, x: pane.x, width: left - pane.x },
    { ...beside, x: right, width: pane.x + pane.width - right },
    { ...pane, y: bottom, height: pane.y + pane.height - bottom },
  ].filter(({ width, height }) => width > 0 && height > 0);
}

/** Rectangles that cover all of the window but the holes. */
export const panesAround = (window: Rect, holes: readonly Rect[]): Rect[] =>
  holes.reduce((panes, hole) => panes.flatMap(pane => without(pane, hole)), [window]);
