/** Packages that ship ES modules or Flow, and so go through Babel like our own code. */
const UNTRANSPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  '@sentry/react-native',
  '@shopify/flash-list',
  'standard-navigation',
  'uuid',
];

const project = (platform, testMatch) => ({
  displayName: platform,
  testMatch,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/testing'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/testing/native-mocks.js'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    // The Node builds, so that tests can reach a real server.
    '^axios$': require.resolve('axios'),
    '^ws$': require.resolve('ws'),
    '^lucide-react-native/icons/(.*)$': require
      .resolve('lucide-react-native/icons/truck')
      .replace(/truck\.js$/, '$1.js'),
  },
});

module.exports = {
  // Plain logic is the same on both, so only what renders or asks for the platform runs twice.
  projects: [
    project('ios', ['**/*.test.{ts,tsx}']),
    project('android', ['**/*.test.tsx', '**/*.platforms.test.ts']),
  ],
  testTimeout: 60_000,
};
