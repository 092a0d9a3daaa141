import { fileURLToPath } from 'node:url';
import { startVitest } from 'vitest/node';
import { loadLexicon } from '../src';

// Runs the tests of one language's words, sentences and screen text.
const [code = ''] = process.argv.slice(2);
await loadLexicon(code);
await startVitest('test', ['apps/mobile/src/i18n/checks'], {
  root: fileURLToPath(new URL('../../..', import.meta.url)),
  testNamePattern: `^\\s*${code}: `,
  watch: false,
  maxWorkers: 1,
});
