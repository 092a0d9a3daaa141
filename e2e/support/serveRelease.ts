import { preview, type Plugin } from 'vite';

/** Compressing each file afresh would cost more than sending it over loopback. */
const uncompressed: Plugin = {
  name: 'uncompressed',
  configurePreviewServer({ middlewares }) {
    middlewares.use((request, _response, next) => {
      delete request.headers['accept-encoding'];
      next();
    });
  },
};

/** Serves a folder on a free loopback port. */
export async function serve(folder: string) {
  const server = await preview({
    configFile: false,
    plugins: [uncompressed],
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
