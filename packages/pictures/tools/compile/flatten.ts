import { OUTLINE, rootAttributes } from './frame';
import { joinOutlines, type Shape } from './outline';
import { findPart, type Parts } from './parts';
import { scaleOf, sortAttributes } from './subset';
import type { SvgNode } from './xml';

const THINNEST_LINE = 1.4;

/** What an element inherits from those around it. */
interface Context {
  paint: Readonly<Record<string, string>>;
  transform: string;
  scale: number;
  lineClass?: string;
  joined?: boolean;
}

function enter(node: SvgNode, paint: Record<string, string>, outer: Context): Context {
  const { transform = '', class: className } = node.attributes;
  const merged = { ...outer.paint, ...paint };
  if (node.tag === 'use') merged.contextFill = resolveColour(merged.fill, merged);
  return {
    paint: merged,
    transform: `${outer.transform} ${transform}`.trim(),
    scale: outer.scale * scaleOf(transform),
    lineClass: className && className !== 'joined' ? className : outer.lineClass,
    joined: outer.joined || className === 'joined',
  };
}

function resolveColour(value: string | undefined, paint: Context['paint']): string {
  const colour =
    value === 'currentColor' ? paint.color : value === 'context-fill' ? paint.contextFill : value;
  if (!colour) throw new Error('a part needs a "color", and none is set');
  return colour;
}

function finalWidth(width: number, { lineClass, scale }: Context): number {
  if (!(width >= 0)) throw new Error('"stroke-width" must be a plain number');
  if (lineClass === 'tube') return width * scale;
  if (lineClass === 'fine') return Math.min(OUTLINE, Math.max(THINNEST_LINE, width * scale));
  return width;
}

function toShape(tag: string, geometry: Record<string, string>, context: Context): Shape {
  const { fill, stroke, 'stroke-width': width, color, contextFill, ...rest } = context.paint;
  return {
    tag,
    attributes: { ...geometry, ...rest },
    fill: context.lineClass === 'tube' ? 'none' : resolveColour(fill, context.paint),
    stroke: resolveColour(stroke, context.paint),
    width: finalWidth(Number(width), context),
    transform: context.transform,
    scale: context.scale,
    bareTube: context.lineClass === 'tube',
  };
}

function visit(node: SvgNode, outer: Context, parts: Parts): Shape[] {
  const { own, paint } = sortAttributes(node);
  const context = enter(node, paint, outer);
  if (node.tag !== 'g' && node.tag !== 'use') return [toShape(node.tag, own, context)];

  const children = node.tag === 'use' ? [findPart(parts, own.href)] : node.children;
  const shapes = children.flatMap(child => visit(child, context, parts));
  return context.joined && !outer.joined ? joinOutlines(shapes) : shapes;
}

/** A drawing's shapes in painting order, with its parts pulled in and every colour resolved. */
export function flatten(root: SvgNode, parts: Parts): Shape[] {
  const { fill, stroke, 'stroke-width': width } = rootAttributes;
  const context = { paint: { fill, stroke, 'stroke-width': width }, transform: '', scale: 1 };
  return root.children
    .flatMap(child => visit(child, context, parts))
    .flatMap(shape => (shape.bareTube ? joinOutlines([shape]) : shape));
}
