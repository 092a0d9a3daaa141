import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;

export const appFolder = path.join(__dirname, '..');

/** What `npm run watch-assets` writes, and both watch apps bundle. */
export const watchAssets = path.join(appFolder, '../watch/generated');

/** Runs a package's command-line script in the app's folder, and returns what it printed. */
export function run(packageName: string, script: string, args: string[]): string {
  const folder = path.dirname(require.resolve(`${packageName}/package.json`));
  return execFileSync(process.execPath, [path.join(folder, script), ...args], {
    cwd: appFolder,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
