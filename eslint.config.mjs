import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import tseslint from 'typescript-eslint';

/** Top to bottom: a folder imports only from those after it. */
const LAYERS = [
  'native',
  'navigation',
  'screens',
  'hooks',
  'components',
  'contexts',
  'store',
  'pdf',
  'services',
  'theme',
  'shared',
];
const ALSO_CLOSED_TO = {
  native: LAYERS.filter(layer => !['native', 'services', 'theme'].includes(layer)),
  components: ['store'],
};
const NEVER_SHIPPED = ['dev', 'test', 'bench'];
const NATIVE_ONLY_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo-clipboard',
  'expo-crypto',
  'expo-image-manipulator',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-image-crop-picker',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-mmkv-storage',
  'react-native-pdf',
  'react-native-share',
];
const INTL_MISSING_ON_HERMES = [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/test/**'];

const closedFolders = folders => ({
  regex: `^(\\.\\./)+(${folders.join('|')})(/(?!params$)|$)`,
  message: 'That folder sits above this one. See docs/architecture.md.',
});

const AREAS = readdirSync(new URL('screens', import.meta.url));
const INSIDE_ANOTHER_AREA = {
  regex: `^(\\.\\./)+(${AREAS.join('|')})/[^/]+/`,
  message: 'An area shares only its top-level files. See docs/architecture.md.',
};

const layerBoundary = (layer, index) => ({
  files: [`${layer}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: 'lucide-react-native',
            allowTypeImports: true,
            message: 'Import each icon from lucide-react-native/icons/<name>.',
          },
          { name: 'date-fns', message: 'Import each function from date-fns/<name>.' },
          ...(layer === 'native' ? [] : NATIVE_ONLY_LIBRARIES),
          ...(layer === 'shared' ? ['react', 'react-native', '@nestjs/common'] : []),
        ],
        patterns: [
          closedFolders([
            ...LAYERS.slice(0, index),
            ...(ALSO_CLOSED_TO[layer] ?? []),
            ...NEVER_SHIPPED,
            'server',
          ]),
          ...(layer === 'screens' ? [INSIDE_ANOTHER_AREA] : []),
        ],
      },
    ],
  },
});

const missingOnHermes = { message: 'Hermes lacks this.' };

export default defineConfig(
  globalIgnores(['**/dist', '.cache', '.data', 'ios', 'android', 'test-results']),
  js.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  ...LAYERS.map(layerBoundary),
  {
    files: LAYERS.map(layer => `${layer}/**`),
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', 'Buffer', 'crypto', 'document', 'window', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', ...missingOnHermes },
        { property: 'formatToParts', ...missingOnHermes },
        { object: 'Object', property: 'groupBy', ...missingOnHermes },
        { object: 'Map', property: 'groupBy', ...missingOnHermes },
        ...INTL_MISSING_ON_HERMES.map(property => ({
          object: 'Intl',
          property,
          ...missingOnHermes,
        })),
      ],
    },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', 'document', 'window'],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            closedFolders([...LAYERS.filter(layer => layer !== 'shared'), ...NEVER_SHIPPED]),
          ],
        },
      ],
    },
  },
  {
    files: TESTS.map(pattern => [pattern, '**/*.{ts,tsx}']),
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
);
