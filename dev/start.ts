import { fileURLToPath } from 'node:url';
import { createServer, mergeConfig } from 'vite';
import { reactNativeWeb } from '../apps/web/vite.shared';
import { startBackend } from './backend';
import { DEV_ENTRY, devEntryPoint } from './devEntryPoint';
import { PREVIEW_QUERY } from './watch/channel';

const APP_PORT = 5173;
const BACKEND_PORT = 8787;

const databaseUrl = process.env.DATABASE_URL;
const backend = await startBackend({ port: BACKEND_PORT, databaseUrl }).catch(
  (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    return startBackend({ port: 0, databaseUrl });
  }
);
process.env.VIREO_SERVER_URL = backend.url;

const app = await createServer(
  mergeConfig(reactNativeWeb(true), {
    configFile: false,
    root: fileURLToPath(new URL('../apps/web', import.meta.url)),
    plugins: [devEntryPoint],
    optimizeDeps: { entries: [DEV_ENTRY], include: ['comlink'] },
    server: { host: '127.0.0.1', port: APP_PORT },
  })
);
await app.listen();

const appUrl = app.resolvedUrls?.local[0];
console.log(`
Vireo          ${appUrl}
Watch preview  ${appUrl}${PREVIEW_QUERY}
Fake backend   ${backend.url}/
`);
