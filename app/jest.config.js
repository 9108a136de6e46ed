const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@shopify/flash-list',
  'jail-monkey',
  'lucide-react-native',
  'sonner-native',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/test/*.test.tsx'],
  testEnvironment: './test/environment.js',
  setupFilesAfterEnv: ['./test/native-mocks.ts'],
  transform: { '\\.mjs$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  testTimeout: 180_000,
  // The app's request timeouts and cache timers run for minutes after it is unmounted.
  forceExit: true,
};
