import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import type { CloudProvider } from '@/services/sync';

import { createDriveStore } from './driveStore';
import { APP_DATA_SCOPE, getAccessToken } from './googleAccessToken';

const DRIVE_BASE_URL = 'https://www.googleapis.com';

async function signIn(): Promise<boolean> {
  await GoogleSignin.hasPlayServices();
  // Otherwise Android reuses the previous account without showing the account picker.
  await GoogleSignin.signOut();
  return (await GoogleSignin.signIn()).type === 'success';
}

/** Returns null on iOS without a client id. Android identifies the app by its signing key. */
export function createGoogleDriveProvider(): CloudProvider | null {
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (Platform.OS === 'ios' && !iosClientId) {
    return null;
  }
  GoogleSignin.configure({ scopes: [APP_DATA_SCOPE], iosClientId });
  return {
    id: 'googleDrive',
    store: createDriveStore({ baseUrl: DRIVE_BASE_URL, getAccessToken }),
    signIn,
  };
}
