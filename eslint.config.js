import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', '.ci/**'];

const DEV_IMPORT = {
  regex: '(^|/)(dev|bench|e2e|test)/',
  message: 'Entry points inject stand-ins.',
};
const APP_IMPORT = {
  regex: '^(@pos/|(\\.\\./)+)app(/|$)',
  message: 'Share code through contract.',
};
const SERVER_IMPORT = {
  regex: '^(@pos/|(\\.\\./)+)server(/|$)',
  message: 'Share code through contract.',
};
const CONNECTOR_IMPORT = {
  regex: '(^|/)connectors/',
  message: 'server/main.ts injects connectors.',
};
const ANDROID_IMPORT = { regex: '(^|/)android(/|$)', message: 'app/index.ts injects the Device.' };

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.dev',
    'app/android',
    'test-results',
    '**/*.generated.ts',
  ]),
  js.configs.recommended,
  {
    files: ['{app,dev/browser}/**/*.{js,ts,tsx}'],
    extends: [expo],
    // The type checker resolves imports, and does so faster.
    rules: { 'import/namespace': 'off', 'import/no-unresolved': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'vitest.config.ts'],
    extends: [typescript.configs.strictTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['{app,server,contract}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-globals': ['error', '__DEV__'] },
  },
  restrictImports(['contract/**/*.ts'], [DEV_IMPORT, APP_IMPORT, SERVER_IMPORT]),
  restrictImports(['server/**/*.ts'], [DEV_IMPORT, APP_IMPORT]),
  restrictImports(['server/{src,admin}/**/*.ts'], [DEV_IMPORT, APP_IMPORT, CONNECTOR_IMPORT]),
  restrictImports(['app/**/*.{ts,tsx}'], [DEV_IMPORT, SERVER_IMPORT]),
  restrictImports(['app/src/**/*.{ts,tsx}'], [DEV_IMPORT, SERVER_IMPORT, ANDROID_IMPORT]),
);
