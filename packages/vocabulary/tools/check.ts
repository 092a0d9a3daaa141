import { fileURLToPath } from 'node:url';
import { startVitest } from 'vitest/node';
import { hasLexicon } from '../src';

// Runs the tests of one language's words, sentences and screen text.
const [code = ''] = process.argv.slice(2);
if (!hasLexicon(code)) {
  console.error(`Name a language whose src/lexicons/<code>/index.ts exports load, such as "es".`);
  process.exit(1);
}
await startVitest('test', ['apps/mobile/src/i18n/checks'], {
  root: fileURLToPath(new URL('../../..', import.meta.url)),
  testNamePattern: `^\\s*${code}: `,
  watch: false,
  maxWorkers: 1,
});
