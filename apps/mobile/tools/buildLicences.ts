// Gathers the licence texts that must ship with the app, for its Credits screen.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('../../..', import.meta.url));
const read = (...parts: string[]): string => readFileSync(path.resolve(root, ...parts), 'utf8');

function libraryLicences(app: string): [string, string][] {
  const { dependencies } = JSON.parse(read(app, 'package.json')) as { dependencies: object };
  return Object.keys(dependencies).flatMap<[string, string]>(name => {
    const folder = [app, '.']
      .map(base => path.join(root, base, 'node_modules', name))
      .find(existsSync);
    const file = folder && readdirSync(folder).find(each => /^licen[cs]e/i.test(each));
    return file ? [[name, read(folder, file)]] : [];
  });
}

const packFolder = path.join(root, 'packages/prediction/packs/licences');
const licences = Object.fromEntries([
  ...readdirSync(packFolder).map(file => [path.parse(file).name, read(packFolder, file)]),
  ...['apps/mobile', 'apps/web'].flatMap(libraryLicences),
]);

const output = path.join(root, 'apps/mobile/generated');
mkdirSync(output, { recursive: true });
writeFileSync(path.join(output, 'licences.json'), JSON.stringify(licences));
