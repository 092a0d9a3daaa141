import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { appFolder, run } from './run';

export interface Library {
  name: string;
  path: string;
}

interface Manifest {
  dependencies: Record<string, unknown>;
  codegenConfig?: { name: string; jsSrcsDir: string };
  expo?: { autolinking?: Record<string, { exclude?: string[] }> };
}

export const manifestIn = (folder: string): Manifest =>
  JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8')) as Manifest;

/** The same tool that the Podfile and settings.gradle call. */
const autolinking = (...args: string[]): unknown =>
  JSON.parse(run('expo', 'bin/autolinking', [...args, '--json']));

/** The app's dependencies that have native code for a platform. */
export function nativeLibraries(platform: string): Library[] {
  const found = autolinking('verify') as { dependencies: Library[]; duplicates: Library[] };
  assert.deepEqual(found.duplicates, [], 'A native library is installed twice');
  const app = manifestIn(appFolder);
  const nativeCode = platform === 'ios' ? /^ios$|\.podspec$/ : /^android$/;
  return found.dependencies.filter(
    library =>
      library.name in app.dependencies &&
      library.name !== 'react-native' &&
      !app.expo?.autolinking?.[platform]?.exclude?.includes(library.name) &&
      readdirSync(library.path).some(entry => nativeCode.test(entry))
  );
}

export function linkedOn(platform: string): string[] {
  const { dependencies } = autolinking('react-native-config', '--platform', platform) as Manifest;
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  const { modules } = autolinking('resolve', '--platform', expoPlatform) as {
    modules: { packageName: string }[];
  };
  return [...Object.keys(dependencies), ...modules.map(module => module.packageName)];
}
