import { themes } from '../../packages/design/src/themes.ts';
import { defineConfig, loadEnv, mergeConfig, type Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { reactNativeWeb } from './vite.shared.ts';

/** The browser itself then refuses any script but Vireo's, and any host but Vireo's server. */
function contentSecurityPolicy(serverUrl: string | undefined): Plugin {
  const content = [
    "default-src 'self'",
    "script-src 'self' 'wasm-unsafe-eval'",
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    'media-src blob:',
    `connect-src 'self' ${serverUrl ? new URL(serverUrl).origin : ''}`.trim(),
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return {
    name: 'content-security-policy',
    transformIndexHtml: () => [
      { tag: 'meta', attrs: { 'http-equiv': 'Content-Security-Policy', content } },
    ],
  };
}

const offline = VitePWA({
  injectRegister: 'script-defer',
  manifest: {
    name: 'Vireo',
    short_name: 'Vireo',
    description: 'Tap pictures or type, and Vireo speaks. Works offline.',
    theme_color: themes.light.tones.primary.fill,
    background_color: themes.light.background,
    icons: [192, 512].flatMap(size =>
      ['any', 'maskable'].map(purpose => ({
        src: `icon-${size}.png`,
        sizes: `${size}x${size}`,
        type: 'image/png',
        purpose,
      }))
    ),
  },
  workbox: {
    globPatterns: ['**/*.{html,js,css,wasm,woff2}', 'assets/en-*.pack'],
    // The detector is 6 MB, so it is stored only once head tracking has been turned on.
    globIgnores: ['face-detector/**'],
    navigateFallbackDenylist: [/\/face-detector\//],
    runtimeCaching: [
      {
        urlPattern: /\/face-detector\//,
        handler: 'CacheFirst',
        options: { cacheName: 'face-detector', matchOptions: { ignoreVary: true } },
      },
    ],
    maximumFileSizeToCacheInBytes: 6_000_000,
    clientsClaim: true,
    // An update waits until every tab has closed, so the page never changes under someone.
    skipWaiting: false,
  },
});

export default defineConfig(({ mode }) =>
  mergeConfig(reactNativeWeb(false), {
    plugins: [contentSecurityPolicy(loadEnv(mode, '.', 'VIREO_SERVER_').VIREO_SERVER_URL), offline],
    build: { sourcemap: 'hidden', assetsInlineLimit: 0, chunkSizeWarningLimit: 3000 },
  })
);
