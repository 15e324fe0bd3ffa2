require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const IGNORED_WARNINGS = [
  // @react-navigation/stack still imports InteractionManager.
  'InteractionManager has been deprecated',
  // The bottom sheet looks up a native view, and the test renderer creates none.
  "Couldn't find the scrollable node handle id",
];

const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!IGNORED_WARNINGS.some((warning) => String(message).startsWith(warning))) {
    logWarning(message, ...details);
  }
};
