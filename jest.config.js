const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch: ['**/__tests__/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/teardown.ts', '<rootDir>/test/setup.ts'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('.pnpm|', '@tamagui|'),
  ),
});

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
