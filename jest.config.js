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
    createProject('android', 'android', ['<rootDir>/src/**/*.test.tsx']),
    createProject('acceptance', 'ios', ['<rootDir>/test/acceptance/**/*.test.{ts,tsx}']),
  ],
};
