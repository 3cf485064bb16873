const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const accessibility = require('eslint-plugin-react-native-a11y');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'dev/testing/**', 'e2e/**'];

/** A directory imports only from those after it. */
const LAYERS = [
  'dev',
  'services',
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'api',
  'locales',
  'theme',
  'utils',
  'constants',
];

const LABELLED_CONTROLS =
  '/^(Button|ConfirmButton|IconButton|Chip|OptionCard|SearchBar|Input|PickerControl|AmountCard|ProgressBar|ProgressRing|(Text|Amount|Select|Date|Phone|List|Currency)Field)$/';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'api/schema.d.ts', 'server/', 'test-results/']),
  expoConfig,
  {
    plugins: { 'react-native-a11y': accessibility },
    rules: {
      ...accessibility.configs.basic.rules,
      'react-native-a11y/has-accessibility-hint': 'off',
      curly: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXOpeningElement[name.name=${LABELLED_CONTROLS}]:not(:has(JSXAttribute[name.name='label'], JSXSpreadAttribute))`,
          message: 'This control requires the label prop.',
        },
        {
          selector:
            "JSXElement[openingElement.name.name='Touchable']:not(:has(JSXIdentifier[name=/^(aria-label|Text|Caption|Summary)$/]))",
          message: 'Touchable requires aria-label or a text child.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|(rgb|hsl)a?\\()/]',
          message: 'Define color literals in theme/.',
        },
      ],
    },
  },
  { files: ['theme/**', 'e2e/**'], rules: { 'no-restricted-syntax': 'off' } },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./App.js', './index.js'], from: './dev' },
            ...LAYERS.slice(1).map((layer, index) => ({
              target: layer,
              from: LAYERS.slice(0, index + 1),
            })),
          ],
        },
      ],
    },
  },
  {
    files: ['{components,navigation,screens,services}/**'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '.*[lL]abel',
              '.*[tT]itle',
              'caption',
              'message',
              'hint',
              'placeholder',
              'text',
              'disabledReason',
            ],
          },
          'object-properties': { include: ['label', 'title', 'caption', 'message'] },
          callees: { exclude: ['.*'] },
        },
      ],
    },
  },
  { files: ['**/*.test.js', 'dev/testing/**'], languageOptions: { globals: globals.jest } },
  {
    files: [...TEST_FILES, '**/*.config.js', 'dev/createMetroConfig.js', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
]);
