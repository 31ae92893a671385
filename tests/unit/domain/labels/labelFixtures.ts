import { checkLabelReading, findLabelAllergens } from '@/domain/labels/checkLabel';
import { readLabel } from '@/domain/labels/readLabel';
import type { Allergen } from '@/schemas/allergenKeys';
import type { LabelData } from '@/schemas/labelResult';

export function createLabel(ingredientsText: string, fields: Partial<LabelData> = {}): LabelData {
  return {
    ingredientsText,
    language: 'en',
    englishText: '',
    allergenTags: [],
    traceTags: [],
    ingredientTags: [],
    ...fields,
  };
}

export function checkLabel(label: LabelData, allergens: Allergen[]) {
  return checkLabelReading(readLabel(label), allergens);
}

export function findAllergens(text: string, language = 'en') {
  return findLabelAllergens(readLabel(createLabel(text, { language })));
}

export function findWarning(text: string, allergen: Allergen, fields?: Partial<LabelData>) {
  return checkLabel(createLabel(text, fields), [allergen]).warnings[0];
}

export function getVerdict(text: string, allergen: Allergen, language = 'en') {
  return checkLabel(createLabel(text, { language }), [allergen]).verdict;
}
