module.exports = {
  presets: ['babel-preset-expo'],
  // Metro implements `import()` for the app, and Jest has nothing that does.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
