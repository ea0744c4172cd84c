// Stands in for what only a real phone has. Everything above these is the code that ships.
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 60_000 });

// A real server answers in its own time, outside any act(), so tests wait for what they expect to see.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// What React Navigation and the bottom sheet say about themselves when no native views exist.
const LIBRARY_NOISE = /^(InteractionManager has been deprecated|Couldn't find the scrollable node)/;
const { warn } = console;
console.warn = (message, ...rest) => LIBRARY_NOISE.test(message) || warn(message, ...rest);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-linking', () => ({
  createURL: () => 'bunting://',
  openURL: jest.fn(),
  openSettings: jest.fn(),
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-network', () => jest.requireActual('./system/network'));
jest.mock('expo-notifications', () => jest.requireActual('./system/notifications'));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

// Nothing is laid out here, so lists are told that they have a tall window.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(60),
  };
});
