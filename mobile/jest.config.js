const { join } = require('node:path');

/** Packages that ship only ES modules, or JSX. */
const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@10play',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/tests/phone/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/tests/phone/harness/setUp.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$': join(
      __dirname,
      '../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    ),
    // Jest has no native networking, so requests go through Node's.
    '^axios$': require.resolve('axios'),
  },
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/tests/phone/harness/startServer.js',
  globalTeardown: '<rootDir>/tests/phone/harness/stopServer.js',
  testTimeout: 120_000,
};
