import type { LabelData } from '@/schemas/labelResult';

import { readLabelText, type TextReading } from './readLabelText';
import {
  readAllergenTags,
  readIngredientTags,
  removeNamedGroups,
  type TagReading,
} from './readTags';

/** A parsed label, independent of any child's allergies. */
export interface LabelReading {
  /** The text that the result shows, and whose status it reports. */
  mainText: TextReading;
  /** `mainText`, then the same list in its other language if there is one. */
  texts: TextReading[];
  contentTags: TagReading[];
  traceTags: TagReading[];
}

/** A translation that is shorter than this fraction of the original is treated as incomplete. */
const MIN_TRANSLATION_LENGTH_RATIO = 0.5;

function readTexts(label: LabelData): [TextReading, ...TextReading[]] {
  const original = readLabelText(label.ingredientsText, label.language);
  if (label.englishText.trim() === '' || label.englishText === label.ingredientsText) {
    return [original];
  }
  const translation = readLabelText(label.englishText, 'en');
  const isComplete =
    translation.status === 'read' &&
    translation.text.length >= original.text.length * MIN_TRANSLATION_LENGTH_RATIO;
  return isComplete || original.text === '' ? [translation, original] : [original, translation];
}

export function readLabel(label: LabelData): LabelReading {
  const texts = readTexts(label);
  const [mainText] = texts;
  // The server derives ingredient tags from the text, and misreads claims that the matcher reads.
  const isReadInEnglish =
    mainText.status === 'read' && mainText.languages.every(language => language === 'en');
  return {
    mainText,
    texts,
    contentTags: [
      ...removeNamedGroups(readAllergenTags(label.allergenTags), texts),
      ...(isReadInEnglish && texts.length === 1 ? [] : readIngredientTags(label.ingredientTags)),
    ],
    traceTags: readAllergenTags(label.traceTags),
  };
}
