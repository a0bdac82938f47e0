import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const ON_THE_PHONE = ['index.js', 'App.js', 'src/**', 'core/**'];

const DEVICE_MODULES = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    'react-native-maps',
    'expo-*',
    '!expo-font',
    '!expo-status-bar',
  ],
  message: 'Only src/device touches the phone. Use the device that is handed in.',
};
const REACT = { group: ['react', 'react-native*', '@react-navigation/*'], message: 'This layer runs with no screen.' };
const PRESSABLE = { name: 'react-native', importNames: ['Pressable'], message: 'Use Tappable.' };

const HERMES_LACKS = 'Hermes, the phone’s engine, lacks this.';
const HERMES_SYNTAX = [
  {
    selector:
      'CallExpression[callee.property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/][callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]',
    message: `${HERMES_LACKS} Spread the iterator first.`,
  },
];
const CLOCK_SYNTAX = [
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'MemberExpression[object.name="Date"][property.name="now"]',
].map((selector) => ({
  selector,
  message: 'Take the time from the clock that is handed in.',
}));

/** Imports run one way: pages → stores → services → api, and anything may use core. */
const LAYERS = [
  { target: ['index.js', 'App.js', 'src', 'core'], from: ['dev', 'test', 'bench', 'server'] },
  { target: 'server', from: ['dev', 'test', 'bench', 'src'] },
  { target: 'core', from: 'src' },
  {
    target: ['src/pages', 'src/components', 'src/hooks', 'src/content', 'src/utils'],
    from: ['src/services', 'src/api', 'src/device'],
  },
  { target: 'src/components', from: 'src/pages' },
  { target: 'src/stores', from: ['src/pages', 'src/components', 'src/api', 'src/device'] },
  {
    target: ['src/services', 'src/api'],
    from: ['src/pages', 'src/components', 'src/hooks', 'src/stores', 'src/device'],
  },
  { target: 'src/api', from: 'src/services' },
];

export default defineConfig([
  globalIgnores(['build', 'dev/dist', 'android', 'ios', '**/.expo']),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['*.config.*', 'server/**', 'dev/**', 'test/**', 'bench/**', 'core/test/**'],
    languageOptions: { globals: globals.node },
    // These rules are for code that Metro bundles.
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  { files: ['test/screens/**', 'test/device/**'], languageOptions: { globals: globals.jest } },
  {
    files: [...ON_THE_PHONE, 'server/**'],
    ignores: ['*/test/**'],
    rules: {
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'import/no-restricted-paths': ['error', { zones: LAYERS }],
    },
  },
  {
    files: ON_THE_PHONE,
    ignores: ['core/test/**'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: HERMES_LACKS },
        'window',
        'document',
        'localStorage',
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'fromAsync'].map((property) => ({ property, message: HERMES_LACKS })),
        { object: 'Alert', message: 'Use Dialog.' },
      ],
      'no-restricted-syntax': ['error', ...HERMES_SYNTAX, ...CLOCK_SYNTAX],
    },
  },
  { files: ['src/device/**'], rules: { 'no-restricted-syntax': ['error', ...HERMES_SYNTAX] } },
  {
    files: ['App.js', 'src/**'],
    ignores: ['src/device/**', 'src/components/common/Tappable/*'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_MODULES], paths: [PRESSABLE] }] },
  },
  {
    files: ['core/**', 'src/services/**', 'src/api/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_MODULES, REACT] }] },
  },
]);
