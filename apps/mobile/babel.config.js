module.exports = (api) => ({
  // Jest evaluates every module again for each test file, so there a module loads on first use.
  presets: [["babel-preset-expo", api.env("test") ? { lazyImports: () => true } : {}]],
});
