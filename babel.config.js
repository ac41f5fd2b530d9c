// Metro assumes this preset, but jest-expo's iOS and Android projects need it spelt out.
module.exports = { presets: ['babel-preset-expo'] };
