import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Plugin } from 'vite';

const TYPES: Partial<Record<string, string>> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

/** The one page that may evaluate strings. It still reaches no other host. */
const FRAME = `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'self' 'unsafe-eval'; connect-src 'self'; base-uri 'none'; form-action 'none'">
<title>Vireo</title>
<script src="face_detection.js"></script>
`;

/** MediaPipe's runtime and its short-range model, by the paths at which the app serves them. */
function detectorFiles(): Map<string, () => string | Uint8Array> {
  const manifest = createRequire(import.meta.url).resolve('@mediapipe/face_detection/package.json');
  const { version } = JSON.parse(readFileSync(manifest, 'utf8')) as { version: string };
  const source = path.dirname(manifest);
  const files = new Map<string, () => string | Uint8Array>();
  for (const name of readdirSync(source).filter(file => /^face_detection(?!_full)/.test(file)))
    files.set(`face-detector/${version}/${name}`, () => readFileSync(path.join(source, name)));
  return files.set(`face-detector/${version}/frame.html`, () => FRAME);
}

/** Serves the face detector from the app's own origin. */
export function faceDetector(): Plugin {
  const files = detectorFiles();
  return {
    name: 'face-detector',
    configureServer(server) {
      server.middlewares.use(({ url = '' }, response, next) => {
        const read = files.get(url.slice(1));
        if (!read) return next();
        response.setHeader('Content-Type', TYPES[path.extname(url)] ?? 'application/octet-stream');
        response.end(read());
      });
    },
    generateBundle() {
      for (const [fileName, read] of files)
        this.emitFile({ type: 'asset', fileName, source: read() });
    },
  };
}
