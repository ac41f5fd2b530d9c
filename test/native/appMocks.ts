// To be imported before any of the app's views.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../../src/theme/useAppFonts', () => ({ useAppFonts: () => true }));
jest.mock('../../src/map/canvas/Canvas', () => ({ Canvas: () => null }));
