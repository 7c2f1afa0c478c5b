// Replaces the native views and modules that screens use and that the Jest presets do not cover.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual('./fake-bottom-sheet'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
