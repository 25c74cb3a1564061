const preset = require('@react-native/jest-preset');

/** Packages that ship syntax which Node does not load as CommonJS. */
const transforming = (...packages) => [
  `node_modules/(?!(${['nanoid', '@kayahr', '@formatjs', ...packages].join(
    '|',
  )})/)`,
];

const phone = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {...preset.haste, defaultPlatform: platform},
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/{phone,screens}/**/*.test.js'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/phone/setup/hermes.js',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/test/phone/setup/native-modules.js',
    '<rootDir>/test/phone/setup/native-views.js',
  ],
  transformIgnorePatterns: transforming(
    '@?react-native[^/]*',
    '@react-navigation',
    '@dr.pogodin',
    'recoil',
  ),
});

module.exports = {
  // On a cold cache, a test compiles each screen and library as it first needs it.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.js'],
      transformIgnorePatterns: transforming(),
    },
    phone('ios'),
    phone('android'),
  ],
};
