const sharedConfig = {
  // The same alias as in tsconfig.json.
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

/** @type {import('jest').Config} */
module.exports = {
  globalSetup: './dev/core/jestGlobalSetup.js',
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['**/__tests__/**/*.test.ts'],
    },
  ],
};
