import { parseAmount } from '@/domain/amounts/parseAmount';
import { findCommonAllergens } from '@/domain/foods/findAllergenMatch';
import { matchFoods } from '@/domain/foods/matchFoods';
import { PRODUCTS } from '@/domain/substitutes/products';
import { getProductAllergens } from '@/domain/substitutes/screenProduct';
import type { CommonAllergenKey } from '@/schemas/allergenKeys';
import { getProductName, type Recipe } from '@/schemas/recipe';
import type { IngredientLine } from '@/schemas/swapResult';

import { getSavedDefaults } from './savedResult';
import { OMIT_CHOICE } from '../adaptation/swapChoices';
import { indexLines } from '../parsing/indexLines';
import { readLineParts } from '../parsing/lineParts';
import { isInside } from '../parsing/textSpans';

function findTextAllergens(text: string): CommonAllergenKey[] {
  return findCommonAllergens(matchFoods(text)).contains;
}

function findSubstituteAllergens(productName: string): CommonAllergenKey[] {
  const product = Object.values(PRODUCTS).find(({ name }) => name === productName);
  return product ? getProductAllergens(product) : findTextAllergens(productName);
}

/** Returns the parts that no choice affects: the milk of "1 egg + 50 ml milk" for an egg allergy. */
function listUnwarnedTexts({ text, warnings }: IngredientLine): string[] {
  const spans = warnings.flatMap(warning => warning.spans);
  return readLineParts({ text, ingredient: parseAmount(text), analysis: matchFoods(text) }, 'uk')
    .parts.filter(part => !spans.some(span => isInside(span, part)))
    .map(({ start, end }) => text.slice(start, end));
}

/** Returns the common allergens of a saved recipe as it is cooked, from its stored fields alone. */
export function listCookedAllergens({
  result,
  choices,
}: Pick<Recipe, 'result' | 'choices'>): CommonAllergenKey[] {
  const allChoices = { ...getSavedDefaults(result), ...choices };
  return [...indexLines(result.lines)].flatMap(([key, line]) => {
    const choice = allChoices[key] ?? '';
    const productName = getProductName(choice);
    if (productName === undefined && choice !== OMIT_CHOICE) {
      return line.state === 'heading' ? [] : findTextAllergens(line.text);
    }
    return [
      ...(productName === undefined ? [] : findSubstituteAllergens(productName)),
      ...listUnwarnedTexts(line).flatMap(findTextAllergens),
    ];
  });
}
