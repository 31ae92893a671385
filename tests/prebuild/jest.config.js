module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/tests/prebuild'],
  testTimeout: 300_000,
  watchman: false,
};
