const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/__tests__/**', 'e2e/**'];

/** Each layer may import only from those after it. */
const LAYERS = [
  ['app'],
  ['src/screens'],
  ['src/components'],
  ['src/context'],
  ['src/audio', 'src/midi'],
  ['src/settings'],
];

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: 'src/theme', from: [...LAYERS.flat(), 'modules'] },
  { target: 'modules', from: ['app', 'src'] },
  { target: ['index.ts', 'app', 'src', 'modules', 'plugins'], from: 'dev' },
];

module.exports = defineConfig([
  globalIgnores(['build', 'ios', 'android', 'dev/public', '**/.expo', '**/expo-env.d.ts']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: {
        __dirname: 'readonly',
        __filename: 'readonly',
        beforeEach: 'readonly',
        jest: 'readonly',
      },
    },
  },
  {
    // The dev entry loads the app only after CanvasKit, and Metro cannot split this import off.
    files: ['dev/index.ts'],
    rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['createApp$'] }] },
  },
]);
