import { readFileSync } from 'node:fs';
import path from 'node:path';
import { compileOrThrow } from '../compile';
import { listFiles, packageRoot, type Sources } from '../sources';
import { fingerprint, readIfPresent, writeByRename } from './files';
import { pack } from './pack';

function toolSources(): string[] {
  const tools = path.join(packageRoot, 'tools');
  return listFiles(tools, '.ts').map(file => readFileSync(path.join(tools, file), 'utf8'));
}

/** Writes `inline.ts`, unless it was already built from these sources by these tools. */
export function buildInline(sources: Sources, directory: string): void {
  const file = path.join(directory, 'inline.ts');
  const header = `// Generated from sources ${fingerprint([sources, toolSources()])}.`;
  if (readIfPresent(file)?.startsWith(header)) return;

  // Engines parse a JSON string faster than the same data written as a literal.
  const json = JSON.stringify(pack(compileOrThrow(sources)));
  const lines = [
    header,
    `import { unpack } from '../src/unpack';`,
    `export const inlinePicture = unpack(JSON.parse('${json.replace(/['\\]/g, '\\$&')}'));`,
  ];
  writeByRename(file, `${lines.join('\n')}\n`);
}
