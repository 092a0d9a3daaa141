import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build } from 'vite';
import { devEntryPoint } from '../../dev/devEntryPoint';

/** The address that the build is given. Each test's own backend takes its place as it is served. */
export const SERVER_MARK = 'http://server.invalid';

/** The stand-in device voice is too large for the service worker, which picks files by extension. */
const assetFileNames = ({ names }: { names: string[] }) =>
  `assets/[name]-[hash]${names.includes('espeak-ng.wasm') ? '.bin' : '[extname]'}`;

/** Builds the dev entry point, which has a store, with the release's configuration and policy. */
export default async function buildCloudApp() {
  const outDir = await mkdtemp(path.join(tmpdir(), 'vireo-cloud-'));
  process.env.VIREO_SERVER_URL = SERVER_MARK;
  await build({
    root: 'apps/web',
    logLevel: 'error',
    plugins: [devEntryPoint],
    build: { outDir, sourcemap: false, rolldownOptions: { output: { assetFileNames } } },
  });
  delete process.env.VIREO_SERVER_URL;
  process.env.CLOUD_BUILD = outDir;
  return () => rm(outDir, { recursive: true });
}
