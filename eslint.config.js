const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

// A layer may import only the layers listed after it.
const LAYERS = [
  'app',
  'features',
  'components',
  'state',
  'storage',
  'services',
  'localization',
  'theme',
  'data',
  'figure',
  'domain',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `src/${layer} must not import a layer above it.`,
}));

const featureZones = readdirSync('src/features').map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'A feature must not import another feature. Move shared code to src/components.',
}));

const toolingZone = {
  target: './src',
  from: ['./dev', './test'],
  message: 'src must not import dev or test.',
};

const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'crypto', property: 'getRandomValues' },
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];

// Metro does not tree-shake, so a root import bundles the whole package.
const IMPORT_BY_PATH_PACKAGES = [
  'lucide-react-native',
  'date-fns',
  'date-fns/locale',
  'react-native-calendars',
  '@expo-google-fonts/inter',
];

module.exports = defineConfig([
  { ignores: ['dist', '**/.expo', 'test-results', '**/expo-env.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
        },
      ],
      // TypeScript checks these, and each one parses every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js', '**/*.mjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    // Module augmentation requires an interface.
    ignores: ['src/localization/resourceTypes.ts'],
    rules: { '@typescript-eslint/consistent-type-definitions': ['error', 'type'] },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**', '**/*.test.*'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'max-lines': ['error', 400],
    },
  },
  {
    files: ['src/**/*.ts', 'src/**/*.tsx'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, toolingZone] },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'process'],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: 'Hermes lacks it.' })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'ExportAllDeclaration', message: 'Barrel files are not allowed.' },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: IMPORT_BY_PATH_PACKAGES.map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import the module by its own path.',
          })),
        },
      ],
    },
  },
  {
    files: ['test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': ['error', { name: 'it', message: 'Use `test`.' }],
      'no-restricted-imports': [
        'error',
        { name: 'vitest', importNames: ['it'], message: 'Use `test`.' },
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          callees: { exclude: ['t', 'format\\w+'] },
          'jsx-attributes': {
            include: [
              '.*[lL]abel',
              '.*[tT]itle',
              '.*[hH]int',
              'placeholder',
              'message',
              'detail',
              'error',
            ],
          },
        },
      ],
    },
  },
]);
