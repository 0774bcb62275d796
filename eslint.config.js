import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const forbid = (...patterns) => ({'no-restricted-imports': ['error', {patterns}]});
const APP = {
  group: ['**/app/**', '@pos/app'],
  message: 'Imports run one way: app → core ← server.',
};
const SERVER = {group: ['**/server/**', '@pos/server'], message: APP.message};
const CORE_FILES = {group: ['**/core/src/**'], message: 'Import from @pos/core.'};
const NODE = {group: ['node:*'], message: 'This code also runs on devices.'};
const REACT = {
  group: ['react', 'react-*', '@react-*/*'],
  message: 'This code also runs without React.',
};
const TIME_ZONES = {group: ['dayjs/plugin/timezone*'], message: 'It is wrong under Hermes.'};
const DEVICE = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@react-native-firebase/*',
    '@react-native-picker/*',
    '@react-navigation/drawer',
    '@dr.pogodin/*',
    ...[
      'bluetooth-classic',
      'camera-kit',
      'gesture-handler',
      'keychain',
      'reanimated',
      'share',
    ].map(name => `react-native-${name}`),
  ],
  message: 'Only src/platform knows the platform.',
};

export default typescript.config(
  {ignores: ['dist', 'build', 'test-results', 'app/{android,ios,windows}', 'app/web/generated']},
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {files: ['**/*.{js,mjs,cjs}'], languageOptions: {globals: globals.node}},
  {files: ['**/*.cjs'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {
    files: ['{core,server,app}/src/**/*.{ts,tsx}'],
    languageOptions: {parserOptions: {projectService: true, tsconfigRootDir: import.meta.dirname}},
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  {
    files: ['core/src/**'],
    rules: {
      ...forbid(APP, SERVER, NODE, REACT, TIME_ZONES),
      'no-restricted-properties': [
        'error',
        {object: 'Date', property: 'now', message: 'Time is an argument.'},
        {object: 'Math', property: 'random', message: 'Randomness is an argument.'},
      ],
    },
  },
  {files: ['server/src/**'], rules: forbid(APP, CORE_FILES, REACT)},
  {
    files: ['app/src/**'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      ...forbid(SERVER, CORE_FILES, NODE, TIME_ZONES, DEVICE),
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['app/src/**'],
    ignores: ['app/src/platform/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'location',
        'structuredClone',
        'TextDecoder',
        'Buffer',
      ],
      'no-restricted-properties': ['error', {object: 'Platform', message: DEVICE.message}],
    },
  },
  {files: ['app/src/platform/**'], rules: forbid(SERVER, CORE_FILES, NODE, TIME_ZONES)},
  {
    files: ['app/src/sync/**'],
    rules: forbid(SERVER, CORE_FILES, NODE, REACT, {group: ['../*'], message: REACT.message}),
  },
);
