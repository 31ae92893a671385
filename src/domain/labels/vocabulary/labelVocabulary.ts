import type { Vocabulary } from '@/domain/foods/vocabulary/vocabulary';

export interface LabelVocabulary extends Vocabulary {
  /** The start of the word that heads an ingredient list, as it is printed. */
  heading: string;
  /** Whitespace-separated words that identify this language inside a label in another one. */
  markerWords: string;
  /** The letters that a wrong encoding turns into "?", most frequent first. */
  accentedLetters?: string;
  /** Returns the names that a misread word is compared with. Only the allergenic ones are used. */
  getFoodNames: () => string[];
  /** Returns the phrases that an allergen can follow. A label that ends inside one is truncated. */
  getOpeningPhrases: () => string[];
}
