const DOMAIN_DIRECTORIES = [
  'catalog',
  'exporting',
  'guidance',
  'imaging',
  'studio',
  'sync',
  'wall',
];
const UI_DIRECTORIES = ['components', 'helpers', 'i18n', 'navigation', 'store'];
const APP_DIRECTORIES = [...DOMAIN_DIRECTORIES, ...UI_DIRECTORIES, 'views'];
const SHIPPED_DIRECTORIES = [...APP_DIRECTORIES, 'modules', 'services'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const viewNames = require('node:fs').readdirSync(`${__dirname}/views`);

const importZones = [
  {
    target: [...SHIPPED_DIRECTORIES, 'index.js', 'server'],
    from: ['bench', 'dev', 'scripts', 'test'],
    message: 'Shipped code must not import development code.',
  },
  {
    target: APP_DIRECTORIES,
    from: ['modules', 'server', 'services/native'],
    message: 'Only an entry point imports an implementation of a service.',
  },
  {
    target: [...DOMAIN_DIRECTORIES, 'services'],
    from: [...UI_DIRECTORIES, 'views'],
    message: 'Domain modules and services must not import the user interface.',
  },
  {
    target: ['components', 'helpers', 'i18n', 'store'],
    from: 'views',
    message: 'Only the screen registry imports views.',
  },
  {
    target: 'store',
    from: ['components', 'navigation'],
    message: 'The store must not import the user interface.',
  },
  ...viewNames.map(viewName => ({
    target: `views/${viewName}`,
    from: 'views',
    except: [viewName],
    message: 'Views must not import each other. Use components/ or a route.',
  })),
];

const HERMES_MESSAGE = 'Hermes does not implement this.';

const propertiesMissingInHermes = [
  {property: 'toSorted'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Intl', property: 'DisplayNames'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Intl', property: 'supportedValuesOf'},
  {property: 'formatList'},
  {property: 'formatRelativeTime'},
  // React Native's AbortSignal polyfill has none of these.
  {property: 'throwIfAborted'},
  {object: 'AbortSignal', property: 'any'},
  {object: 'AbortSignal', property: 'timeout'},
];

const globalsMissingInHermes = [
  'Buffer',
  'WebAssembly',
  'crypto',
  'document',
  'localStorage',
  'structuredClone',
  'window',
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['/android/', '/build/', '/ios/'],
  settings: {'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}}},
  rules: {
    curly: 'error',
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {
        groups: [['builtin', 'external'], 'parent', 'sibling'],
        alphabetize: {order: 'asc', caseInsensitive: true},
      },
    ],
    // File formats and pixel code need bit operations.
    'no-bitwise': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: [...TEST_FILES, 'test/**'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        'no-undef': 'off',
      },
    },
    {
      files: ['*.{js,ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: {'import/no-restricted-paths': ['error', {zones: importZones}]},
    },
    {
      files: SHIPPED_DIRECTORIES.map(directory => `${directory}/**`),
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-nodejs-modules': 'error',
        'no-restricted-globals': [
          'error',
          ...globalsMissingInHermes.map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...propertiesMissingInHermes.map(restriction => ({
            ...restriction,
            message: HERMES_MESSAGE,
          })),
        ],
      },
    },
    {
      files: DOMAIN_DIRECTORIES.map(directory => `${directory}/**`),
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': [
          'error',
          {paths: ['react', 'react-intl', 'react-native', 'react-redux']},
        ],
      },
    },
    {
      files: [...TEST_FILES, 'test/**'],
      env: {jest: true, node: true},
      rules: {
        'jest/expect-expect': ['error', {assertFunctionNames: ['expect*']}],
        'jest/no-disabled-tests': 'error',
        'jest/no-focused-tests': 'error',
      },
    },
  ],
};
