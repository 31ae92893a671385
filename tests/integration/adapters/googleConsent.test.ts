import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { APP_DATA_SCOPE, getAccessToken } from '@/adapters/sync/googleAccessToken';

import { createTestServices } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { FAMILY, renderSyncedApp, returnToForeground } from '../sync/syncActions';

const mockGetAndroidToken = jest.fn();

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { signInSilently: jest.fn(), getTokens: jest.fn() },
  isErrorWithCode: (error: object) => 'code' in error,
}));
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    requireNativeModule: (name: string) =>
      name === 'GoogleToken'
        ? { getAccessToken: mockGetAndroidToken }
        : expo.requireNativeModule(name),
  };
});

const signInSilently = GoogleSignin.signInSilently as jest.Mock;
const getTokens = GoogleSignin.getTokens as jest.Mock;
const openConsentScreen = jest.fn();

function createCodedError(code: string) {
  return Object.assign(new Error(`Simulated native failure: code=${code}`), { code });
}

function grantConsent() {
  const data = { scopes: [APP_DATA_SCOPE], user: { email: 'parent@example.test' } };
  signInSilently.mockResolvedValue({ type: 'success', data });
  getTokens.mockResolvedValue({ accessToken: 'token' });
  mockGetAndroidToken.mockResolvedValue('token');
}

/** The library's cached account still lists the scope, as it does on a phone. */
function revokeConsent() {
  mockGetAndroidToken.mockResolvedValue(null);
  getTokens.mockImplementation(async () => {
    if (Platform.OS === 'android') {
      openConsentScreen();
    }
    throw createCodedError(Platform.OS === 'android' ? 'getTokens' : '-10');
  });
}

async function renderAppAfterRevocation() {
  const services = createTestServices();
  const { store } = services.cloud;
  const { getAccountId } = store;
  store.getAccountId = async knownId => (await getAccessToken()) && getAccountId(knownId);
  await renderSyncedApp(FAMILY, services);
  revokeConsent();
  await returnToForeground(services);
}

beforeEach(grantConsent);

test('revoked consent ends in "Sign in again" without a prompt', async () => {
  await renderAppAfterRevocation();

  expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
  expect(openConsentScreen).not.toHaveBeenCalled();
});

test('sync resumes after signing in again', async () => {
  await renderAppAfterRevocation();
  await pressButton(/^Sign in again/);
  grantConsent();

  await pressButton('Sign in to Google Drive');

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

test('a silent sign-in that rejects with invalid_grant returns no token', async () => {
  signInSilently.mockRejectedValue(createCodedError('-10'));

  expect(await getAccessToken()).toBeNull();
});

test('a network failure is not a sign-out', async () => {
  signInSilently.mockRejectedValue(createCodedError('-1009'));

  await expect(getAccessToken()).rejects.toMatchObject({ code: '-1009' });
});
