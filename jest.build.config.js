module.exports = {
  displayName: 'build',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/tests/build/**/*.test.ts'],
  // Each file starts Metro or prebuild, which use every core themselves.
  maxWorkers: 1,
  testTimeout: 900_000,
};
