import 'react-native-unistyles/mocks';
import '@/constants/unistyles';

import { Dimensions } from 'react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// expo-router/testing-library installs this mock, which lacks hooks that libraries call.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
  useComposedEventHandler: () => undefined,
  useAnimatedRef: () => Object.assign(() => {}, { current: null }),
}));

// The preset's default is a font scale of 2, which would select the large-text layouts.
const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });
