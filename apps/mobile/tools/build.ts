import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { appFolder, PLATFORMS, run } from './run';

const COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = require.resolve(
  `hermes-compiler/hermesc/${COMPILERS[process.platform] ?? 'linux64-bin/hermesc'}`
);

for (const platform of PLATFORMS) {
  const folder = path.join(appFolder, 'dist', platform);
  const script = path.join(folder, 'index.js');
  const bytecode = path.join(folder, 'index.hbc');
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  run('expo', 'bin/cli', [
    'export:embed',
    ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', path.join(appFolder, 'index.js'), '--assets-dest', folder],
    ...['--bundle-output', script, '--sourcemap-output', `${script}.map`],
  ]);

  const { sources } = JSON.parse(readFileSync(`${script}.map`, 'utf8')) as { sources: string[] };
  assert.ok(
    sources.includes('/apps/mobile/index.js'),
    "Sources must start at the workspace's root"
  );
  const strays = sources.filter(source => source.startsWith('/dev/'));
  assert.deepEqual(strays, [], `The ${platform} bundle holds modules from dev/`);

  execFileSync(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, script], {
    stdio: 'inherit',
  });
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${megabytes} MB of Hermes bytecode`);
}
