const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@sentry',
  'supercluster',
  'kdbush',
  'pretendard',
  'react-error-boundary',
];

module.exports = {
  preset: 'jest-expo',
  resolver: './tests/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    './tests/mockLibraries.ts',
    './tests/resetApp.ts',
    './tests/failOnConsoleError.ts',
  ],
  transformIgnorePatterns: [
    `node_modules/(?!${untranspiledPackages.join('|')})`,
    'node_modules/react-native-reanimated/plugin',
    'node_modules/@react-native/babel-preset',
  ],
  testTimeout: 60_000,
};
