const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@iconify-icons',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'color',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'fast-check',
  'gifted-charts-core',
  'htmlparser2',
  'immer',
  'pure-rand',
  'react-redux',
  'standard-navigation',
];

const baseProject = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The React Native build of axios requires XMLHttpRequest, which Node does not provide.
    '^axios$': require.resolve('axios'),
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createIntegrationProject(platform, directoryGlob) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    ...baseProject,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // As in the app's build, the React Compiler transforms the project's source and no package.
    transform: {
      '/node_modules/.+\\.[jt]sx?$': ['babel-jest', { caller: { ...caller, isNodeModule: true } }],
      '\\.[jt]sx?$': ['babel-jest', { caller }],
    },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupIntegration.ts'],
    testMatch: [`<rootDir>/tests/integration/${directoryGlob}/**/*.test.ts?(x)`],
  };
}

module.exports = {
  // With a cold cache, a file's first test also transforms the lazily loaded modules.
  testTimeout: 300_000,
  maxWorkers: '100%',
  watchman: false,
  workerIdleMemoryLimit: '1500MB',
  // On a busy machine, a worker with no open handle can take over the default 500 ms to exit.
  workerGracefulExitTimeout: 5000,
  projects: [
    { ...baseProject, displayName: 'unit', testMatch: ['<rootDir>/tests/unit/**/*.test.ts'] },
    createIntegrationProject('ios', '*'),
    // Only the device adapters branch on the platform.
    createIntegrationProject('android', '{acceptance,adapters}'),
  ],
};
