import '@shopify/flash-list/jestSetup';

import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
// Unlike a phone, Testing Library includes hidden icon glyphs in a control's accessible name.
jest.mock('@react-native-vector-icons/material-design-icons', () => ({
  __esModule: true,
  default: 'Icon',
  MaterialDesignIcons: 'Icon',
}));

configure({ asyncUtilTimeout: 15_000 });

// Fake timers skip animations and delays. A test that uses a loopback server calls `useRealTimers`.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});
