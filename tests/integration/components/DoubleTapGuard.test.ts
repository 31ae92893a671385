import { screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { buildChild } from '../../../dev/fixtures/children';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

// React Native's Jest mock of `View` has no DOM methods. No touch here is in an exempt view.
beforeAll(() => {
  Object.assign(View.prototype, { contains: () => false });
});

/** Runs the responder capture phase, which Testing Library's events omit. */
async function isTouchCaptured(buttonName: string, timestamp: number) {
  const event = { nativeEvent: { pageX: 200, pageY: 500, timestamp } };
  const handlers = [];
  const button = await screen.findByRole('button', { name: buttonName });
  for (let element = button.parent; element; element = element.parent) {
    handlers.unshift(element.props.onStartShouldSetResponderCapture);
  }
  return handlers.some(handler => handler?.(event));
}

test.each([
  { intervalMs: 200, expected: true },
  { intervalMs: 600, expected: false },
])(
  'capture of a touch on a dialog $intervalMs ms after the tap that opened it is $expected',
  async ({ intervalMs, expected }) => {
    await renderApp([buildChild('Ada')]);
    await pressButton('Edit Ada');
    await isTouchCaptured('Delete Ada', 0);
    await pressButton('Delete Ada');

    expect(await isTouchCaptured('Delete', intervalMs)).toBe(expected);
  }
);
