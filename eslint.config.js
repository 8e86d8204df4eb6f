const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

// A directory imports only from the layers listed after its own.
const IMPORT_LAYERS = [
  ['dev', 'test', 'bench', 'scripts'],
  ['src/app'],
  ['src/features/calendar', 'src/features/settings', 'src/features/help'],
  ['src/features/backup'],
  ['src/features/reminders'],
  ['src/notifications'],
  ['src/features/recurrence', 'src/features/contacts', 'src/features/melodies'],
  ['src/shared'],
];

const [toolingDirectories, ...sourceLayers] = IMPORT_LAYERS;
const importZones = sourceLayers.flatMap((layer, layerIndex) =>
  layer.map((target) => ({
    target,
    from: [...toolingDirectories, ...sourceLayers.slice(0, layerIndex + 1).flat()].filter(
      (directory) => directory !== target,
    ),
    message: 'Imports point one way; see docs/architecture.md.',
  })),
);

module.exports = defineConfig([
  globalIgnores(['android', 'ios', '**/dist', '**/.expo', 'test-results']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
    },
  },
  {
    files: ['src/**/*.{js,jsx}', 'index.js'],
    rules: {
      'no-console': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...importZones, { target: 'index.js', from: toolingDirectories }] },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Text', 'TextInput'],
              message: 'Use Typography or Input from src/shared/components.',
            },
            {
              name: 'lucide-react-native',
              message: "The barrel adds 2.6 MB; import 'lucide-react-native/icons/<name>'.",
            },
          ],
          patterns: [
            {
              regex: '^\\..*/[^.]+$',
              message: 'Add the file extension, so that plain Node can load the module.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.config.js', '{bench,plugins,scripts,test}/**/*.{js,jsx,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**/*.{js,jsx}'],
    ignores: ['test/e2e/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }],
    },
  },
]);
