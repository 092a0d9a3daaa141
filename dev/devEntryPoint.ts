import { fileURLToPath } from 'node:url';
import { normalizePath, type Plugin } from 'vite';

export const DEV_ENTRY = normalizePath(fileURLToPath(new URL('web/main.ts', import.meta.url)));

/** Gives the release's own page, starting from the dev entry point. */
export const devEntryPoint: Plugin = {
  name: 'dev-entry-point',
  transformIndexHtml: {
    order: 'pre',
    handler: html => html.replace('/src/main.ts', `/@fs/${DEV_ENTRY}`),
  },
};
