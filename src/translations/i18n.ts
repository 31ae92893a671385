import { use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { en } from './en';
import { FALLBACK_LANGUAGES } from './englishVariant';
import { isolateText } from './isolateText';
import { RESOURCES } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void registerPlugin(initReactI18next).init({
  lng: 'en',
  fallbackLng: FALLBACK_LANGUAGES['en-GB'],
  resources: RESOURCES,
  initAsync: false,
  // Values need no HTML escaping: React renders them as text, and `documents` escapes its own.
  interpolation: { escape: isolateText },
});
