jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// There is no native layout in Jest: give FlashList a 390 x 844 viewport and 80-point rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

jest.mock('expo-linking', () => ({
  createURL: (path) => `panokeep://${path.slice(1)}`,
  openURL: jest.fn(async () => true),
  canOpenURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => undefined),
}));

// @react-navigation/stack triggers a deprecation notice on import, in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ default: () => undefined }));

jest.mock('expo-clipboard', () => ({
  __esModule: true,
  getStringAsync: jest.fn(async () => ''),
  getUrlAsync: jest.fn(async () => null),
  hasUrlAsync: jest.fn(async () => false),
  setStringAsync: jest.fn(async () => true),
}));
