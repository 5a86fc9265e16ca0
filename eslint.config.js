const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

/** A directory of src/ imports only from those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'repositories',
  'device',
  'services',
  'theme',
  'utils',
  'types',
];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./src/${layer}`,
  from: [
    './dev',
    './test',
    './catalog',
    ...LAYERS.slice(0, index).map((higherLayer) => `./src/${higherLayer}`),
  ],
}));

const HERMES_MESSAGE = 'Hermes does not implement this.';
const ITERATOR_HELPERS =
  '/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/';

const hermesRules = {
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Iterator', property: 'from' },
      { object: 'Intl', property: 'Segmenter' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    ...[
      `MemberExpression[property.name=${ITERATOR_HELPERS}] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!='Object']`,
      "Property[key.name='notation'][value.value='compact']",
    ].map((selector) => ({ selector, message: HERMES_MESSAGE })),
  ],
};

const packageRootImports = [
  'lucide-react-native',
  'date-fns',
  '@expo-google-fonts/plus-jakarta-sans',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by subpath: Metro bundles every export of the package root.',
}));

module.exports = defineConfig([
  globalIgnores(['dist', 'output', 'android', 'ios', '**/.expo', 'assets/catalog']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-nested-ternary': 'error',
      'react/jsx-no-leaked-render': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['createStyles'] },
      ],
    },
  },
  {
    files: ['src/**', 'dev/**', 'App.tsx', 'dependencies.ts', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      ...hermesRules,
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-imports': ['error', { paths: packageRootImports }],
    },
  },
  prettierConfig,
]);
