// These ship modules or JSX that Node cannot load as they are.
const TRANSFORMED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'react-redux',
  'immer',
  'nativewind',
  'd3-',
  'internmap',
];

function project(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['**/*.test.tsx'],
    resolver: '<rootDir>/testing/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/testing/failOnWarnings.js', '<rootDir>/testing/nativeModules.js'],
    // The preset's own pattern leaves out this extension, which d3 has.
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/testing/noStyles.js',
      // Metro takes the source too. The compiled copy's worklets capture the whole of React Native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      // There is no XMLHttpRequest here, so axios reaches the server through Node.
      '^axios$': require.resolve('axios'),
    },
  };
}

// The first run compiles all of React Native.
module.exports = { projects: ['android', 'ios'].map(project), testTimeout: 240_000 };
