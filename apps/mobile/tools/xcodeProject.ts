import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { appFolder } from './run';

type Reference = { value: string };

/** The fields read here, of any kind of object. Strings keep the file's quotes. */
interface Entry {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  mainGroup?: string;
  fileRef?: string;
  shellScript?: string;
  children?: Reference[];
  buildPhases?: Reference[];
  files?: Reference[];
}

interface Parser {
  project(file: string): {
    parseSync(): {
      hash: { project: { rootObject: string; objects: Record<string, Record<string, Entry>> } };
    };
  };
}

interface Target {
  /** Whole paths of the files that it compiles or copies, and the bare names of products. */
  files: string[];
  scripts: string[];
}

export const iosFolder = path.join(appFolder, 'ios');

const unquoted = (text = ''): string => (text.startsWith('"') ? String(JSON.parse(text)) : text);

/** Parses the project, and fails if it or its scheme names an object or a file that does not exist. */
export function readXcodeTargets(): Map<string, Target> {
  const file = path.join(iosFolder, 'Vireo.xcodeproj/project.pbxproj');
  // The parser that Expo's own commands read the project with. It has no types.
  const parser = createRequire(require.resolve('expo/config-plugins'))('xcode') as Parser;
  const { rootObject, objects } = parser.project(file).parseSync().hash.project;
  const entries = new Map(Object.values(objects).flatMap(section => Object.entries(section)));
  const entry = (id = ''): Entry => entries.get(id) ?? assert.fail(`The project has no ${id}`);
  const scheme = path.join(iosFolder, 'Vireo.xcodeproj/xcshareddata/xcschemes/Vireo.xcscheme');
  for (const source of [file, scheme])
    for (const id of readFileSync(source, 'utf8').match(/\b[0-9A-F]{24}\b/g) ?? []) entry(id);

  const paths = new Map<string | undefined, string>();
  function locate(id: string | undefined, parent: string): void {
    const { sourceTree, children = [], path: own } = entry(id);
    if (unquoted(sourceTree) !== '<group>') return;
    const whole = path.join(parent, unquoted(own));
    assert.ok(existsSync(whole), `The Xcode project names ${whole}, which does not exist`);
    paths.set(id, whole);
    for (const child of children) locate(child.value, whole);
  }
  locate(entry(rootObject).mainGroup, iosFolder);

  const targets = [...entries.values()].filter(({ isa }) => isa === 'PBXNativeTarget');
  return new Map(
    targets.map(({ name, buildPhases = [] }) => {
      const phases = buildPhases.map(({ value }) => entry(value));
      const files = phases
        .flatMap(phase => phase.files ?? [])
        .map(({ value }) => entry(value).fileRef)
        .map(id => paths.get(id) ?? unquoted(entry(id).path));
      const scripts = phases.flatMap(phase => phase.shellScript ?? []).map(unquoted);
      return [unquoted(name), { files, scripts }];
    })
  );
}
