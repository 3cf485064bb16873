const createProject = (platform, testPathIgnorePatterns) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.js'],
  testPathIgnorePatterns: ['/node_modules/', ...testPathIgnorePatterns],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.js'],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|immer|react-redux|@reduxjs|yaml))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  testTimeout: 120_000,
  // Each test file loads the whole app, and a worker's heap grows with every one.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject('android', []),
    // Code with no user interface does not depend on the platform.
    createProject('ios', ['<rootDir>/(locales|store|theme|utils)/']),
  ],
};
