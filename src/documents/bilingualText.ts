import { t, type ParseKeys } from 'i18next';

import type { ChefCardLanguage } from '@/schemas/languages';

import { html, type Content } from './markup';

/** Renders `text` with `englishText` beneath it, unless the two are equal. */
export function renderBilingual(text: string, englishText: string | null | undefined): Content {
  return text === englishText ? text : html`${text}<small lang="en">${englishText}</small>`;
}

/** Returns "Asma / Asthma" for a short label, or only "Asthma" in English. */
export function formatBilingualLabel(key: ParseKeys, language: ChefCardLanguage): string {
  return [...new Set([t(key, { lng: language }), t(key)])].join(' / ');
}
