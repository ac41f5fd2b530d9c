// A phone has no Buffer. Where there is one, @exodus/bytes takes Expo's decoder for Node's.
delete globalThis.Buffer;

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
