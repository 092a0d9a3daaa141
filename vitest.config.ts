import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { reactNativeWeb } from './apps/web/vite.shared.ts';

const { resolve, define } = reactNativeWeb(false);

export default defineConfig({
  // A feature's index also exports its components, so logic tests load React Native as the web does.
  resolve: { ...resolve, mainFields: ['module', 'main'] },
  ssr: { resolve: { mainFields: ['module', 'main'] } },
  define: { __DEV__: define?.__DEV__ },
  test: {
    include: ['{apps,packages,dev,bench}/**/*.test.ts'],
    // All state hangs from a host that each test makes, so files can share the loaded modules.
    isolate: false,
    // By default one core is left to the main process, which on two cores is half the machine.
    maxWorkers: Math.min(availableParallelism(), 4),
    server: {
      deps: {
        inline: [/react-native-(?!web)/, /lucide-react-native/, /flash-list/, /@react-navigation/],
      },
    },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
