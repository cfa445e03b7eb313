import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const UNSHIPPED_CODE = { regex: '^(\\.\\./)+(dev|test|bench)/', message: 'Shipped code imports only src.' };
const NATIVE_ADAPTERS = { regex: '/api/native(/|$)', message: 'Only index.js imports the native adapters.' };
const UI_PACKAGES = { regex: '^@?react($|-native|-navigation)', message: 'This layer has no UI.' };
const REDUX_PACKAGES = {
  regex: '^(@reduxjs/|react-redux|redux)',
  message: 'This layer has no store access.',
};

function restrictImports(files, forbiddenDirectories, forbiddenPatterns) {
  const directoryPatterns = forbiddenDirectories.map((directory) => ({
    regex: `^(\\.\\./)+${directory}/`,
    message: `${files} must not import src/${directory}.`,
  }));
  const patterns = [UNSHIPPED_CODE, NATIVE_ADAPTERS, ...directoryPatterns, ...forbiddenPatterns];
  return { files: [files], ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const MISSING_ON_HERMES = 'Hermes does not implement it.';

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'test/fixtures']),
  js.configs.recommended,
  { rules: { eqeqeq: 'error', 'no-eval': 'error', 'no-new-func': 'error', 'no-nested-ternary': 'error' } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'structuredClone', 'crypto'].map((name) => ({ name, message: MISSING_ON_HERMES })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'RelativeTimeFormat', message: MISSING_ON_HERMES },
        { object: 'Intl', property: 'NumberFormat', message: 'It throws on a bigint on Android.' },
      ],
    },
  },
  restrictImports('src/*.tsx', [], []),
  restrictImports('src/utils/**', ['api', 'redux', 'component', 'views'], [UI_PACKAGES, REDUX_PACKAGES]),
  restrictImports('src/api/**', ['redux', 'component', 'views'], [REDUX_PACKAGES]),
  restrictImports('src/redux/**', ['component', 'views'], [UI_PACKAGES]),
  restrictImports('src/component/**', ['api', 'redux', 'views'], [REDUX_PACKAGES]),
  restrictImports('src/views/**', [], []),
);
