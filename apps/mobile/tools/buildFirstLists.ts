import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { languages } from '../src/i18n';
import { firstList } from './firstList';
import { watchAssets } from './run';

void Promise.all(languages.map(firstList)).then(lists => {
  mkdirSync(watchAssets, { recursive: true });
  writeFileSync(path.join(watchAssets, 'first-lists.json'), JSON.stringify(lists));
});
