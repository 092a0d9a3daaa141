import assert from 'node:assert/strict';
import { buildWatchPictures } from './build/watch';
import { readSources } from './sources';

const [directory] = process.argv.slice(2);
assert.ok(directory, 'Name the folder that the watch apps bundle');
await buildWatchPictures(readSources(), directory);
