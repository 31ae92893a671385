module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    test: {
      // Jest loads every module again for each test file. Lazy imports skip the unused ones.
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
      // Metro implements `import()` in the app, and Jest does not.
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  },
};
