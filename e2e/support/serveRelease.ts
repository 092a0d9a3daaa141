import { preview } from 'vite';

/** Serves a folder on a free loopback port. */
export async function serve(folder: string) {
  const server = await preview({
    configFile: false,
    build: { outDir: folder },
    preview: { host: '127.0.0.1', port: 0 },
  });
  return { url: server.resolvedUrls?.local[0] ?? '', close: () => server.close() };
}

export default async function serveRelease() {
  const { url, close } = await serve('apps/web/dist');
  process.env.RELEASE_URL = url;
  return close;
}
