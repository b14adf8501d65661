const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '*/test/**', 'mobile/e2e/**'];

/** The app's layers, highest first. A layer imports only from itself and the layers after it. */
const APP_LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['services'],
  ['stores', 'api', 'platform', 'engine'],
  ['lib'],
];

const toAppPaths = (directories) => directories.map((directory) => `./mobile/${directory}`);

const productionPaths = toAppPaths([...APP_LAYERS.flat(), 'navigation', 'theme', 'App.tsx']);

const importZones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: toAppPaths(layer),
    // Generated API types are the shared vocabulary of every layer; see the engine's rule below.
    from: toAppPaths(
      APP_LAYERS.slice(0, index + 1)
        .flat()
        .filter((name) => name !== 'api'),
    ),
    message: 'Imports point from screens towards lib; see docs/architecture.md.',
  })),
  {
    target: './mobile/engine',
    from: toAppPaths(['stores', 'platform', 'theme', 'navigation']),
    message: 'The engine is pure: it imports only lib and API types.',
  },
  {
    target: productionPaths.filter((path) => path !== './mobile/platform'),
    from: './mobile/platform/native',
    message: 'Only the two entries import native adapters.',
  },
  {
    target: [...productionPaths, './mobile/index.ts'],
    from: toAppPaths(['dev', 'test', 'e2e']),
    message: 'Production code must work with dev/ deleted.',
  },
];

const REACT_IMPORTS = {
  regex: '^(react|react-native.*|expo.*)$',
  message: 'This layer runs without React and reaches the phone through platform interfaces.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/', 'mobile/{api,ios,android}/']),
  {
    files: ['mobile/**', '*.js'],
    extends: [expoConfig],
    // TypeScript checks these, and the plugin cannot parse React Native's Flow sources.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(mp3|wav|png|ttf)$'] }],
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
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'mobile/dev/**'],
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({
          property,
          message: 'Hermes lacks this method; copy the array first.',
        })),
      ],
    },
  },
  {
    files: ['mobile/services/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [REACT_IMPORTS] }] },
  },
  {
    files: ['mobile/engine/**', 'mobile/lib/**'],
    ignores: [...TEST_FILES, '**/*.json'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            REACT_IMPORTS,
            { group: ['**/api/*'], allowTypeImports: true, message: 'Import API types only.' },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[object.name=/^(Date|Math)$/][property.name=/^(now|random)$/]',
          message: 'Pass the time or a seed as a parameter, so that a run can be replayed.',
        },
      ],
    },
  },
  {
    files: ['server/src/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(\\.\\./)+(dev|test|bench)/',
              message: 'Production code must work with dev/ deleted.',
            },
          ],
        },
      ],
    },
  },
]);
