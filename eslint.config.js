const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**'];

const nativeOnlyImports = {
  group: [
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'react-native-background-fetch',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-device-info',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-maps',
    'react-native-permissions',
    '**/services/native/**',
  ],
  message: 'Only src/services/native/ and index.js import native-only modules. Use a service.',
};

const developmentImports = {
  group: ['**/dev/**', '**/server/**', 'msw', 'leaflet', 'react-dom', 'react-native-web'],
  message: 'The app does not import development or server code. Entry points pass in services.',
};

/** React Native's configuration applies its TypeScript settings to `.ts` and `.tsx` files only. */
function includeModuleExtension(config) {
  return config.files?.includes('**/*.ts')
    ? { ...config, files: [...config.files, '**/*.mts'] }
    : config;
}

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = [
  {
    ignores: [
      'server/',
      'android/',
      'ios/',
      'vendor/',
      'coverage/',
      'playwright-report/',
      'test-results/',
      'screenshots/',
      'src/api/generated.ts',
    ],
  },
  ...reactNativeConfig.map(includeModuleExtension),
  {
    files: ['**/*.{mts,ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    // Playwright's fixtures call a `use` function that is unrelated to React's.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['dev/testing/*.js'],
    languageOptions: { globals: { jest: 'readonly', performance: 'readonly' } },
  },
  {
    files: ['src/**', 'dev/**'],
    rules: restrictImports(nativeOnlyImports),
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(nativeOnlyImports, developmentImports),
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['src/services/native/**', 'index.js'],
    rules: restrictImports(developmentImports),
  },
  {
    files: TEST_FILES.map((pattern) => `src/services/native/${pattern}`),
    rules: { 'no-restricted-imports': 'off' },
  },
];
