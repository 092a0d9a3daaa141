import { palette } from '../palette';
import { OUTLINE } from './frame';

export interface Shape {
  tag: string;
  attributes: Readonly<Record<string, string>>;
  fill: string;
  stroke: string;
  /** The stroke's width in the finished picture, whatever the scale. */
  width: number;
  transform: string;
  scale: number;
  /** A tube that has yet to get its outline. */
  bareTube: boolean;
}

const hasOutline = (shape: Shape): boolean =>
  shape.bareTube || (shape.fill !== 'none' && shape.stroke !== 'none');

/** One outline round all the shapes: each is painted swollen in ink, then again in its colour. */
export function joinOutlines(shapes: readonly Shape[]): Shape[] {
  const beneath = shapes.filter(hasOutline).map(shape => ({
    ...shape,
    fill: 'none',
    stroke: palette.ink,
    width: (shape.bareTube ? shape.width : 0) + 2 * OUTLINE,
  }));
  const above = shapes.map(shape =>
    hasOutline(shape) && !shape.bareTube ? { ...shape, stroke: 'none' } : shape
  );
  return [...beneath, ...above].map(shape => ({ ...shape, bareTube: false }));
}
