import { AppState, Linking } from 'react-native';

import { createShareReceiver } from '@/adapters/recipes/shareReceiver';

import { emitAppState, installExpoModule } from './nativeModules';

const LINK_PAYLOAD = { shareType: 'url', value: 'https://recipes.example.test/cake' };
const TEXT_PAYLOAD = { shareType: 'text', value: '100 g butter' };
const FILE_PAYLOAD = { shareType: 'file', value: 'file:///shared/notes.txt' };

let payloads: object[] = [];

installExpoModule('ExpoSharing', {
  getSharedPayloads: () => payloads,
  clearSharedPayloads: () => {
    payloads = [];
  },
});
const { takeSharedText, subscribe } = createShareReceiver();

test.each([
  ['nothing', [], null],
  ['text', [TEXT_PAYLOAD], TEXT_PAYLOAD.value],
  ['text and a link', [TEXT_PAYLOAD, LINK_PAYLOAD], LINK_PAYLOAD.value],
  ['a file', [FILE_PAYLOAD], null],
])('reads a share of %s', (_, sharedPayloads, expectedText) => {
  payloads = sharedPayloads;

  expect(takeSharedText()).toBe(expectedText);
});

test('returns a share only once', () => {
  payloads = [LINK_PAYLOAD];
  takeSharedText();

  expect(takeSharedText()).toBeNull();
});

test('returns a link that is shared a second time', () => {
  payloads = [LINK_PAYLOAD];
  takeSharedText();

  payloads = [LINK_PAYLOAD];

  expect(takeSharedText()).toBe(LINK_PAYLOAD.value);
});

test.each([
  ['active', 1],
  ['background', 0],
] as const)('the app state %s calls the listener %i times', (state, expectedCallCount) => {
  const listener = jest.fn();
  subscribe(listener);

  emitAppState(state);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test('the URL event of a share calls the listener', () => {
  const listener = jest.fn();
  subscribe(listener);
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;

  handleUrl({ url: 'pipkin://expo-sharing' });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('unsubscribing removes both event listeners', () => {
  const unsubscribe = subscribe(jest.fn());

  unsubscribe();

  for (const { addEventListener } of [AppState, Linking]) {
    expect(jest.mocked(addEventListener).mock.results.at(-1)!.value.remove).toHaveBeenCalled();
  }
});
