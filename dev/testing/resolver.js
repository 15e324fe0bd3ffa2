const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

/** The sheet's CommonJS build lacks the worklet transform, so tests use its source, as Metro does. */
function selectSheetSource(manifest) {
  return manifest.name === '@gorhom/bottom-sheet'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

module.exports = function resolveModule(request, options) {
  return resolveWorklets(request, {
    ...options,
    defaultResolver: (path, workletOptions) =>
      resolveReactNative(path, {
        ...workletOptions,
        defaultResolver: options.defaultResolver,
        packageFilter: selectSheetSource,
      }),
  });
};
