/** Each layer may import only from those after it. */
const LAYERS = ['components', 'state', 'services', 'engine', 'models'];
const LEAVES = ['format', 'translation', 'stylesheets', 'assets'];

const folders = (names, message) => ({
  group: names.flatMap(name =>
    ['.', '..', '../..', '../../..'].map(up => `${up}/${name}`),
  ),
  message,
});
const oneWay = names => folders(names, 'Imports run one way.');
const above = layer => oneWay(LAYERS.slice(0, LAYERS.indexOf(layer)));

const tooling = folders(['dev', 'test'], 'The app ships without these.');
const phone = {
  group: ['**/phone'],
  message: 'Only index.js imports the phone services.',
};
const recoil = {group: ['recoil'], message: 'Only state/ imports Recoil.'};
const react = {
  group: ['react', 'react-*', 'i18next'],
  message: 'This layer is pure.',
};
const deviceLibraries = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-camera-roll/camera-roll',
    '@react-native-documents/picker',
    'react-native-localize',
    'react-native-share',
    'react-native-view-shot',
  ],
  message: 'Device services are handed to App.',
};
const engineParts = {
  group: ['**/engine/*'],
  message: 'The engine has one entry: import from its folder.',
};
const everywhere = [tooling, phone, recoil, deviceLibraries, engineParts];

const ban = (files, patterns) => ({
  files,
  rules: {'no-restricted-imports': ['error', {patterns}]},
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['simple-import-sort'],
  rules: {
    'simple-import-sort/imports': [
      'error',
      {groups: [['^\\u0000', '^node:', '^@?\\w', '^\\.']]},
    ],
  },
  ignorePatterns: ['build', 'android', 'ios'],
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['dev/**', 'test/**', '.ci/**'],
      env: {browser: true, node: true, es2022: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {files: ['test/**'], env: {jest: true}},
    ban(['./index.js'], [tooling, recoil, deviceLibraries]),
    ban(['./App.tsx', 'components/**'], everywhere),
    ban(
      ['state/**'],
      [tooling, phone, deviceLibraries, engineParts, above('state')],
    ),
    ban(['services/**'], [...everywhere, above('services')]),
    ban(
      ['services/phone/**'],
      [tooling, recoil, engineParts, above('services')],
    ),
    ban(['dev/**'], [engineParts]),
    ban(['engine/**'], [...everywhere, react, above('engine'), oneWay(LEAVES)]),
    ban(['models/**'], [...everywhere, react, above('models')]),
    ban(
      LEAVES.map(leaf => `${leaf}/**`),
      [...everywhere, oneWay(LAYERS)],
    ),
  ],
};
