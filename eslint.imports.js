const forCommunicators = [
  'board',
  'keyboard',
  'phrases',
  'schedule',
  'games',
  'emergency',
  'hands-free',
  'cloud-ai',
];
const forCaregivers = [
  'pin',
  'preferences',
  'editor',
  'notes',
  'insights',
  'backup',
  'credits',
  'legacy',
];

/** Folders of apps/mobile/src, lowest first. A folder may import only from rows above its own. */
const layers = [
  ['host', 'i18n'],
  ['storage'],
  ['settings', 'notices'],
  ['selection'],
  ['controls'],
  ['forms'],
  ['account', 'catalog', 'phrasebook'],
  ['usage', 'picture-choice'],
  ['speech'],
  ['message'],
  ['suggestions'],
  [...forCommunicators, ...forCaregivers],
  ['frame', 'watch'],
  ['screens'],
];

const noDev = { regex: '(^|/)dev(/|$)', message: 'Nothing that ships imports dev/.' };
const noApps = {
  regex: '^@vireo/(mobile|web|server)|/apps/',
  message: 'A package never imports an app.',
};
const noNative = {
  regex: '^(\\.{1,2}/)+native(/|$)|^@vireo/mobile/native',
  message: 'Only an entry point imports src/native/.',
};
const noPlatform = {
  name: 'react-native',
  importNames: ['Platform'],
  message: 'Shared code asks its host instead of checking the platform.',
};

const restrict = (files, patterns, paths = []) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
});

const featureRules = layers.flatMap((layer, depth) =>
  layer.map(feature => {
    const barred = layers.slice(depth).flat();
    const upward = {
      regex: `^(\\.\\./)+(${barred.join('|')})(/|$)`,
      message: `${feature} may import only from lower layers; screens join siblings.`,
    };
    const pastIndex = {
      regex: `^(\\.\\./)+(${layers.flat().join('|')})/`,
      message: 'Import a feature through its index.',
    };
    return restrict(
      [`apps/mobile/src/${feature}/**`],
      [noDev, noNative, upward, pastIndex],
      [noPlatform]
    );
  })
);

export const importRules = [
  restrict(['apps/**'], [noDev]),
  restrict(['packages/**'], [noDev, noApps]),
  restrict(['apps/web/**', 'apps/mobile/src/*.{ts,tsx}'], [noDev, noNative], [noPlatform]),
  ...featureRules,
];
