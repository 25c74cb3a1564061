module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Memoises components, so that an edit draws only what it changed.
    'react-compiler',
    // zod re-exports namespaces, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // The plural rules polyfill has static class blocks.
    '@babel/plugin-transform-class-static-block',
    'react-native-worklets/plugin',
  ],
};
