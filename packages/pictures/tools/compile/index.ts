import { isDeepStrictEqual } from 'node:util';
import type { Sources } from '../sources';
import { flatten } from './flatten';
import { rootAttributes } from './frame';
import { toMarkup } from './markup';
import { indexParts, type Parts } from './parts';
import { attributeText, parseSvg } from './xml';

export { FRAME, rootAttributes } from './frame';
export { indexParts } from './parts';
export { attributeText, escapeXml } from './xml';

export interface Fault {
  id: string;
  message: string;
}

export interface Compiled {
  /** Self-contained markup by picture id. */
  pictures: Map<string, string>;
  /** The drawings that could not be compiled. */
  faults: Fault[];
}

function compileDrawing(text: string, parts: Parts): string {
  const root = parseSvg(text);
  if (!isDeepStrictEqual(root.attributes, rootAttributes)) {
    throw new Error(`the root must be <svg${attributeText(rootAttributes)}>`);
  }
  return toMarkup(flatten(root, parts));
}

export function compile(sources: Sources): Compiled {
  const parts = indexParts(sources.parts);
  const compiled: Compiled = { pictures: new Map(), faults: [] };
  for (const { id, text } of sources.drawings) {
    try {
      compiled.pictures.set(id, compileDrawing(text, parts));
    } catch (error) {
      compiled.faults.push({ id, message: error instanceof Error ? error.message : String(error) });
    }
  }
  return compiled;
}

export function describeFaults(faults: readonly Fault[]): string {
  return faults.map(({ id, message }) => `${id}.svg: ${message}`).join('\n');
}

/** For builds, which must not ship with a picture quietly left out. */
export function compileOrThrow(sources: Sources): Map<string, string> {
  const { pictures, faults } = compile(sources);
  if (faults.length > 0) throw new Error(describeFaults(faults));
  return pictures;
}
