// Tests run on a phone in the program's time zone, whatever the machine's.
process.env.TZ = 'America/New_York';

/** Name prefixes of the packages that ship ES modules or uncompiled source. */
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@notifee',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  'supercluster',
  'kdbush',
  'msw',
  '@mswjs',
  '@open-draft',
  'rettime',
  'until-async',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    resolver: '<rootDir>/dev/testing/resolver.js',
    setupFiles: ['<rootDir>/dev/testing/setup.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
};
