const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/dist/', '<rootDir>/.cache/'];
// Jest cannot require packages that ship only ES modules, so it compiles these too.
const esOnlyPackages =
  'd3-|internmap|geojson-vt|request-filtering-agent|iconv-lite|nodemailer|smtp-server|shpjs|but-unzip';

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'server',
      globalSetup: '<rootDir>/test/support/buildServer.js',
      testMatch: ['<rootDir>/test/{api,chaos,domain,map,samples,senders,system}/**/*.test.ts'],
      transform: { '\\.(ts|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: [`node_modules/(?!(${esOnlyPackages}))`],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    ...['ios', 'android'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
      transform: { '\\.mjs$': 'babel-jest' },
      setupFilesAfterEnv: ['<rootDir>/test/support/nativeSetup.ts'],
      transformIgnorePatterns: [
        `node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|@reduxjs|react-redux|immer|uuid|standard-navigation|${esOnlyPackages}))`,
      ],
      moduleNameMapper: { '\\.html$': '<rootDir>/test/support/assetStub.ts', ...moduleNameMapper },
      modulePathIgnorePatterns,
    })),
  ],
};
