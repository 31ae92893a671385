import i18next from 'i18next';

import type { EnglishVariant } from '@/schemas/languages';

export const FALLBACK_LANGUAGES: Record<EnglishVariant, EnglishVariant[]> = {
  'en-GB': ['en-GB'],
  'en-US': ['en-US', 'en-GB'],
};

/**
 * The language stays `en`, which has no strings of its own. A document that asks for `en` beside
 * another language therefore gets `variant` too. Mounted components do not render again.
 */
export function setEnglishVariant(variant: EnglishVariant): void {
  i18next.options.fallbackLng = FALLBACK_LANGUAGES[variant];
}

export function getEnglishVariant(): EnglishVariant {
  return i18next.options.fallbackLng === FALLBACK_LANGUAGES['en-US'] ? 'en-US' : 'en-GB';
}
