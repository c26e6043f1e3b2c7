const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|dist[^/]*)/'],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/{app,services}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupJest.ts'],
  };
}

const rulesProject = {
  ...sharedOptions,
  displayName: 'rules',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/tests/{domain,store,content,tooling}/**/*.test.ts'],
  transform: {
    '\\.m?[jt]sx?$': 'babel-jest',
    '\\.(png|webp)$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
  // These packages are published as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!(d3-[a-z-]+|internmap)/)'],
};

module.exports = {
  projects: [rulesProject, createPlatformProject('ios'), createPlatformProject('android')],
  // The first render in a file also transforms React Native when the cache is cold.
  testTimeout: 120_000,
};
