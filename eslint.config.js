const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const tests = ['**/*.test.*', 'test/**'];

module.exports = defineConfig([
  { ignores: ['dist', 'build', 'android', 'ios', '.expo'] },
  expo,
  {
    files: ['*.js', 'plugins/**', 'scripts/**', 'bench/**', 'e2e/**', ...tests],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
    },
  },
  {
    files: ['src/domain/**', 'src/types/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'expo*', '@react*', '@expo*', 'zustand*'] },
      ],
    },
  },
]);
