// Replaces the phone's hardware, and gives each test a fresh install.
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import '@/texts';
import { resetDevice } from '.';

jest.mock('expo-sqlite', () => require('./sqlite'));
jest.mock('expo-crypto', () => require('./crypto'));
jest.mock('expo-camera', () => require('./camera'));
jest.mock('expo-localization', () => require('./localization'));
jest.mock('expo-print/build/ExponentPrint', () => require('./print'));
jest.mock('expo-secure-store', () => require('./secureStore'));
jest.mock('@react-native-community/netinfo', () => require('./netinfo'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: () => ({ top: 20, right: 0, bottom: 0, left: 0 }),
}));
// A build embeds its configuration.
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { version: require('../../package.json').version };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

Dimensions.set({ window: { width: 375, height: 667, scale: 2, fontScale: 1 } });
configure({ asyncUtilTimeout: 15_000 });
beforeEach(resetDevice);
