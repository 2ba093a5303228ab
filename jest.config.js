const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// A zone west of UTC with daylight saving shows faults that UTC hides.
process.env.TZ = 'America/New_York';

const inNode = (displayName, testMatch) => ({
  displayName,
  testMatch,
  testEnvironment: 'node',
  setupFiles: ['<rootDir>/test/support/seed.ts'],
});

const onPhone = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  setupFiles: ['<rootDir>/test/support/seed.ts', '<rootDir>/test/support/nativeModules.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/eachTest.ts'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@shopify|'),
  ),
});

const PHONE_TESTS = ['<rootDir>/test/app/*.test.tsx', '<rootDir>/src/state/*.test.ts'];

module.exports = {
  testTimeout: 240_000,
  projects: [
    inNode('rules', ['<rootDir>/src/{domain,components}/**/*.test.ts']),
    onPhone('android', [...PHONE_TESTS, '<rootDir>/test/widget/*.test.tsx']),
    onPhone('ios', PHONE_TESTS),
    inNode('build', ['<rootDir>/test/build/*.test.ts']),
    { ...onPhone('android', ['<rootDir>/scripts/widget-pictures.tsx']), displayName: 'pictures' },
  ],
};
