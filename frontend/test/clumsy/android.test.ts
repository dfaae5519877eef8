// A clumsy person with a camera that reads one code a frame.
import { Platform } from 'react-native';
import { testShifts } from './shifts';

// Jest resolves this library's iOS files, whose Android dialog only warns.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: () => {}, dismiss: () => {} },
}));

// The screens load at the first launch, so they find this.
Platform.OS = 'android';

testShifts({ seedsFrom: 1_000_000 });
