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

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ['<rootDir>/test/native/*.test.tsx'],
    roots: ['<rootDir>/test/native'],
    testEnvironment: '<rootDir>/test/native/environment.mjs',
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { ...preset.transform, 'lucide.*\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiled.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 240_000 };
