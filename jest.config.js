const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  '@sentry/react-native',
  '@gorhom',
  'react-error-boundary',
  'supercluster',
  'kdbush',
  'rettime',
  'until-async',
  '@open-draft',
  'msw/node_modules',
];

function createProject(platform, roots) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // Jest has no XMLHttpRequest, so axios and msw meet on Node's HTTP module.
      '^axios$': require.resolve('axios'),
      '^msw/node$': '<rootDir>/node_modules/msw/lib/node/index.js',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    clearMocks: true,
  };
}

// The phone is in another zone than every club, which exposes code that depends on the device's.
process.env.TZ = 'America/New_York';

module.exports = {
  // Android repeats only what can differ by platform: rendering each route, and native calls.
  projects: [
    createProject('ios', ['<rootDir>/tests']),
    createProject('android', ['<rootDir>/tests/platform']),
  ],
  // The default leaves one core idle, which on two cores runs the files one at a time.
  maxWorkers: '100%',
  testTimeout: 90_000,
};
