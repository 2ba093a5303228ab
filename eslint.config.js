const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const tests = ['**/*.test.*', 'test/**'];

/** Each folder may import only from those before it. */
const LAYERS = [
  'domain',
  'constants',
  'utils',
  'storage',
  'widget',
  'state',
  'hooks',
  'components',
  'screens',
  'navigation',
];

/** The same holds for the subjects in src/domain. */
const SUBJECTS = ['values', 'scales', 'document', 'grades', 'timetable', 'reading', 'importing'];

const zonesInOrder = (parent, folders) =>
  folders.slice(0, -1).map((folder, index) => ({
    target: `${parent}/${folder}`,
    from: folders.slice(index + 1).map((later) => `${parent}/${later}`),
  }));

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
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...zonesInOrder('src', LAYERS),
            ...zonesInOrder('src/domain', SUBJECTS),
            { target: 'src/types', from: 'src', except: ['types'] },
            {
              target: 'src/components/UI',
              from: 'src/state',
              message: 'Primitives read no store.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/{hooks,components,screens,navigation}/**'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/state/*'],
              importNames: [
                'docStore',
                'commitEdit',
                'commitEditWithUndo',
                'commitSave',
                'commitFollowUp',
              ],
              message: 'A change to the document is an action in src/state.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'expo*', '@react*', '@expo*', 'zustand*'] },
      ],
    },
  },
]);
