import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import unusedImports from 'eslint-plugin-unused-imports';
import tseslint from 'typescript-eslint';

const appSource = 'apps/mobile/src';
const testFiles = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'apps/mobile/tests/**'];

/** A directory may import only from those after it. */
const layers = [
  'startup',
  'navigation',
  'screens',
  'features',
  'api',
  'auth',
  'services',
  'components',
  'theme',
  'i18n',
  'lib',
];

const layerZones = layers.slice(1).map((layer, index) => ({
  target: `${appSource}/${layer}`,
  from: layers.slice(0, index + 1).map((higherLayer) => `${appSource}/${higherLayer}`),
}));

const entryPointZones = [
  { target: [appSource, 'apps/mobile/index.tsx'], from: ['apps/mobile/dev', 'apps/mobile/tests'] },
  {
    target: [
      `${appSource}/App.tsx`,
      ...layers.filter((layer) => layer !== 'services').map((layer) => `${appSource}/${layer}`),
    ],
    from: `${appSource}/services/native`,
  },
];

const missingInHermes = ['Segmenter', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
  object: 'Intl',
  property,
  message: 'Hermes does not implement it.',
}));

export default defineConfig(
  globalIgnores(['**/dist', '**/generated', '**/.expo', 'e2e/test-results']),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'simple-import-sort': simpleImportSort, 'unused-imports': unusedImports },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-nested-ternary': 'error',
      'simple-import-sort/imports': 'error',
      'unused-imports/no-unused-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: [`${appSource}/**/*.{ts,tsx}`, 'apps/mobile/index.tsx'],
    ignores: testFiles,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...layerZones, ...entryPointZones] },
      ],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'crypto',
        'document',
        'localStorage',
        'location',
        'navigator',
        'window',
      ],
      'no-restricted-properties': ['error', ...missingInHermes],
    },
  },
  {
    files: [...testFiles, '**/*.{js,mjs}', 'tools/**'],
    extends: [tseslint.configs.disableTypeChecked],
  },
  {
    files: [...testFiles, '**/*.{js,mjs}'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
