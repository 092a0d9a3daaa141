import { existsSync } from 'node:fs';
import path from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(path.delimiter)
  .flatMap(folder => ['chromium', 'chromium-browser'].map(name => path.join(folder, name)));

const executablePath = process.env.CHROMIUM ?? onPath.find(existsSync);
if (!executablePath)
  throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its path.');

export const launchOptions = {
  executablePath,
  args: [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--disable-quic',
    '--no-proxy-server',
  ],
};
