// Screen tests run once as each phone. Everything else runs under Vitest or Playwright.
export default {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/screens'],
    testMatch: ['**/*.test.tsx'],
    // The app's own files go through the React Compiler, as they do in the shipped bundles.
    transform: {
      '^(?!.*node_modules).*/(app|src)/.+\\.tsx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/nativeModules.ts'],
  })),
};
