import { AppState } from 'react-native';

import { createAppLifecycle } from '@/adapters/core/appLifecycle';

import { emitAppState } from './nativeModules';

const { isInForeground, subscribe } = createAppLifecycle();

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('the state %s gives isInForeground=%s', (state, expected) => {
  AppState.currentState = state;

  expect(isInForeground()).toBe(expected);
});

test('reports each change except to the inactive state', () => {
  const listener = jest.fn();
  subscribe(listener);

  (['inactive', 'background', 'inactive', 'active'] as const).forEach(emitAppState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
