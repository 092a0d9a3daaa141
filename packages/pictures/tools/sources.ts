import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const packageRoot = fileURLToPath(new URL('..', import.meta.url));
export const generatedFolder = path.join(packageRoot, 'generated');

export interface SvgFile {
  /** The file's name without `.svg`. */
  id: string;
  folder: string;
  text: string;
}

export interface Sources {
  drawings: SvgFile[];
  parts: SvgFile[];
}

/** Paths relative to `directory`, sorted so that every machine builds the same output. */
export function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith(extension))
    .sort();
}

function readSvgFiles(directory: string): SvgFile[] {
  return listFiles(directory, '.svg').map(file => ({
    id: path.basename(file, '.svg'),
    folder: path.dirname(file),
    text: readFileSync(path.join(directory, file), 'utf8'),
  }));
}

export function readSources(): Sources {
  return {
    drawings: readSvgFiles(path.join(packageRoot, 'drawings')),
    parts: readSvgFiles(path.join(packageRoot, 'parts')),
  };
}
