import { getSourceKeys, isKindOf } from '@/domain/foods/foodGraph';
import { memoize } from '@/domain/foods/memoize';
import type { FoodMatch } from '@/domain/foods/types';
import type { LineWarning } from '@/schemas/swapResult';

import { findMentions, type Mention } from './findMentions';
import { findFoodWarnings, getAllergyId, isDefinite } from './findWarnings';
import type { CompoundMatch } from './lineParts';
import { findOutputs, isIngredientFood, isKindOfAny } from './listedFoods';
import type { ListedPart } from './listedParts';
import type { RecipeScope } from './recipeScope';
import { ATYPICAL_MEMBER_KEYS, PREPARED_FORMS, SHORTENED_NOUNS } from './vocabulary/mentionWords';
import {
  FACTORY_KEYS,
  GENERIC_NOUNS,
  PACKET_NOUNS,
  RECIPE_OUTPUTS,
} from './vocabulary/recipeOutputs';
import { getHeadNoun, splitWords, toSingular } from './vocabulary/wordLists';

/** What a mention refers to: parts of the list, something that the recipe makes, or nothing. */
type Reference =
  | { kind: 'listed'; parts: ListedPart[] }
  | { kind: 'made'; isSoldReadyMade?: boolean }
  | { kind: 'unlisted' };

interface CheckedMention extends Mention {
  /** The warnings for the food as it is named. They apply unless a `Reference` accounts for it. */
  warnings: LineWarning[];
}

export interface ResolvedMention extends CheckedMention {
  reference: Reference;
}

function hasWarnings(part: ListedPart, warnings: LineWarning[]): boolean {
  return warnings.every(warning =>
    part.warnings.some(
      other =>
        getAllergyId(other) === getAllergyId(warning) && (isDefinite(other) || !isDefinite(warning))
    )
  );
}

/** Yields the same food, a member of the named group, an alternative, another form and a longer name. */
function* listCandidates(
  mention: CheckedMention,
  isNew: boolean,
  scope: RecipeScope
): Generator<ListedPart[]> {
  const { match, name, warnings, isServed } = mention;
  const getParts = (indexKey: string): ListedPart[] => scope.partIndex.get(indexKey) ?? [];
  yield getParts(`food:${match.key}`);
  const isTypical = ({ foods, purposes, lineText }: ListedPart): boolean =>
    !foods.every(food => isKindOfAny(food.key, ATYPICAL_MEMBER_KEYS)) &&
    (!(isNew && isServed) || purposes.length > 0 || lineText.toLowerCase().includes(name));
  yield getParts(`group:${match.key}`).filter(isTypical);
  yield getParts(`alternative:${match.key}`);
  if (!isNew) {
    yield getParts(
      isKindOf(match.key, 'egg') && match.key !== 'egg' ? 'food:egg' : `group:${match.key}`
    );
  }
  for (const key of PREPARED_FORMS[match.key] ?? []) {
    yield [...getParts(`food:${key}`), ...getParts(`group:${key}`)].filter(isTypical);
  }
  const noun = getHeadNoun(name);
  const isShortened = SHORTENED_NOUNS.has(noun) || !warnings.some(isDefinite);
  if (!name.includes(' ')) {
    yield getParts(`noun:${noun}`).filter(
      part => isShortened || (!isNew && hasWarnings(part, warnings))
    );
  } else if (scope.listedText.includes(name)) {
    yield scope.parts.filter(
      part => part.name.toLowerCase().includes(name) && hasWarnings(part, warnings)
    );
  }
}

function findListedParts(mention: CheckedMention, scope: RecipeScope): ListedPart[] {
  const { usage, isServed, warnings } = mention;
  const isNew = usage === 'plain' ? isServed : usage !== 'definite';
  // "The butter" is the listed dairy-free butter, but "brush with butter" need not be.
  const canBeFreeFrom = !isNew || (usage === 'addition' && !isServed && !warnings.some(isDefinite));
  for (const candidates of listCandidates(mention, isNew, scope)) {
    const parts = candidates.filter(part => canBeFreeFrom || hasWarnings(part, warnings));
    if (parts.length > 0) {
      return parts;
    }
  }
  return [];
}

/** Returns what the recipe makes under the name of `mention`, if anything. */
function findOutput(mention: CheckedMention, scope: RecipeScope): Reference | null {
  const { match, name, usage, isServed } = mention;
  if (usage === 'bought' || isKindOfAny(match.key, FACTORY_KEYS)) {
    return null;
  }
  const nouns = splitWords(name).map(toSingular);
  const noun = nouns.at(-1) ?? '';
  const allergyIds = mention.warnings.filter(isDefinite).map(getAllergyId);
  const isNamed = nouns.every(word => scope.namedNouns.has(word));
  const hasSources = getSourceKeys(match.key).every(key => scope.listedKeys.has(key));
  const isAccompaniment = isServed && usage !== 'definite';
  // A terse method writes "add dressing" for its own, but only stronger evidence hides a definite allergen.
  const isReference =
    !isAccompaniment && (usage !== 'addition' || allergyIds.length === 0 || noun === 'sauce');
  const isPacket = PACKET_NOUNS.has(noun) && allergyIds.length > 0 && !isNamed;
  const isGeneralName = nouns.length === 1 || (GENERIC_NOUNS.has(noun) && hasSources && !isPacket);
  const output = findOutputs(noun, scope.listedKeys).find(({ evidence, baseGroups }) =>
    isGeneralName
      ? isNamed || evidence === 'none' || (evidence === 'reference' && isReference)
      : isNamed && baseGroups.length > 0
  );
  if (output) {
    // The eggs and milk of a cake do not make "the custard" that it is served with.
    const isSideDish =
      output.isSoldReadyMade && isServed && !isNamed && nouns.length === 1 && allergyIds.length > 0;
    return isSideDish ? null : { kind: 'made', isSoldReadyMade: output.isSoldReadyMade };
  }
  const isNamedDish = isIngredientFood(match.key, name)
    ? hasSources && (allergyIds.length === 0 || (nouns.length > 1 && scope.dishName.endsWith(name)))
    : allergyIds.every(allergyId => scope.listedAllergyIds.has(allergyId));
  const isFormed =
    nouns.length === 1 &&
    !isAccompaniment &&
    scope.formedNouns.has(noun) &&
    RECIPE_OUTPUTS.some(other => other.nouns.has(noun));
  return isFormed || (isNamed && isNamedDish) ? { kind: 'made' } : null;
}

function findReference(mention: CheckedMention, scope: RecipeScope): Reference {
  const parts = findListedParts(mention, scope);
  const noun = getHeadNoun(mention.name);
  // The catalog has one key for a pie and its pastry, and one for a sandwich and its bread.
  const isListedByName = parts.some(part => splitWords(part.name).map(toSingular).includes(noun));
  const output = isListedByName ? null : findOutput(mention, scope);
  return output ?? (parts.length > 0 ? { kind: 'listed', parts } : { kind: 'unlisted' });
}

/** Resolves the foods among `matches` that have warnings, or all of them with `includesAll`. */
export function resolveMentions(
  text: string,
  matches: FoodMatch[],
  scope: RecipeScope,
  includesAll = false
): ResolvedMention[] {
  if (matches.length === 0) {
    return [];
  }
  const getWarnings = memoize((match: CompoundMatch) =>
    findFoodWarnings(match.members ?? [match], scope.profiles)
  );
  const isRelevant = (match: FoodMatch): boolean => includesAll || getWarnings(match).length > 0;
  return findMentions(text, matches, scope.listedText, isRelevant).map(mention => {
    const checkedMention = { ...mention, warnings: getWarnings(mention.match) };
    return { ...checkedMention, reference: findReference(checkedMention, scope) };
  });
}
