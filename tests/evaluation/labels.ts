import { findLabelAllergens } from '@/domain/labels/checkLabel';
import { readLabel } from '@/domain/labels/readLabel';

export function analyzeLabel(text: string, language: string) {
  return findLabelAllergens(
    readLabel({
      ingredientsText: text,
      language,
      englishText: '',
      allergenTags: [],
      traceTags: [],
      ingredientTags: [],
    })
  );
}
