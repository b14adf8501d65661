const { availableParallelism } = require('node:os');

const UNTRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  'cheap-ruler',
  'd3-',
  'react-error-boundary',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${UNTRANSPILED_PACKAGE_PREFIXES.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

const transform = { '\\.(mjs|[jt]sx?)$': 'babel-jest' };

const nodeProject = {
  testEnvironment: 'node',
  transform,
  transformIgnorePatterns,
  // Global lookups are slow in Jest's sandbox, and the engine calls Math on every sample.
  sandboxInjectedGlobals: ['Math'],
};

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 60_000,
  // The default on 2 cores is one worker, which takes about half as long again.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    {
      ...nodeProject,
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(geodata|release)/'],
    },
    {
      ...nodeProject,
      displayName: 'geodata',
      testMatch: ['<rootDir>/test/geodata/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'release',
      testMatch: ['<rootDir>/test/release/**/*.test.ts'],
    },
    {
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      testEnvironment: '<rootDir>/test/jest/environment.js',
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/jest/setup.js'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns,
    },
  ],
};
