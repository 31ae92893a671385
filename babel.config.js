module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    // Jest loads every module again for each test file. Lazy imports skip the unused ones.
    test: { presets: [['babel-preset-expo', { lazyImports: () => true }]] },
  },
};
