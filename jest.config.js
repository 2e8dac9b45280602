const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [ignoredModules, ...otherIgnorePatterns] = transformIgnorePatterns;

// A zone far from Berlin exposes any use of the device's zone.
process.env.TZ = 'Asia/Taipei';

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/config'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jest-setup.js'],
  moduleNameMapper: {
    '^@/assets/(.*)$': '<rootDir>/assets/$1',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    ignoredModules.replace('(?!(', '(?!(@shopify/flash-list|kdbush|'),
    ...otherIgnorePatterns,
  ],
  // The first test of a file also pays for a cold transform cache.
  testTimeout: 120_000,
};
