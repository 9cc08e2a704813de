const { readdirSync } = require('node:fs');

const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const FEATURE_NAMES = readdirSync('src/features');
const SHARED_DIRECTORIES = readdirSync('src', { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && !['features', 'navigation'].includes(entry.name))
  .map((entry) => `./src/${entry.name}`);

const IMPORT_ZONES = [
  {
    target: ['./src', './index.js'],
    from: ['./dev', './test'],
    message: 'The app imports nothing from dev/ or test/.',
  },
  {
    target: SHARED_DIRECTORIES,
    from: ['./src/features', './src/navigation'],
    message: 'Shared code imports no feature.',
  },
  ...FEATURE_NAMES.map((name) => ({
    target: [
      './src/navigation',
      ...FEATURE_NAMES.filter((other) => other !== name).map((other) => `./src/features/${other}`),
    ],
    from: `./src/features/${name}`,
    except: ['./index.js'],
    message: 'Import another feature only through its index.js.',
  })),
];

const MISSING_IN_HERMES = [
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'Segmenter' },
  { property: 'formatRange' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not have it.' }));

module.exports = defineConfig([
  { ignores: ['dist', 'server', '**/.expo', 'src/api/schema.d.ts'] },
  expoConfig,
  prettierConfig,
  { rules: { 'no-empty-pattern': 'error', 'import/no-named-as-default-member': 'off' } },
  {
    files: ['index.js', 'src/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import lucide-react-native/icons/<name>: the barrel adds 2.7 MB.',
        },
      ],
    },
  },
  {
    files: ['*.js', 'dev/**', 'plugins/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/*.test.js', 'test/support/**'], languageOptions: { globals: globals.jest } },
]);
