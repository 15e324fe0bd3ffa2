// Tests run on a phone in the program's time zone, whatever the machine's.
process.env.TZ = 'America/New_York';

/** Name prefixes of the packages that ship ES modules or uncompiled source. */
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@formatjs',
  '@gorhom',
  '@shopify',
  '@notifee',
  'react-redux',
  'immer',
  'uuid',
  'supercluster',
  'kdbush',
  '@open-draft',
  'rettime',
  'until-async',
];

/** Reading a global through Jest's sandbox is slow, and React reads these for every element. */
const INJECTED_GLOBALS = [
  'Array',
  'Error',
  'Map',
  'Math',
  'Number',
  'Object',
  'Set',
  'String',

  'WeakMap',
  'process',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    resolver: '<rootDir>/dev/testing/resolver.js',
    setupFiles: ['<rootDir>/dev/testing/setup.js'],
    transform: {
      // The profile that Metro uses for Hermes. It keeps classes, which run faster untransformed.
      '\\.(m?js|tsx?)$': ['babel-jest', { caller: { unstable_transformProfile: 'hermes-stable' } }],
    },
    transformIgnorePatterns: [
      `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      // Plain scripts, and the slowest files to transform.
      'ReactFabric-dev|add-all-tz|locale-data',
    ],
    sandboxInjectedGlobals: INJECTED_GLOBALS,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: '100%',
  testTimeout: 60_000,
};
