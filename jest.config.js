const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'gifted-charts-core',
  'make-plural',
  'uuid',
];

const setupFilesAfterEnv = ['<rootDir>/src/testing/setupLocale.ts'];

// Component tests (.tsx) run once for each phone platform. Logic tests (.ts) run once, in Node.
const platformProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.tsx'],
  // Animations and retries advance only while a test waits, so none outlives its test.
  fakeTimers: { enableGlobally: true },
  setupFilesAfterEnv: [...setupFilesAfterEnv, '<rootDir>/src/testing/setupNativeMocks.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
}));

module.exports = {
  testTimeout: 60_000,
  // One for each platform's transforms, which take most of a first run. More would repeat them.
  maxWorkers: 2,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: '<rootDir>/src/testing/timeZoneEnvironment.js',
      roots: ['<rootDir>/src', '<rootDir>/dev'],
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv,
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual)'],
    },
    ...platformProjects,
  ],
};
