// These ship only as ES modules.
const ES_MODULES = '@exodus/bytes|encoding-sniffer|geodesy|make-plural';
// These ship untranspiled, for Metro.
const PHONE_MODULES = '@?react-native|@?expo|@react-navigation|@maplibre|jspdf';

module.exports = {
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{unit,acceptance,server}/**/*.test.ts'],
      transform: { '\\.[jt]sx?$': '@swc/jest' },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/)`],
    },
    ...['ios', 'android'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES})/|${PHONE_MODULES})`],
      setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
      clearMocks: true,
    })),
  ],
};
