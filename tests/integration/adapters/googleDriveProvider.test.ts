import { Platform } from 'react-native';

import { APP_DATA_SCOPE, getAccessToken } from '@/adapters/sync/googleAccessToken';
import { createGoogleDriveProvider } from '@/adapters/sync/googleDriveProvider';

import {
  createNativeError,
  describePlatform,
  installExpoModule,
  installTurboModule,
} from './nativeModules';

const ACCOUNT = { scopes: [APP_DATA_SCOPE], user: { email: 'parent@example.test' } };
const ERROR_CODES =
  Platform.OS === 'ios'
    ? { SIGN_IN_CANCELLED: '-5', SIGN_IN_REQUIRED: '-4' }
    : { SIGN_IN_CANCELLED: '12501', SIGN_IN_REQUIRED: '4' };

const signInModule = installTurboModule('RNGoogleSignin', {
  getConstants: () => ERROR_CODES,
  configure: jest.fn(),
  playServicesAvailable: jest.fn(async () => true),
  signIn: jest.fn(async () => ACCOUNT),
  signOut: jest.fn(),
  signInSilently: jest.fn(async () => ACCOUNT),
  getTokens: jest.fn(async () => ({ accessToken: 'token' })),
  clearCachedAccessToken: jest.fn(),
});
const tokenModule = installExpoModule('GoogleToken', {
  getAccessToken: jest.fn(async () => 'token'),
});

function signIn() {
  return createGoogleDriveProvider()!.signIn!();
}

beforeEach(() => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'client-id';
});

describe('signIn', () => {
  test('returns true after consent', async () => {
    expect(await signIn()).toBe(true);
  });

  test('requests only the app data scope', async () => {
    await signIn();

    expect(signInModule.configure.mock.lastCall[0].scopes).toEqual([APP_DATA_SCOPE]);
  });

  test('signs out first, so that the account picker is shown', async () => {
    await signIn();

    expect(signInModule.signOut.mock.invocationCallOrder[0]).toBeLessThan(
      signInModule.signIn.mock.invocationCallOrder[0]!
    );
  });

  test('returns false when the user cancels', async () => {
    signInModule.signIn.mockRejectedValueOnce(createNativeError(ERROR_CODES.SIGN_IN_CANCELLED));

    expect(await signIn()).toBe(false);
  });
});

describe('getAccessToken', () => {
  test('returns the token of the signed-in account', async () => {
    expect(await getAccessToken()).toBe('token');
  });

  test('returns null when no account is signed in', async () => {
    signInModule.signInSilently.mockRejectedValueOnce(
      createNativeError(ERROR_CODES.SIGN_IN_REQUIRED)
    );

    expect(await getAccessToken()).toBeNull();
  });

  test('returns null when the user has refused the scope', async () => {
    signInModule.signInSilently.mockResolvedValueOnce({ ...ACCOUNT, scopes: [] });

    expect(await getAccessToken()).toBeNull();
  });

  test('rejects on a network failure, which is not a sign-out', async () => {
    const error = createNativeError(Platform.OS === 'ios' ? '-1009' : '7');
    signInModule.signInSilently.mockRejectedValueOnce(error);

    await expect(getAccessToken()).rejects.toBe(error);
  });
});

describePlatform('ios', () => {
  test('there is no provider without a client id', () => {
    process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = '';

    expect(createGoogleDriveProvider()).toBeNull();
  });

  test.each(['signInSilently', 'getTokens'] as const)(
    'there is no token when %s rejects with invalid_grant',
    async methodName => {
      signInModule[methodName].mockRejectedValueOnce(createNativeError('-10'));

      expect(await getAccessToken()).toBeNull();
    }
  );
});

describePlatform('android', () => {
  test('signIn rejects without Play services', async () => {
    const error = createNativeError('PLAY_SERVICES_NOT_AVAILABLE');
    signInModule.playServicesAvailable.mockRejectedValueOnce(error);

    await expect(signIn()).rejects.toBe(error);
  });

  test('there is no token after consent is revoked', async () => {
    tokenModule.getAccessToken.mockResolvedValueOnce(null);

    expect(await getAccessToken()).toBeNull();
  });

  test('getTokens, which can open a consent screen, is not called', async () => {
    await getAccessToken();

    expect(signInModule.getTokens).not.toHaveBeenCalled();
  });

  test('a rejected token is evicted from the cache', async () => {
    await getAccessToken('expired-token');

    expect(signInModule.clearCachedAccessToken).toHaveBeenCalledWith('expired-token');
  });
});
