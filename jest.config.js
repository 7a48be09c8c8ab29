// A zone with daylight saving, so that the date tests mean the same on every machine.
process.env.TZ = 'America/New_York';

const babelTransform = {
  '\\.[jt]sx?$': [
    'babel-jest',
    { caller: { name: 'metro', bundler: 'metro', platform: 'ios', supportsReactCompiler: true } },
  ],
};
const roots = ['src', 'scripts', 'test', 'content'].map((directory) => `<rootDir>/${directory}`);

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      roots,
      transform: babelTransform,
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/src/platform/'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpNode.ts'],
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      roots,
      transform: babelTransform,
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['**/*.test.tsx', '**/src/platform/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpNative.ts'],
    },
  ],
};
