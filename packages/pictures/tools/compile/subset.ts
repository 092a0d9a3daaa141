import type { SvgNode } from './xml';

/** The elements that a drawing may hold, with the attributes particular to each. */
const ELEMENTS = new Map([
  ['path', ['d']],
  ['circle', ['cx', 'cy', 'r']],
  ['ellipse', ['cx', 'cy', 'rx', 'ry']],
  ['rect', ['x', 'y', 'width', 'height', 'rx', 'ry']],
  ['line', ['x1', 'y1', 'x2', 'y2']],
  ['polygon', ['points']],
  ['polyline', ['points']],
  ['g', []],
  ['use', ['href']],
]);

const PAINT = [
  'fill',
  'fill-rule',
  'color',
  'stroke',
  'stroke-width',
  'stroke-linecap',
  'stroke-dasharray',
];
const STRUCTURE = ['id', 'class', 'transform'];
const CLASSES = ['tube', 'joined', 'fine'];

interface SortedAttributes {
  own: Record<string, string>;
  paint: Record<string, string>;
}

/**
 * Refuses whatever lies outside the subset. The output goes into innerHTML, so this is an
 * allow-list: text, images, scripts, styles, gradients and filters never get through.
 */
export function sortAttributes({ tag, attributes, children }: SvgNode): SortedAttributes {
  const ownNames = ELEMENTS.get(tag);
  if (!ownNames) throw new Error(`<${tag}> is not allowed`);
  if (tag !== 'g' && children.length > 0) throw new Error(`<${tag}> may not hold other elements`);
  if (attributes.class !== undefined && !CLASSES.includes(attributes.class)) {
    throw new Error(`class "${attributes.class}" is not one of ${CLASSES.join(', ')}`);
  }
  const sorted: SortedAttributes = { own: {}, paint: {} };
  for (const [name, value] of Object.entries(attributes)) {
    if (ownNames.includes(name)) sorted.own[name] = value;
    else if (PAINT.includes(name)) sorted.paint[name] = value;
    else if (!STRUCTURE.includes(name)) throw new Error(`"${name}" is not allowed on <${tag}>`);
  }
  return sorted;
}

/** How much a transform enlarges. Stretching is refused because it would distort the outline. */
export function scaleOf(transform: string): number {
  let scale = 1;
  const rest = transform.replace(
    /(translate|rotate|scale)\(([-\d.,\s]+)\)/g,
    (step: string, name: string, values: string) => {
      if (name !== 'scale') return '';
      const [x = 0, y = x] = values
        .trim()
        .split(/[\s,]+/)
        .map(Number)
        .map(Math.abs);
      scale *= x;
      return x === y && x > 0 ? '' : step;
    }
  );
  if (rest.trim()) throw new Error(`"${rest.trim()}" is not a translate, rotate or even scale`);
  return scale;
}
