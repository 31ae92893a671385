const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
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

function createIntegrationProject(platform) {
  return {
    ...baseProject,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // The same transform as the app's build, so that tests run the React Compiler's output.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupIntegration.ts'],
    testMatch: ['<rootDir>/tests/integration/**/*.test.ts?(x)'],
  };
}

module.exports = {
  // With a cold cache, a file's first test also transforms React Native's lazily loaded modules.
  testTimeout: 300_000,
  watchman: false,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    { ...baseProject, displayName: 'unit', testMatch: ['<rootDir>/tests/unit/**/*.test.ts'] },
    createIntegrationProject('ios'),
    createIntegrationProject('android'),
  ],
};
