import { fileURLToPath } from 'node:url';
import { createServer, mergeConfig, normalizePath, type Plugin } from 'vite';
import { reactNativeWeb } from '../apps/web/vite.shared';
import { startBackend } from './backend';

const APP_PORT = 5173;
const BACKEND_PORT = 8787;

const pathTo = (relative: string): string =>
  normalizePath(fileURLToPath(new URL(relative, import.meta.url)));
const entry = pathTo('web/main.ts');

/** Serves the release's own page, starting from the dev entry point. */
const devEntryPoint: Plugin = {
  name: 'dev-entry-point',
  transformIndexHtml: {
    order: 'pre',
    handler: html => html.replace('/src/main.ts', `/@fs/${entry}`),
  },
};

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
    root: pathTo('../apps/web'),
    plugins: [devEntryPoint],
    optimizeDeps: { entries: [entry], include: ['comlink'] },
    server: { host: '127.0.0.1', port: APP_PORT },
  })
);
await app.listen();

console.log(`\nVireo         ${app.resolvedUrls?.local[0]}\nFake backend  ${backend.url}/\n`);
