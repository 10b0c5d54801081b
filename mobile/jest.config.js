// West of UTC, a trading date that is read in the phone's zone shows as the day before.
process.env.TZ ??= 'America/Los_Angeles';

const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
];

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: ['<rootDir>/__tests__/support/nativeMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/workletGuard.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { cwd: __dirname, caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
  })),
};
