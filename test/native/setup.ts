// A phone has no Buffer. Where there is one, @exodus/bytes takes Expo's decoder for Node's.
delete globalThis.Buffer;

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Every view has this on a phone, but the preset's stand-ins lack it.
jest.requireActual(
  '@react-native/jest-preset/jest/MockNativeMethods',
).default.getBoundingClientRect = () => ({ left: 0, top: 0, right: 360, bottom: 740 });

// The app's own Android module, in modules/stay-awake.
globalThis.expo.modules.StayAwake = { hold: async () => {}, release: async () => {} };
