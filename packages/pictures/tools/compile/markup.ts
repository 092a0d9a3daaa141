import { OUTLINE, rootAttributes } from './frame';
import type { Shape } from './outline';
import { attributeText } from './xml';

type Attributes = Readonly<Record<string, string>>;
type Run = [Shape, ...Shape[]];

const inheritedFromRoot: Attributes = { ...rootAttributes, transform: '' };

const localWidth = (width: number, scale: number): string =>
  String(Number((width / scale).toFixed(1)));

function changes(attributes: Attributes, inherited: Attributes): string {
  const changed = Object.entries(attributes).filter(([name, value]) => inherited[name] !== value);
  return attributeText(Object.fromEntries(changed));
}

function shapeMarkup(shape: Shape, inherited: Attributes): string {
  const { tag, attributes, fill, stroke, width, scale, transform } = shape;
  const line: Attributes = stroke === 'none' ? {} : { 'stroke-width': localWidth(width, scale) };
  return `<${tag}${changes({ ...attributes, fill, stroke, ...line, transform }, inherited)}/>`;
}

function runMarkup(run: Run): string {
  const [{ transform, scale }] = run;
  if (!transform || run.length === 1) {
    return run.map(shape => shapeMarkup(shape, inheritedFromRoot)).join('');
  }
  const group = { transform, 'stroke-width': localWidth(OUTLINE, scale) };
  const shapes = run.map(shape => shapeMarkup(shape, { ...inheritedFromRoot, ...group }));
  return `<g${changes(group, inheritedFromRoot)}>${shapes.join('')}</g>`;
}

/** Groups appear only where neighbours share a transform, since each node costs the board time. */
export function toMarkup(shapes: readonly Shape[]): string {
  const runs: Run[] = [];
  for (const shape of shapes) {
    const run = runs.at(-1);
    if (run?.[0].transform === shape.transform) run.push(shape);
    else runs.push([shape]);
  }
  return `<svg${attributeText(rootAttributes)}>${runs.map(runMarkup).join('')}</svg>`;
}
