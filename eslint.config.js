const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

/** For each directory under src, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  theme: [],
  storage: ['domain'],
  store: ['domain', 'storage'],
  components: ['domain', 'theme'],
  hooks: ['domain', 'theme', 'storage', 'store', 'components'],
  screens: ['domain', 'theme', 'components', 'hooks', 'navigation/routes.ts'],
  navigation: ['theme', 'components', 'screens'],
};

const LAYER_ZONES = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((directory) => `./${directory}`),
}));

const HERMES_MESSAGE = 'Hermes does not implement this on every platform.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'output']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYER_ZONES,
            { target: './src/App.tsx', from: './src/platform' },
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e'] },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'crypto',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'formatToParts'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        ...['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        { selector: 'Property[key.name="signDisplay"]', message: HERMES_MESSAGE },
        {
          selector:
            'MemberExpression > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: 'Hermes does not implement iterator helpers.',
        },
        {
          selector: 'Property[key.name="fontWeight"]',
          message: 'Use a fontFamily: on Android, fontWeight selects the system font.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [typescriptEslint.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
]);
