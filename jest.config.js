module.exports = {
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{unit,acceptance,server}/**/*.test.ts'],
      transform: { '\\.[jt]sx?$': '@swc/jest' },
      // These ship only as ES modules.
      transformIgnorePatterns: ['/node_modules/(?!(geodesy|make-plural)/)'],
    },
  ],
};
