const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

// A layer imports only from the layers after it.
const APP_LAYERS = ['dev', 'app', 'components', 'hooks', 'context', 'api', 'utils', 'constants'];
const SERVER_LAYERS = [
  'dev',
  'src/routes',
  'src/workers',
  'src/services',
  'src/policies',
  'src/models',
];

const TEST_FILES = ['tests/**', 'e2e/**', 'server/tests/**'];

function createLayerZones(directories) {
  return directories
    .slice(1)
    .map((directory, index) => ({ target: directory, from: directories.slice(0, index + 1) }));
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.*/',
    'api/generated/',
    'android/',
    'ios/',
    'test-results/',
    'playwright-report/',
  ]),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      // TypeScript reports the same mistakes without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...createLayerZones(APP_LAYERS),
            ...createLayerZones(SERVER_LAYERS.map((layer) => `server/${layer}`)),
            { target: ['adapters', 'locales', 'index.ts'], from: 'dev' },
            { target: 'server/src', from: 'server/dev' },
            { target: [...APP_LAYERS, 'adapters'], from: 'server' },
          ],
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // Jest's mock factories load modules at run time.
    files: ['tests/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{app,components}/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colors from the theme.',
        },
      ],
    },
  },
  {
    // A policy check or a write that is not awaited would be skipped silently.
    files: ['server/src/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': ['error', { checkThenables: true }] },
  },
]);
