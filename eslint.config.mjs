import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

// Top layer first. A folder imports only from the rows below its own.
const APP_LAYERS = [
  ['boot'],
  ['navigation'],
  ['screens'],
  ['features'],
  ['data'],
  ['live'],
  ['api'],
  ['auth'],
  ['device'],
  ['ui'],
  ['theme', 'i18n'],
  ['utils'],
];
const BACKEND_LAYERS = [
  ['cli'],
  ['controller', 'jobs'],
  ['service'],
  ['repository', 'gateway'],
  ['security', 'db'],
  ['config'],
  ['model'],
];
const CORE_LAYERS = [['rules'], ['contracts']];

const SQL_PACKAGES = {
  regex: '^(drizzle-orm|pg$|@electric-sql)',
  message: 'SQL lives in repository/ and db/.',
};
const STORAGE_FOLDERS = { regex: '^(\\.\\./)+(repository|db)/', message: 'Call a service.' };
const HTTP_PACKAGES = { regex: '^@?fastify', message: 'Fastify stays in controller/.' };
const BACKEND_BANS = {
  controller: [SQL_PACKAGES, STORAGE_FOLDERS],
  jobs: [SQL_PACKAGES, STORAGE_FOLDERS, HTTP_PACKAGES],
  service: [SQL_PACKAGES, HTTP_PACKAGES],
  repository: [HTTP_PACKAGES],
};
const NO_BACKEND = { regex: '^@gym/(backend|mobile)', message: 'Use the contracts in @gym/core.' };

const TESTS = ['**/__tests__/**', 'e2e/**'];

function importsRunDown(root, layers, bansFor) {
  return layers.flatMap((row, depth) =>
    row.map((folder) => {
      const closed = layers
        .slice(0, depth + 1)
        .flat()
        .filter((name) => name !== folder);
      const upward = {
        regex: `^(\\.\\./)+(${closed.join('|')})(/|$)`,
        message: `${folder}/ imports only from the layers below it.`,
      };
      const patterns = [...(closed.length > 0 ? [upward] : []), ...bansFor(folder)];
      return {
        files: [`${root}/${folder}/**`],
        ignores: TESTS,
        rules: { 'no-restricted-imports': ['error', { patterns }] },
      };
    }),
  );
}

export default tseslint.config(
  { ignores: ['**/dist/', '**/.expo/', '**/.build/', '**/.cache/', 'apps/mobile/{ios,android}/'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'no-undef': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      'no-console': 'error',
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: ['**/*.js', ...TESTS], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  importsRunDown('apps/mobile/src', APP_LAYERS, () => [NO_BACKEND]),
  importsRunDown('apps/backend/src', BACKEND_LAYERS, (folder) => BACKEND_BANS[folder] ?? []),
  importsRunDown('packages/core/src', CORE_LAYERS, () => [NO_BACKEND]),
  {
    files: ['apps/gym-simulator/src/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_BACKEND] }] },
  },
  prettier,
);
