import type { SvgFile } from '../sources';
import { parseSvg, type SvgNode } from './xml';

/** Keyed by `<file>.svg#<part>`. */
export type Parts = ReadonlyMap<string, SvgNode>;

const PARTS_FOLDER = '../../parts/';

export function indexParts(files: readonly SvgFile[]): Parts {
  return new Map(
    files.flatMap(file =>
      parseSvg(file.text)
        .children.filter(child => child.tag === 'defs')
        .flatMap(defs => defs.children)
        .map(part => [`${file.id}.svg#${part.attributes.id}`, part] as const)
    )
  );
}

/** A drawing names a part through the parts folder, and one part names another without it. */
export function findPart(parts: Parts, href = ''): SvgNode {
  const part = parts.get(href.replace(PARTS_FOLDER, ''));
  if (!part) throw new Error(`there is no part "${href}"`);
  return part;
}
