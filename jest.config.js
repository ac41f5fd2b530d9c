// These ship only as ES modules.
const ES_MODULES =
  '@exodus/bytes|encoding-sniffer|geodesy|make-plural|@neaps|geokdbush|kdbush|tinyqueue|pbf';
// These ship untranspiled, for Metro.
const PHONE_MODULES = '@?react-native|@?expo|@react-navigation|@maplibre|jspdf';

module.exports = {
  // Only there to end a test that hangs: a busy machine must not fail one.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{unit,acceptance,server}/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/failOnConsoleError.ts'],
      transform: { '\\.[jt]sx?$': '@swc/jest' },
      // Jest's sandbox makes each look-up of a global slow, and the geometry makes millions.
      sandboxInjectedGlobals: ['Math', 'Number', 'Object', 'Array', 'String'],
      // It exports itself only to `import`, which Jest turns into `require`.
      moduleNameMapper: {
        '^@neaps/tide-predictor$': '<rootDir>/node_modules/@neaps/tide-predictor',
      },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`],
    },
    ...['ios', 'android'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/|${PHONE_MODULES})`],
      setupFilesAfterEnv: [
        '<rootDir>/test/failOnConsoleError.ts',
        '<rootDir>/test/native/setup.ts',
      ],
      clearMocks: true,
    })),
  ],
};
