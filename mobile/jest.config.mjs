import { createRequire } from 'node:module';
import { join } from 'node:path';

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
  rootDir: import.meta.dirname,
  testMatch: ['<rootDir>/tests/phone/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/tests/phone/harness/setUp.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$': join(
      import.meta.dirname,
      '../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    ),
    // Jest has no native networking, so requests go through Node's.
    '^axios$': createRequire(import.meta.url).resolve('axios'),
  },
});

export default {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/tests/phone/harness/startServer.mjs',
  globalTeardown: '<rootDir>/tests/phone/harness/stopServer.mjs',
  testTimeout: 120_000,
};
