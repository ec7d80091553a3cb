import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import { configs as typescriptConfigs } from 'typescript-eslint';

/** The directories that each source directory may import from, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'lib', 'shared'],
  components: ['hooks', 'lib', 'shared'],
  hooks: ['lib', 'shared'],
  lib: ['shared'],
  server: ['drizzle', 'shared'],
  drizzle: ['shared'],
  shared: [],
};
const DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'tests', 'bench', 'scripts'];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowed]) => ({
  target,
  from: DIRECTORIES.filter((directory) => directory !== target && !allowed.includes(directory)),
}));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.tmp', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    settings: {
      'import/ignore': ['node_modules'],
      // Absolute, because dev/ has its own package.json and no node_modules.
      'import/external-module-folders': [`${import.meta.dirname}/node_modules`],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: 'server/core', from: 'server', except: ['./core'] }] },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['tests/**'],
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  // Stand-ins implement asynchronous interfaces with synchronous browser calls.
  { files: ['dev/preview/**'], rules: { '@typescript-eslint/require-await': 'off' } },
  // Playwright requires a destructuring pattern as a fixture's first parameter.
  {
    files: ['tests/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
);
