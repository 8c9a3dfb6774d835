jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own jestSetup never finishes rendering; fixed sizes are enough to show rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 70 }),
  };
});

// Without loaded fonts, each icon sets its state after the test's first render.
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

// React Native's own Modal mock omits the `onDismiss` call that iOS makes after closing.
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./FakeModal'));

// jest-expo's stand-in for the native module lacks the cache functions.
jest.mock('expo-image', () => {
  const expoImage = jest.requireActual('expo-image');
  Object.assign(expoImage.Image, { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() });
  return expoImage;
});

// jest-expo's stand-in for the native module returns no UUID.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));
