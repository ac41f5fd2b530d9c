module.exports = {
  // Metro assumes this preset, but jest-expo's iOS and Android projects need it spelt out.
  presets: ['babel-preset-expo'],
  // Jest cannot run `import()` as it stands.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
