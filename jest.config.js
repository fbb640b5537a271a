// Packages that publish untranspiled ES modules or JSX.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@sentry',
  'firebase',
  '@firebase',
  '@rnmapbox',
  '@shopify/flash-list',
];

const IGNORED_DIRECTORIES = ['/node_modules/', '<rootDir>/.cache/', '<rootDir>/dist/'];

const nodeProject = {
  testEnvironment: '<rootDir>/tests/support/NodeEnvironment.js',
  modulePathIgnorePatterns: IGNORED_DIRECTORIES.slice(1),
  transform: { '\\.jsx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
};

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.jsx'],
    modulePathIgnorePatterns: IGNORED_DIRECTORIES.slice(1),
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPhoneTests.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  };
}

// `*.test.js` runs in Node. `*.test.jsx` runs under jest-expo, once for each phone platform.
module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.js'],
      testPathIgnorePatterns: [...IGNORED_DIRECTORIES, '<rootDir>/tests/(rules|integration)/'],
    },
    {
      ...nodeProject,
      displayName: 'emulators',
      testMatch: ['<rootDir>/tests/(rules|integration)/**/*.test.js'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
