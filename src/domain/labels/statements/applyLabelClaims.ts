import { getFoodKey, type Term } from '@/domain/foods/findTerms';
import { filterContents } from '@/domain/foods/foodContents';
import { isKindOfAny } from '@/domain/foods/foodGraph';
import { getClaimKey } from '@/domain/foods/matcher/resolveClaims';
import type { FoodKey } from '@/domain/foods/types';
import { isCue, type Vocabulary } from '@/domain/foods/vocabulary/vocabulary';

import type { LabelFood } from '../labelFood';
import { CLAIM_TYPES, hasAnyType, isSentenceBoundary } from '../labelTerms';

const CLAIM_KEYWORD_TYPES = new Set(CLAIM_TYPES);

function isClaimKeyword(term: Term): boolean {
  return CLAIM_KEYWORD_TYPES.has(term.meaning.type);
}

function getClaimedKeys(term: Term): readonly FoodKey[] {
  const key = getClaimKey(term);
  if (key) {
    return [key];
  }
  return 'clearedKeys' in term.meaning ? term.meaning.clearedKeys : [];
}

/** Returns the foods of each sentence that is only a free-from claim, and so covers the product. */
export function findClaimedKeys(terms: Term[], foodOffsets: ReadonlySet<number>): FoodKey[] {
  if (!terms.some(isClaimKeyword)) {
    return [];
  }
  const keys: FoodKey[] = [];
  let startIndex = 0;
  for (let index = 0; index <= terms.length; index++) {
    if (!isSentenceBoundary(terms[index])) {
      continue;
    }
    const sentence = terms.slice(startIndex, index);
    const isClaim =
      !sentence.some(term => foodOffsets.has(term.start)) && sentence.some(isClaimKeyword);
    keys.push(...(isClaim ? sentence.flatMap(getClaimedKeys) : []));
    startIndex = index + 1;
  }
  return [...new Set(keys)];
}

/** Returns the offsets of the foods in "cheese flavour" and "arôme de fromage". */
function findFlavourOffsets(terms: Term[], vocabulary: Vocabulary): Set<number> {
  const flavourTerms = terms.filter((term, index) => {
    const hasConnector = hasAnyType(terms[index - 1], ['sourceConnector', 'neutral']);
    const cueOffsets = hasConnector ? [1, -1, -2] : [1];
    return (
      getFoodKey(term) &&
      cueOffsets.some(offset => isCue(terms[index + offset], 'flavour', vocabulary))
    );
  });
  return new Set(flavourTerms.map(term => term.start));
}

/**
 * Removes the inferences that `claimedKeys` contradict, and lowers a flavour that is named after a
 * claimed food to possible. A listed ingredient keeps its allergens whatever the label claims.
 */
export function applyLabelClaims(
  foods: LabelFood[],
  claimedKeys: FoodKey[],
  terms: Term[],
  vocabulary: Vocabulary
): LabelFood[] {
  if (claimedKeys.length === 0) {
    return foods;
  }
  const flavourOffsets = findFlavourOffsets(terms, vocabulary);
  const isClaimed = (key: FoodKey): boolean => isKindOfAny(key, claimedKeys);

  return foods.flatMap((food): LabelFood | LabelFood[] => {
    const { contents, span, warningSpan } = food;
    if (warningSpan || !claimedKeys.some(key => contents.has(key))) {
      return food;
    }
    if (!claimedKeys.some(key => contents.get(key) === 'ingredient')) {
      return { ...food, contents: filterContents(contents, key => !isClaimed(key)) };
    }
    return flavourOffsets.has(span.start)
      ? [
          { ...food, contents: filterContents(contents, key => !isClaimed(key)) },
          { ...food, contents: filterContents(contents, isClaimed), uncertainty: 'flavourName' },
        ]
      : food;
  });
}
