const untranspiled = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@noble',
  'lucide-react-native',
  'nanoid',
];

const SOURCE = '\\.[jt]sx?$';

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform[SOURCE];
  const babel = ['<rootDir>/test/native/babelOnce.js', babelOptions];
  return {
    ...preset,
    testMatch: ['<rootDir>/test/native/*.test.tsx'],
    roots: ['<rootDir>/test/native'],
    testEnvironment: '<rootDir>/test/native/environment.mjs',
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { ...preset.transform, [SOURCE]: babel, 'lucide.*\\.mjs$': babel },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiled.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  // In one process, the second platform takes what was compiled for the first.
  maxWorkers: 1,
  testTimeout: 240_000,
};
