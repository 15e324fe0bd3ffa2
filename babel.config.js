module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The FormatJS polyfills use static class blocks.
    '@babel/plugin-transform-class-static-block',
    // Must be last.
    'react-native-worklets/plugin',
  ],
};
