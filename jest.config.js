const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  'sonner-native',
  '@shopify/flash-list',
];

// The code under these tests differs between the platforms, so they also run on Android.
const PLATFORM_SPECIFIC_TESTS = [
  '<rootDir>/src/app.test.tsx',
  '<rootDir>/src/components/**/*.test.tsx',
  '<rootDir>/src/features/auth/*.test.tsx',
  '<rootDir>/src/features/alerts/alert-settings.test.tsx',
  '<rootDir>/src/features/tour-form/screens/add-tour-link.test.tsx',
];

function createProject(displayName, platform, testMatch) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    clearMocks: true,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mock-native-modules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/empty-module.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
      // The Node build makes real HTTP requests; the React Native build needs XMLHttpRequest.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', 'ios', ['<rootDir>/src/**/*.test.{ts,tsx}']),
    createProject('android', 'android', PLATFORM_SPECIFIC_TESTS),
    createProject('acceptance', 'ios', ['<rootDir>/test/acceptance/**/*.test.{ts,tsx}']),
  ],
};
