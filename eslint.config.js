const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{js,jsx}'];

// Device and network SDKs, which only src/services may import.
const SDK_PATTERNS = [
  'firebase',
  'firebase/*',
  '@rnmapbox/*',
  '@sentry/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-google-signin/*',
  'expo-*',
  '!expo-image',
  '!expo-status-bar',
];

function restrictLayer(target, forbiddenLayers) {
  return { target: `./src/${target}`, from: forbiddenLayers.map((layer) => `./src/${layer}`) };
}

const VIEW_LAYERS = ['screens', 'navigation', 'components', 'hooks'];

module.exports = defineConfig([
  globalIgnores(['dist/', '.cache/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
    },
  },
  {
    files: ['*.js', '{.ci,assets,benchmarks,dev,functions,plugins,tests,training}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: [...TEST_FILES, 'tests/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['index.js', 'src/**', 'functions/**', 'training/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.js', './src', './functions'], from: ['./dev', './tests'] },
            { target: './src', from: './functions', except: ['./shared'] },
            { target: './functions/shared', from: ['./src', './functions/src', './node_modules'] },
            restrictLayer('screens', ['services', 'navigation']),
            restrictLayer('components', ['screens', 'navigation', 'services']),
            restrictLayer('hooks', ['screens', 'navigation', 'services']),
            restrictLayer('sync', [...VIEW_LAYERS, 'services']),
            restrictLayer('store', [...VIEW_LAYERS, 'services', 'sync']),
            restrictLayer('utils', [...VIEW_LAYERS, 'services', 'sync', 'store']),
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/services/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: SDK_PATTERNS }] },
  },
]);
