import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const DEV_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test)/',
  message: 'Production code must not import dev/ or test/.',
};
const HTTP_AND_DATABASE_IMPORTS = {
  regex: '^(hono|@hono/|drizzle-orm|pg$)|/(db|http)/|/(tables|contract|routes)\\.ts$',
  message: 'gtfs/, streets/ and planner/ must not import HTTP or database code.',
};
const TEST_FILES = ['**/*.test.ts', '**/testing/**'];

export default defineConfig(
  { ignores: ['**/dist', 'admin/api/generated.ts'] },
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  {
    files: ['src/**'],
    ignores: ['src/config.ts', ...TEST_FILES],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'process', property: 'env', message: 'Read process.env in config.ts only.' },
      ],
    },
  },
  {
    files: ['src/{gtfs,streets,planner}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, HTTP_AND_DATABASE_IMPORTS] }],
    },
  },
);
