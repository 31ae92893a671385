import { CZECH_VOCABULARY } from './czech';
import { DANISH_VOCABULARY } from './danish';
import { DUTCH_VOCABULARY } from './dutch';
import { ENGLISH_LABEL_VOCABULARY } from './english';
import { FRENCH_VOCABULARY } from './french';
import { GERMAN_VOCABULARY } from './german';
import { ITALIAN_VOCABULARY } from './italian';
import type { LabelVocabulary } from './labelVocabulary';
import { NORWEGIAN_VOCABULARY } from './norwegian';
import { POLISH_VOCABULARY } from './polish';
import { PORTUGUESE_VOCABULARY } from './portuguese';
import { ROMANIAN_VOCABULARY } from './romanian';
import { SPANISH_VOCABULARY } from './spanish';
import { SWEDISH_VOCABULARY } from './swedish';

/** The languages in which a label can count as read. */
export const LABEL_LANGUAGES = ['en', 'fr', 'de', 'es', 'it'] as const;
/** Their vocabularies only add warnings. */
const PARTIAL_LANGUAGES = ['nl', 'pl', 'pt', 'sv', 'da', 'no', 'cs', 'ro'] as const;
export const KNOWN_LANGUAGES = [...LABEL_LANGUAGES, ...PARTIAL_LANGUAGES];

export type KnownLanguage = (typeof KNOWN_LANGUAGES)[number];

export const LABEL_VOCABULARIES: Record<KnownLanguage, LabelVocabulary> = {
  en: ENGLISH_LABEL_VOCABULARY,
  fr: FRENCH_VOCABULARY,
  de: GERMAN_VOCABULARY,
  es: SPANISH_VOCABULARY,
  it: ITALIAN_VOCABULARY,
  nl: DUTCH_VOCABULARY,
  pl: POLISH_VOCABULARY,
  pt: PORTUGUESE_VOCABULARY,
  sv: SWEDISH_VOCABULARY,
  da: DANISH_VOCABULARY,
  no: NORWEGIAN_VOCABULARY,
  cs: CZECH_VOCABULARY,
  ro: ROMANIAN_VOCABULARY,
};

export function isPartialLanguage(language: KnownLanguage): boolean {
  return PARTIAL_LANGUAGES.some(partialLanguage => partialLanguage === language);
}
