import { ScrollView, View } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

// jest-expo's mock of the native module lacks performHapticsAsync.
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: async () => {},
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// expo-router/testing-library installs this mock, whose shared values lack addListener.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// Jest has no layout engine, and LegendList renders no rows until measure() reports a size.
function createMeasureStub(height) {
  return (callback) => callback(0, 0, 412, height, 0, 0);
}
Object.assign(ScrollView.prototype, { measure: createMeasureStub(915) });
Object.assign(View.prototype, { measure: createMeasureStub(72) });
