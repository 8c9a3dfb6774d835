const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@expo',
  'expo',
  'marked',
  'github-slugger',
  'react-error-boundary',
];

// The tests of code that branches on the platform. All others run under the iOS preset only.
const ANDROID_TESTS = [
  'api/notifications/notificationSync.test.ts',
  'components/ActionSheet.test.tsx',
  'services/*.test.{ts,tsx}',
];

const createProject = (platform, testPatterns) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/test'],
  testMatch: testPatterns.map((pattern) => `<rootDir>/__tests__/${pattern}`),
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/test/failOnConsole.ts',
    '<rootDir>/test/mockNativeModules.ts',
    '<rootDir>/test/setup.ts',
  ],
  moduleNameMapper: {
    // The React Native build of axios needs XMLHttpRequest, which Jest's environment lacks.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
  clearMocks: true,
});

module.exports = {
  projects: [createProject('ios', ['**/*.test.{ts,tsx}']), createProject('android', ANDROID_TESTS)],
  // The default leaves one core unused, which halves the speed of a two-core machine.
  maxWorkers: process.env.CI ? '100%' : '50%',
  // Jest allows a worker 500 ms to exit, and releasing a 1 GB heap takes longer than that.
  workerIdleMemoryLimit: '300MB',
  // With an empty cache, a file's first test also waits for Babel to compile React Native.
  testTimeout: 60_000,
};
