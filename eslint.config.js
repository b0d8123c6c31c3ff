const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const accessibility = require('eslint-plugin-react-native-a11y');

const standIns = {
  group: ['@dev/*', '@test/*', '**/dev/*', '**/test/*'],
  message: 'Production code contains no stand-in.',
};

/** Keeps the given layers from importing the layers above them. */
const restrictLayers = (layers, upperLayers) => ({
  files: layers.map((layer) => `src/${layer}/**`),
  ignores: ['**/__tests__/**'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: 'date-fns',
            message: 'Import each function from its own path; Metro bundles the whole index.',
          },
        ],
        patterns: [
          standIns,
          {
            group: upperLayers.map((layer) => `@/${layer}/*`),
            message: 'Imports point from screens down to api.',
          },
        ],
      },
    ],
  },
});

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', 'src/api/schema.d.ts']),
  expoConfig,
  {
    files: ['**/*.tsx'],
    plugins: { 'react-native-a11y': accessibility },
    rules: {
      ...accessibility.configs.all.rules,
      'react-native-a11y/has-accessibility-hint': 'off',
      // It mistakes our Touchable, whose label is required and whose role has a default, for React
      // Native's. A selector below checks React Native's own pressables.
      'react-native-a11y/has-valid-accessibility-descriptors': 'off',
    },
  },
  {
    // tsc checks the same, and much faster.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/export': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [standIns] }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', '__DEV__'],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a colour from src/theme.',
        },
        { selector: 'JSXAttribute[name.name="fontSize"]', message: 'Use a text variant.' },
        {
          selector:
            'JSXOpeningElement[name.name=/^(XStack|YStack|Text|Card)$/] > JSXAttribute[name.name="onPress"]',
          message: 'Use Touchable, which has a role and a label.',
        },
        {
          selector:
            'JSXOpeningElement[name.name=/^(Pressable|Touchable.+)$/]:not(:has(JSXAttribute[name.name="role"]))',
          message: 'Use Touchable, or set a role.',
        },
      ],
    },
  },
  restrictLayers(['screens'], ['navigation/routes']),
  restrictLayers(['forms', 'components'], ['screens']),
  restrictLayers(['hooks'], ['screens', 'forms', 'components']),
  restrictLayers(
    ['api', 'services', 'stores', 'theme', 'i18n', 'utils'],
    ['screens', 'forms', 'components', 'hooks'],
  ),
]);
