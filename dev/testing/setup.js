require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React captures a stack trace for every element, and Jest raises the depth to 100 frames.
Error.stackTraceLimit = 6;

// The preset's mock records each call, and React makes several for every component.
performance.now = Date.now;

// The preset's default window has 200% text.
const phoneSize = { width: 390, height: 844, scale: 3, fontScale: 1 };
require('react-native').Dimensions.set({ window: phoneSize, screen: phoneSize });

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
