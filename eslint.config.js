import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const app = (...folders) => folders.map((folder) => `./mobile/src/${folder}`);
const LOGIC_FOLDERS = ['api', 'db', 'search', 'sync'];

/** Data goes one way: screen → hook → db → SQLite, and only sync moves records through api. */
const FLOW_ZONES = [
  { target: app('screens', 'components', 'navigation'), from: app('api'), message: 'Go through a hook.' },
  {
    target: app('screens', 'components', 'navigation'),
    from: app('db/sql.ts', 'db/records.ts', 'db/library.ts'),
    message: 'Go through a hook.',
  },
  { target: app('hooks', 'store', 'platform'), from: app('screens', 'components') },
  { target: app('components'), from: app('screens') },
  { target: app('db', 'search'), from: app('api', 'sync') },
  {
    target: app(...LOGIC_FOLDERS),
    from: app('screens', 'components', 'hooks', 'store', 'platform', 'navigation', 'editor', 'theme', 'i18n'),
    message: 'This code also runs under Node: take what it needs as an argument.',
  },
  { target: './shared/src', from: ['./server', './mobile'] },
  { target: './server/src', from: './mobile' },
  { target: './mobile/src', from: './server' },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/generated', '**/.expo', 'mobile/{android,ios}', 'data', '**/test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  { languageOptions: { globals: globals.node } },
  { files: ['mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['{shared,server,mobile}/src/**/*.{ts,tsx}', 'scripts/**/*.ts'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: FLOW_ZONES }],
    },
  },
  {
    files: ['shared/src/**', `mobile/src/{${LOGIC_FOLDERS}}/**`],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', 'node:*'] }],
    },
  },
);
