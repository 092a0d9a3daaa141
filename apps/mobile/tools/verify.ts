import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { linkedOn, manifestIn, nativeLibraries, type Library } from './libraries';
import { appFolder, PLATFORMS, run } from './run';
import { verifyPermissionTexts } from './verifyPermissionTexts';
import { verifyWatchApps } from './verifyWatch';

/** Takes a library through both steps of codegen. False if it has no specs. */
function generate(library: Library, platform: string): boolean {
  const config = manifestIn(library.path).codegenConfig;
  if (!config) return false;
  const scratch = mkdtempSync(path.join(tmpdir(), 'vireo-codegen-'));
  const schema = path.join(scratch, 'schema.json');
  const output = path.join(scratch, 'output');
  try {
    run('@react-native/codegen', 'lib/cli/combine/combine-js-to-schema-cli.js', [
      ...['--platform', platform],
      ...[schema, path.join(library.path, config.jsSrcsDir)],
    ]);
    run('react-native', 'scripts/generate-specs-cli.js', [
      ...['--platform', platform, '--libraryName', config.name],
      ...['--schemaPath', schema, '--outputDir', output],
    ]);
    assert.ok(readdirSync(output).length > 0, `Codegen wrote nothing for ${library.name}`);
    return true;
  } finally {
    rmSync(scratch, { recursive: true });
  }
}

function permissionsIn(module: string): string[] {
  const manifest = path.join(module, 'src/main/AndroidManifest.xml');
  if (!existsSync(manifest)) return [];
  return readFileSync(manifest, 'utf8').match(/(?<=name=")android\.permission\.\w+/g) ?? [];
}

/** Gradle merges a library's permissions in silently, so each must be kept or removed by name. */
function checkPermissions(library: Library): void {
  const decided = permissionsIn(path.join(appFolder, 'android/app'));
  for (const permission of permissionsIn(path.join(library.path, 'android')))
    assert.ok(
      decided.includes(permission),
      `${library.name} adds ${permission}: declare or remove it in AndroidManifest.xml`
    );
}

function oldestAndroidFor(folder: string): number {
  const properties = path.join(folder, 'android/gradle.properties');
  if (!existsSync(properties)) return 0;
  return Number(/minSdkVersion=(\d+)/.exec(readFileSync(properties, 'utf8'))?.[1] ?? 0);
}

function checkOldestAndroid(library: Library): void {
  const needed = oldestAndroidFor(library.path);
  assert.ok(
    needed <= oldestAndroidFor(appFolder),
    `${library.name} needs android.minSdkVersion=${needed} in gradle.properties`
  );
}

/** iOS 27 stops an app at launch unless it names a scene delegate that exists. */
function checkSceneDelegate(expo: Library): void {
  const delegate = path.join(expo.path, 'ios/AppDelegates/ExpoAppSceneDelegate.swift');
  const name = /@objc\((\w+)\)/.exec(readFileSync(delegate, 'utf8'))?.[1];
  assert.match(
    readFileSync(path.join(appFolder, 'ios/Vireo/Info.plist'), 'utf8'),
    new RegExp(`UISceneDelegateClassName</key>\\s*<string>${name}<`)
  );
}

for (const platform of PLATFORMS) {
  const libraries = nativeLibraries(platform);
  assert.ok(libraries.length > 0, `No native library was found for ${platform}`);
  const linked = linkedOn(platform);
  for (const { name } of libraries)
    assert.ok(linked.includes(name), `${name} is not linked on ${platform}`);
  if (platform === 'android') {
    libraries.forEach(checkPermissions);
    libraries.forEach(checkOldestAndroid);
  } else libraries.filter(({ name }) => name === 'expo').forEach(checkSceneDelegate);
  const generated = libraries.filter(library => generate(library, platform));
  console.log(
    `${platform}: ${libraries.length} libraries linked, ${generated.length} with codegen`
  );
}

verifyPermissionTexts();
verifyWatchApps();
