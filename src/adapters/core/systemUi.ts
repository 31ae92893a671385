import { openSettings, openURL } from 'expo-linking';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Share } from 'react-native';

import type { SystemUi } from '@/services/core';

export function createSystemUi(): SystemUi {
  return {
    hideSplashScreen: hide,
    setRootBackgroundColor: setBackgroundColorAsync,
    openAppSettings: openSettings,
    openUrl: async url => {
      await openURL(url);
    },
    shareText: async text => {
      await Share.share({ message: text });
    },
  };
}
