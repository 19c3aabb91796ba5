const { availableParallelism } = require('node:os');

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// A zone behind UTC with daylight saving time exposes calendar dates that pass through UTC.
process.env.TZ = 'America/Denver';

const UNTRANSPILED_PACKAGES = ['sonner-native', '@shopify/flash-list'];
const ADAPTER_TESTS = '<rootDir>/src/device/**/*.test.ts?(x)';
const ACCEPTANCE_TESTS = '<rootDir>/test/acceptance/**/*.test.tsx';

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

function createNativeProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    moduleNameMapper,
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts', '<rootDir>/test/setupNative.ts'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  // The first test of a file transpiles every route when the Jest cache is cold.
  testTimeout: 120_000,
  // Jest's default leaves one core idle, which doubles the run time on two cores.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/device/'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
      moduleNameMapper,
    },
    createNativeProject('ios', ['<rootDir>/**/*.test.tsx', ADAPTER_TESTS]),
    createNativeProject('android', [ACCEPTANCE_TESTS, ADAPTER_TESTS]),
  ],
};
