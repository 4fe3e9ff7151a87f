// Stand-ins for the native code that a device would supply. All of the app's own code is real.
require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

jest.mock('expo-application', () => ({
  getAndroidId: () => 'android-tablet',
  getIosIdForVendorAsync: async () => 'ios-tablet',
}));

jest.mock('expo-audio', () => {
  const player = { play: jest.fn(), seekTo: jest.fn(async () => {}) };
  return { createAudioPlayer: jest.fn(() => player), setAudioModeAsync: jest.fn(async () => {}) };
});

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
  randomUUID: () => require('node:crypto').randomUUID(),
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));

jest.mock('expo-secure-store', () => {
  const kept = new Map();
  return {
    getItemAsync: async (key) => kept.get(key) ?? null,
    setItemAsync: async (key, value) => void kept.set(key, value),
    deleteItemAsync: async (key) => void kept.delete(key),
  };
});

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  dismiss: async () => false,
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

// Nothing is laid out here, and FlashList draws no row until it has a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 750, height: 1200 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 750, height: 1200 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 750, height: 80 }),
}));

// The dropdown opens its list only once it has been measured.
require('react-native').View.prototype.measureInWindow = (report) => report(0, 0, 750, 56);

// A device gives each view a number, by which a sheet keeps track of its scroll view.
require('react-native').ScrollView.prototype._nativeTag = 1;
