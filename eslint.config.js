const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const noLiteralText = require('./scripts/noLiteralText');

// A folder may import only what stands after it.
const LAYERS = [
  'src/shell',
  'src/navigation',
  'src/screens',
  'src/features',
  'src/map',
  'src/ui',
  'src/hooks',
  'src/theme',
  'src/services',
  'src/presenters',
  'src/i18n',
  'src/store',
  'src/lib',
  'contract',
];
const FEATURES = [
  'frame',
  'cockpit',
  'settings',
  'logbook',
  'safety',
  'ais',
  'plan',
  'routes',
  'weather',
  'places',
  'chart',
  'vessel',
  'files',
].map((subject) => `src/features/${subject}`);
const VIEWS = LAYERS.slice(0, LAYERS.indexOf('src/services'));
const LOGIC = LAYERS.slice(VIEWS.length);

const oneWay = (folders) =>
  folders.slice(1).map((target, index) => ({ target, from: folders.slice(0, index + 1) }));

const zones = [
  ...oneWay(LAYERS),
  ...oneWay(FEATURES),
  { target: LAYERS, from: ['src/device', 'server'] },
  { target: 'src/device', from: [...VIEWS, 'src/services', 'src/store'] },
  { target: 'server', from: 'src' },
  { target: ['index.ts', 'src', 'contract', 'server'], from: ['dev', 'test', 'bench', 'scripts'] },
];

const missingInHermes = [
  { property: 'toSorted', message: 'Hermes lacks it: copy, then sort.' },
  { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
  ...['getTimezoneOffset', 'getHours', 'setHours', 'getDate', 'getDay'].map((property) => ({
    property,
    message: 'Hermes keeps the zone that the app started in: use src/lib/zone.ts.',
  })),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(
    (property) => ({ object: 'Intl', property, message: 'Hermes lacks it.' }),
  ),
];

const staleInMemo = {
  name: 'react',
  importNames: ['useEffectEvent'],
  message: 'Inside memo, React 19.2 never renews its callback. Use use-latest-callback.',
};

module.exports = defineConfig([
  { ignores: ['dist/', '.build/', '**/.expo/', 'dev/public/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // These are slow, and the type check finds the same.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // The zones leave room for a cycle only inside a folder, so the slow search stays in each.
  ...[...LAYERS, 'src/device', 'server', 'dev', 'test', 'bench', 'scripts'].map((folder) => ({
    files: [`${folder}/**`],
    settings: { 'import/ignore': ['node_modules', `^(?!.*/${folder}/)`] },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }] },
  })),
  {
    files: ['src/**', 'contract/**'],
    rules: {
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-imports': ['error', staleInMemo],
      // Hermes's optimiser miscompiles `while (true)` with a return inside.
      'no-constant-condition': ['error', { checkLoops: 'all' }],
    },
  },
  {
    files: VIEWS.map((folder) => `${folder}/**`),
    ignores: ['src/theme/**'],
    plugins: { wording: { rules: { 'no-literal-text': noLiteralText } } },
    rules: { 'wording/no-literal-text': 'error' },
  },
  {
    // Logic reaches the world only through the device that is handed in.
    files: LOGIC.map((folder) => `${folder}/**`),
    rules: {
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval', 'fetch', 'performance'],
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
      'no-restricted-properties': [
        'error',
        ...missingInHermes,
        { object: 'Date', property: 'now', message: 'Use the clock that is handed in.' },
      ],
    },
  },
]);
