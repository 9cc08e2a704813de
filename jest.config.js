const expoPreset = require('jest-expo/jest-preset');

// Packages that publish ES modules or JSX, beyond those that the preset already transforms.
const TRANSFORMED_PACKAGES = [
  '@gorhom',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'gifted-charts-core',
  'immer',
  'lucide-react-native',
  'marked',
  'react-redux',
];
const [presetPattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

process.env.TZ = 'Europe/Warsaw';

module.exports = {
  preset: 'jest-expo',
  roots: ['src', 'test/support'],
  globalSetup: './test/support/startFakeServer.js',
  globalTeardown: './test/support/stopFakeServer.js',
  setupFilesAfterEnv: ['./test/support/setupJest.js'],
  testTimeout: 90_000,
  moduleNameMapper: {
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    // The source, which Metro also bundles: in the CommonJS build a worklet captures all of react-native.
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
  },
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    presetPattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
    ...otherPatterns,
  ],
};
