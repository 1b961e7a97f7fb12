const ES_MODULES =
  'react-native|@react-native|expo|@expo|standard-navigation|lucide|immer|@reduxjs|react-redux|axios|uuid|d3-|@notifee';

const project = (platform) => {
  const babel = [
    'babel-jest',
    {
      presets: [require.resolve('expo/internal/babel-preset')],
      // Metro handles import() in the app. Jest cannot without Node's experimental modules.
      plugins: [require.resolve('babel-plugin-dynamic-import-node')],
      caller: { name: 'metro', bundler: 'jest', platform },
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [`/node_modules/(?!\\.pnpm|${ES_MODULES})`],
    // The shared package gets Babel's helpers from here.
    modulePaths: ['<rootDir>/node_modules'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFiles: ['<rootDir>/src/test/nativeMocks.js'],
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['\\.node\\.test\\.ts$'],
  };
};

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
