import { openSettings, openURL } from 'expo-linking';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Share } from 'react-native';

import type { SystemUi } from '@/services/core';

import { encodeUrl } from './encodeUrl';

export function createSystemUi(): SystemUi {
  return {
    hideSplashScreen: hide,
    setAppearance: appearance =>
      Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
    setRootBackgroundColor: setBackgroundColorAsync,
    openAppSettings: openSettings,
    openUrl: async url => {
      await openURL(encodeUrl(url));
    },
    shareText: async text => {
      await Share.share({ message: text });
    },
  };
}
