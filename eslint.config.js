const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// A layer imports only from the layers after it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'services', 'domain'];
const TEST_FILES = ['test/**', '**/__tests__/**'];
const UNSUPPORTED_CLASS_PATTERN = String.raw`/(^|[\s:])-?(shadow|scale|translate|ring|transition|animate)(-|\s|$)/`;
const UNSUPPORTED_CLASS_MESSAGE =
  'NativeWind throws on native when this class is added after mount; use the style prop.';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  { files: ['*.js', 'dev/*.js', 'plugins/**', 'test/**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYERS.slice(1).map((layer, index) => ({
              target: `./src/${layer}`,
              from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
              except: ['./routes.ts'],
            })),
            {
              target: ['./src', './App.tsx', './index.ts'],
              from: ['./dev', './test', './bench', './scripts'],
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'document', 'window', 'Iterator'],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'Segmenter' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
        ].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute[name.name=/[cC]lassName$/] Literal[value=${UNSUPPORTED_CLASS_PATTERN}]`,
          message: UNSUPPORTED_CLASS_MESSAGE,
        },
        {
          selector: `JSXAttribute[name.name=/[cC]lassName$/] TemplateElement[value.raw=${UNSUPPORTED_CLASS_PATTERN}]`,
          message: UNSUPPORTED_CLASS_MESSAGE,
        },
        {
          selector: "JSXOpeningElement[name.object.name='Animated'] > JSXAttribute[name.name='className']",
          message: 'className has no effect on a Reanimated view; use the style prop.',
        },
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
          message: 'Hermes has no iterator helpers; spread the iterator into an array.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'Modal', 'PanResponder', 'Pressable', 'TouchableOpacity'],
          message: 'It does not work while keys are held; use the components in src/components/common.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', 'zustand*'] }] },
  },
]);
