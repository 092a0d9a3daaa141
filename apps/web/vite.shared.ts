import react from '@vitejs/plugin-react';
import type { UserConfig } from 'vite';
import { faceDetector } from './vite.faceDetector.ts';

// For the libraries' own web files. Vireo has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** What it takes to run React Native code in a browser. */
export function reactNativeWeb(development: boolean): UserConfig {
  return {
    plugins: [react(), faceDetector()],
    envPrefix: 'VIREO_SERVER_',
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    define: { global: 'globalThis', __DEV__: development, 'process.env.EXPO_OS': '"web"' },
    optimizeDeps: {
      exclude: ['@sqlite.org/sqlite-wasm'],
      // expo-image re-exports types as if they were values.
      rolldownOptions: { resolve: { extensions }, shimMissingExports: true },
    },
    build: { rolldownOptions: { shimMissingExports: true, checks: { eval: false } } },
    worker: { format: 'es' },
  };
}
