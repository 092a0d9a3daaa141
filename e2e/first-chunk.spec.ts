import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from './support';

const ASSETS = new URL('../apps/web/dist/assets/', import.meta.url);
const CAN_WAIT = [
  'react-native-reanimated',
  'react-native-gesture-handler',
  'axios',
  'luxon',
  'react-hook-form',
];

const read = (file: string) => readFileSync(new URL(file, ASSETS), 'utf8');

/** The chunk that holds a source file and all that must load with it, and their libraries. */
function loadedWith(source: string) {
  const maps = readdirSync(ASSETS).filter(file => file.endsWith('.js.map'));
  const sources = new Map<string, string[]>(
    maps.map(file => [file.replace(/\.map$/, ''), JSON.parse(read(file)).sources])
  );
  const chunks = new Set([...sources.keys()].filter(chunk => sources.get(chunk)?.includes(source)));
  for (const chunk of chunks) {
    for (const [, imported] of read(chunk).matchAll(/\b(?:from|import)\s*"\.\/([^"]+\.js)"/g))
      chunks.add(imported);
  }
  const paths = [...chunks].flatMap(chunk => sources.get(chunk) ?? []);
  const libraries = paths.flatMap(path => /.*node_modules\/([^/]+)/.exec(path)?.[1] ?? []);
  return { chunks, libraries: [...new Set(libraries)] };
}

test('the database opens without waiting for the app to load', () => {
  expect(loadedWith('../../src/main.ts').libraries).toEqual(['comlink']);
});

test('the Board waits for no library that only other screens need', () => {
  const { chunks, libraries } = loadedWith('../../src/mount.tsx');
  // One changed import can make the bundler split the Board into dozens of files.
  expect(chunks.size).toBeLessThanOrEqual(4);
  expect(libraries).toEqual(expect.arrayContaining(['react-dom', 'react-native-web', 'i18next']));
  expect(libraries.filter(name => CAN_WAIT.includes(name))).toEqual([]);
});
