const preset = require('jest-expo/jest-preset');

/** Runs the phone's code paths: files resolve as they do on iOS, not to their web twins. */
module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testTimeout: 60_000,
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/empty.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@core/(.*)$': '<rootDir>/../core/src/$1',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '^axios$': '<rootDir>/../node_modules/axios/dist/browser/axios.cjs',
  },
  transformIgnorePatterns: [
    preset.transformIgnorePatterns[0].replace('(?!(', '(?!(gifted-charts-core|nativewind|'),
    ...preset.transformIgnorePatterns.slice(1),
  ],
};
