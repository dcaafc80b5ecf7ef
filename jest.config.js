const ESBUILD_TRANSFORMER = '<rootDir>/dev/testing/esbuildTransformer.js';

const modulePathIgnorePatterns = ['<rootDir>/build/'];

/** Screen tests run the code as the phone gets it: for one platform, after React Compiler. */
function createScreenProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    displayName: platform,
    modulePathIgnorePatterns,
    testMatch: ['**/__tests__/**/*.test.tsx', `**/__tests__/**/*.test.${platform}.ts`],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      '^(?!.*node_modules).*\\.tsx?$': [
        transformer,
        { caller: { ...caller, supportsReactCompiler: true } },
      ],
      'node_modules/react-native-(reanimated|gesture-handler|screens)/(src|lib)/.*\\.[jt]sx?$':
        ESBUILD_TRANSFORMER,
      ...preset.transform,
    },
    // expo-router ships compiled.
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns,
      '/node_modules/expo-router/build/',
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpScreenTests.js'],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  globalSetup: './dev/testing/globalSetup.js',
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      modulePathIgnorePatterns,
      testMatch: ['**/__tests__/**/*.test.ts'],
      transform: { '\\.ts$': ESBUILD_TRANSFORMER },
      // The alias of tsconfig.json.
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
