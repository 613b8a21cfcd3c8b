const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.cache/', '<rootDir>/dist/'],
};

/** Phone adapters and screens, under jest-expo's preset for one system. */
const phone = (system) => ({
  ...shared,
  displayName: system,
  preset: `jest-expo/${system}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
  // Skia and FlashList ship ES modules too.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(@shopify|')),
});

module.exports = {
  testTimeout: 60_000,
  // Jest would leave one core idle, which is half of a small machine.
  maxWorkers: '100%',
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/phone/'],
      transform: { '\\.tsx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    },
    phone('android'),
    phone('ios'),
  ],
};
