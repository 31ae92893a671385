import { getSourceKeys, isKindOf } from '@/domain/foods/foodGraph';
import { memoize } from '@/domain/foods/memoize';
import { resolveAllergen } from '@/domain/foods/resolveAllergen';
import { collectDefiniteAllergens } from '@/domain/foods/screenFoods';
import type { FoodKey } from '@/domain/foods/types';
import { getAllergenId, type Allergen, type CommonAllergenKey } from '@/schemas/allergenKeys';
import type { LabelResult, LabelWarning } from '@/schemas/labelResult';

import { findLabelWarning, REASONS_BY_PRECEDENCE } from './findLabelWarning';
import { getIngredientText } from './getIngredientText';
import { isCommonAllergenFood } from './labelTerms';
import type { LabelReading } from './readLabel';
import type { TextReading } from './readLabelText';
import { LABEL_VOCABULARIES, type KnownLanguage } from './vocabulary';

export { MAX_LABEL_LENGTH } from './readLabelText';
export { LABEL_LANGUAGES } from './vocabulary';

/** The vocabularies name other foods too, but not every product that is made of them. */
const getMatchableKeys = memoize((language: KnownLanguage): FoodKey[] =>
  [...LABEL_VOCABULARIES[language].getEntries()]
    .flatMap(({ meaning }) => (meaning.type === 'food' ? meaning.key : []))
    .filter(isCommonAllergenFood)
);

function isMatchableFood(key: FoodKey, language: KnownLanguage): boolean {
  const sourceKeys = getSourceKeys(key);
  return (
    sourceKeys.length > 0 &&
    sourceKeys.every(
      sourceKey =>
        isCommonAllergenFood(sourceKey) &&
        getMatchableKeys(language).some(matchableKey => isKindOf(matchableKey, sourceKey))
    )
  );
}

function isMatchableAllergen(allergen: Allergen, language: KnownLanguage): boolean {
  if (language === 'en') {
    return true;
  }
  const { foodKeys, unresolvedTerms } = resolveAllergen(allergen);
  return unresolvedTerms.length === 0 && foodKeys.every(key => isMatchableFood(key, language));
}

/** Returns the common allergens that the label lists as ingredients and in stated warnings. */
export function findLabelAllergens({ texts, contentTags, traceTags }: LabelReading): {
  contains: CommonAllergenKey[];
  traces: CommonAllergenKey[];
} {
  const ingredientContents = contentTags.flatMap(tag => tag.contentsList);
  const traceContents = traceTags.flatMap(tag => tag.contentsList);
  const foods = texts.flatMap(text => text.foods).filter(food => !food.uncertainty);
  for (const { contents, warningSpan } of foods) {
    (warningSpan ? traceContents : ingredientContents).push(contents);
  }
  return {
    contains: collectDefiniteAllergens(ingredientContents),
    traces: collectDefiniteAllergens(traceContents),
  };
}

function getUnrecognizedIngredients({ text, status, unrecognizedSpans }: TextReading): string[] {
  if (status === 'unsupportedLanguage' || status === 'noIngredients') {
    return [];
  }
  return [...new Set(unrecognizedSpans.map(span => getIngredientText(text, span)))];
}

function isDefiniteWarning(warning: LabelWarning | null): boolean {
  return warning?.level === 'contains';
}

/** Returns the result for one child. One `reading` serves any number of children. */
export function checkLabelReading(reading: LabelReading, allergens: Allergen[]): LabelResult {
  const { text, status, languages } = reading.mainText;
  const allergensById = new Map(allergens.map(allergen => [getAllergenId(allergen), allergen]));
  const checks = [...allergensById.values()].map(({ allergenKey, customName }) => {
    const allergen = { allergenKey, customName };
    return { allergen, warning: findLabelWarning(reading, allergen) };
  });

  const warnings = checks
    .flatMap(({ warning }) => warning ?? [])
    .sort(
      (first, second) =>
        REASONS_BY_PRECEDENCE.indexOf(first.reason) - REASONS_BY_PRECEDENCE.indexOf(second.reason)
    );
  const unmatchableAllergens = checks
    .filter(({ warning }) => status === 'read' && !isDefiniteWarning(warning))
    .map(({ allergen }) => allergen)
    .filter(allergen => !languages.every(language => isMatchableAllergen(allergen, language)));
  const readReason = unmatchableAllergens.length > 0 ? 'unmatchableAllergy' : null;
  const insufficientReason = status === 'read' ? readReason : status;

  const checkedKeys = allergens.flatMap(allergen => resolveAllergen(allergen).foodKeys);
  const { contains, traces } = findLabelAllergens(reading);
  return {
    verdict: warnings[0]?.level ?? (insufficientReason ? 'insufficientData' : 'noMatch'),
    warnings,
    insufficientReason,
    unmatchableAllergens,
    otherAllergens: contains.filter(key => !checkedKeys.includes(key)),
    otherTraces: traces.filter(key => !checkedKeys.includes(key) && !contains.includes(key)),
    unrecognizedIngredients: getUnrecognizedIngredients(reading.mainText),
    text,
  };
}
