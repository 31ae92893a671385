import { use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void registerPlugin(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React renders strings as text, and `documents` escapes its own HTML.
  interpolation: { escapeValue: false },
});
