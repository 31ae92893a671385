import type { Vocabulary } from '@/domain/foods/vocabulary/vocabulary';

import { ENGLISH_LABEL_VOCABULARY } from './english';
import { FRENCH_VOCABULARY } from './french';
import { GERMAN_VOCABULARY } from './german';
import { ITALIAN_VOCABULARY } from './italian';
import { SPANISH_VOCABULARY } from './spanish';

export const LABEL_LANGUAGES = ['en', 'fr', 'de', 'es', 'it'] as const;

export type LabelLanguage = (typeof LABEL_LANGUAGES)[number];

export const LABEL_VOCABULARIES: Record<LabelLanguage, Vocabulary> = {
  en: ENGLISH_LABEL_VOCABULARY,
  fr: FRENCH_VOCABULARY,
  de: GERMAN_VOCABULARY,
  es: SPANISH_VOCABULARY,
  it: ITALIAN_VOCABULARY,
};
