import { readWatchList } from '@vireo/contracts/watch';
import { categories, words } from '@vireo/vocabulary';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listFiles, readSources } from '../../../packages/pictures/tools/sources';
import { BUILT_IN_MESSAGES } from '../src/emergency/record';
import { languages } from '../src/i18n';
import { linkedOn } from './libraries';
import { appFolder } from './run';
import { iosFolder, readXcodeTargets } from './xcodeProject';

const read = (...parts: string[]): string => readFileSync(path.join(...parts), 'utf8');

/** A caregiver can give a card any drawing, beside those that built-in cards have. */
const pictureIds = new Set([
  ...readSources().drawings.map(({ id }) => id),
  ...[...Object.values(words), ...categories, ...BUILT_IN_MESSAGES].flatMap(
    ({ pictureId }) => pictureId ?? []
  ),
]);

function checkAssets(system: string, folder: string): void {
  const pictures = new Set(readdirSync(path.join(folder, 'pictures')));
  for (const id of pictureIds) {
    // Android leaves out some names, and a Mac's disk does not tell capitals apart.
    assert.match(id, /^[a-z0-9][a-z0-9-]*$/, `${id} is not a safe name for an asset`);
    assert.ok(pictures.has(`${id}.png`), `The ${system} app lacks the picture ${id}`);
  }
  const lists = JSON.parse(read(folder, 'first-lists.json')) as unknown[];
  assert.deepEqual(
    lists.map(list => readWatchList(JSON.stringify(list))?.language),
    languages.map(({ code }) => code)
  );
  console.log(`${system}: ${pictureIds.size} pictures, ${lists.length} built-in emergency cards`);
}

/** Runs the target's own script as Xcode would, and looks at what it put in the app. */
function checkWatchOs(): void {
  const targets = readXcodeTargets();
  assert.ok(
    targets.get('Vireo')?.files.includes('VireoWatch.app'),
    'The watch app is not embedded'
  );
  const { files, scripts } = targets.get('VireoWatch') ?? assert.fail('There is no watch target');
  for (const name of ['App', 'Model']) {
    const folder = path.join(appFolder, '../watch/watchos', name);
    for (const file of listFiles(folder, '.swift'))
      assert.ok(files.includes(path.join(folder, file)), `${file} is not in the watch target`);
  }

  const scratch = mkdtempSync(path.join(tmpdir(), 'vireo-watch-'));
  const env = {
    ...process.env,
    SRCROOT: iosFolder,
    TARGET_BUILD_DIR: scratch,
    UNLOCALIZED_RESOURCES_FOLDER_PATH: 'VireoWatch.app',
  };
  try {
    for (const script of scripts) execFileSync('sh', ['-c', script], { env, stdio: 'inherit' });
    checkAssets('watchOS', path.join(scratch, 'VireoWatch.app/generated'));
  } finally {
    rmSync(scratch, { recursive: true });
  }
}

function folderNamedIn(file: string, pattern: RegExp): string {
  const named = pattern.exec(read(file))?.[1] ?? assert.fail(`${file} lacks ${pattern}`);
  return path.join(path.dirname(file), named);
}

/** Follows the Gradle files to the folder that they bundle. */
function checkWearOs(): void {
  const linked = linkedOn('android');
  assert.ok(linked.includes('wear-link'), 'The Wear OS module is not linked');
  assert.ok(!linked.includes('react-native-watch-connectivity'), 'An iOS-only library is linked');
  const settings = path.join(appFolder, 'android/settings.gradle');
  const module = folderNamedIn(settings, /':wear'\)\.projectDir = file\('(.+)'\)/);
  const script = path.join(module, 'build.gradle');
  assert.ok(read(script).includes("'watch-assets'"), 'Gradle does not generate the assets');
  checkAssets('Wear OS', folderNamedIn(script, /assets\.srcDir '(.+)'/));
}

export function verifyWatchApps(): void {
  checkWatchOs();
  checkWearOs();
}
