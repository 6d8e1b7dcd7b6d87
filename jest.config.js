module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/scripts', '<rootDir>/tests'],
  testMatch: ['**/*.test.ts?(x)'],
  moduleNameMapper: {
    '\\.svg$': '<rootDir>/tests/support/svg.js',
    '^yaml$': '<rootDir>/node_modules/yaml/dist/index.js',
  },
  setupFiles: ['<rootDir>/tests/support/setup.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(immer|react-redux|@reduxjs|@react-navigation|@react-native|react-native|@notifee|standard-navigation))',
  ],
  testTimeout: 60_000,
};
