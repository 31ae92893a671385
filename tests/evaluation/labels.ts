import { checkLabelReading } from '@/domain/labels/checkLabel';
import { readLabel } from '@/domain/labels/readLabel';

import { createLabel } from '../unit/domain/labels/labelFixtures';
import { createAllergy } from '../unit/domain/recipes/swapFixtures';

export { findAllergens as analyzeLabel } from '../unit/domain/labels/labelFixtures';

/** `allergy` is a common allergen's key or free text. */
export function checkLabel(text: string, language: string, allergy: string) {
  const reading = readLabel(createLabel(text, { language }));
  return { verdict: checkLabelReading(reading, [createAllergy(allergy)]).verdict };
}
