import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { getNativeErrorCode } from '../core/nativeError';

export const APP_DATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

/** AppAuth's `invalid_grant`, which the library passes on when iOS refreshes a revoked token. */
const IOS_INVALID_GRANT_CODE = '-10';

/** The functions of modules/google-token. */
interface GoogleTokenModule {
  getAccessToken(email: string, scopes: string[]): Promise<string | null>;
}

async function requestAccessToken(): Promise<string | null> {
  const { data: account } = await GoogleSignin.signInSilently();
  if (!account?.scopes.includes(APP_DATA_SCOPE)) {
    return null;
  }
  // On Android, `getTokens` opens a consent screen over any screen when consent has been revoked.
  return Platform.OS === 'android'
    ? requireNativeModule<GoogleTokenModule>('GoogleToken').getAccessToken(
        account.user.email,
        account.scopes
      )
    : (await GoogleSignin.getTokens()).accessToken;
}

/** Returns null when the user has to sign in again. Never shows a prompt. */
export async function getAccessToken(rejectedToken?: string): Promise<string | null> {
  if (rejectedToken !== undefined) {
    await GoogleSignin.clearCachedAccessToken(rejectedToken);
  }
  return requestAccessToken().catch((error: unknown) =>
    getNativeErrorCode(error) === IOS_INVALID_GRANT_CODE ? null : Promise.reject(error)
  );
}
