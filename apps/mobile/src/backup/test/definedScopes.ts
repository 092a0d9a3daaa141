import { readdirSync, readFileSync } from 'node:fs';

/** Every scope of settings that the app's source defines. */
export function definedScopes() {
  const source = new URL('../../', import.meta.url);
  return readdirSync(source, { recursive: true, encoding: 'utf8' })
    .filter(path => /(?<!\.test)\.tsx?$/.test(path) && !/\btest[\\/]/.test(path))
    .flatMap(path => [
      ...readFileSync(new URL(path, source), 'utf8').matchAll(
        /= defineStoredState[^(]*\(\s*([^,]+),/g
      ),
    ])
    .map(([, scope]) => scope.replaceAll("'", ''));
}
