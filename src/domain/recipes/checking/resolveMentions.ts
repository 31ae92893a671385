import { getSourceKeys, isKindOf } from '@/domain/foods/foodGraph';
import type { FoodMatch } from '@/domain/foods/types';

import { findMentions, type Mention } from './findMentions';
import { getAllergyId, includesWarning, isDefinite } from './findWarnings';
import { getOwnName, type ListedPart } from './listedParts';
import type { RecipeScope } from './recipeScope';
import { findOutputs, isIngredientFood, isKindOfAny } from '../parsing/listedFoods';
import { ATYPICAL_MEMBER_KEYS, PREPARED_FORMS, SHORTENED_NOUNS } from '../vocabulary/mentionWords';
import { DISH_NAME_PATTERN } from '../vocabulary/nonFoodSenses';
import {
  MANUFACTURED_KEYS,
  GENERIC_NOUNS,
  OUTPUTS_BY_NOUN,
  PACKET_NOUNS,
} from '../vocabulary/recipeOutputs';
import { getHeadNoun, splitNouns } from '../vocabulary/wordLists';

/** What a mention refers to: parts of the list, something that the recipe makes, or nothing. */
type Reference =
  | { kind: 'listed'; parts: ListedPart[] }
  | { kind: 'made'; isSoldReadyMade?: boolean }
  | { kind: 'unlisted' };

export type ResolvedMention = Mention & { reference: Reference };

function hasName(part: ListedPart, name: string): boolean {
  const { foods, lineText } = part;
  const foodName = lineText.slice(foods[0]?.span.start, foods[0]?.span.end);
  return name.includes(' ')
    ? getOwnName(part).toLowerCase().includes(name)
    : [getOwnName(part), foodName].map(getHeadNoun).includes(getHeadNoun(name));
}

/** Tries the same food, a member of the named group, an alternative, another form and a longer name. */
function findListedParts(mention: Mention, scope: RecipeScope): ListedPart[] | null {
  const { match, name, usage, isServed, warnings } = mention;
  const isNew = usage === 'plain' ? isServed : usage !== 'definite';
  const isOnlyPossible = !warnings.some(isDefinite);
  // "The butter" is the listed dairy-free butter, but "brush with butter" need not be.
  const canBeFreeFrom = !isNew || (usage === 'addition' && !isServed && isOnlyPossible);
  const selectParts = (
    candidates: ListedPart[],
    acceptsAny = canBeFreeFrom
  ): ListedPart[] | null => {
    const parts = candidates.filter(
      part => acceptsAny || warnings.every(warning => includesWarning(part.warnings, warning))
    );
    return parts.length > 0 ? parts : null;
  };
  const isTypical = ({ foods, purposes, lineText }: ListedPart): boolean =>
    !foods.every(food => isKindOfAny(food.key, ATYPICAL_MEMBER_KEYS)) &&
    (!(isNew && isServed) || purposes.length > 0 || lineText.toLowerCase().includes(name));
  const { same, members, alternatives } = scope.getRelatedParts(match.key);
  const wholeEggs = isKindOf(match.key, 'egg') ? scope.getRelatedParts('egg').same : [];
  const forms = (PREPARED_FORMS[match.key] ?? []).map(scope.getRelatedParts);
  const noun = getHeadNoun(name);
  const isShortened = !name.includes(' ') && (SHORTENED_NOUNS.has(noun) || isOnlyPossible);
  const canBeLonger =
    (isShortened || !isNew || name.includes(' ')) && scope.listedText.includes(noun.slice(0, -1));
  return (
    selectParts(same) ??
    selectParts(members.filter(isTypical)) ??
    selectParts(alternatives) ??
    selectParts(isNew ? [] : members.concat(wholeEggs)) ??
    selectParts(forms.flatMap(form => form.same.concat(form.members)).filter(isTypical)) ??
    selectParts(
      canBeLonger ? scope.parts.filter(part => hasName(part, name)) : [],
      isShortened && canBeFreeFrom
    )
  );
}

/** Returns what the recipe makes under the name of `mention`, if anything. */
function findOutput(mention: Mention, scope: RecipeScope): Reference | null {
  const { match, name, usage, isServed } = mention;
  if (usage === 'bought' || isKindOfAny(match.key, MANUFACTURED_KEYS)) {
    return null;
  }
  const nouns = splitNouns(name);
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
  const canBeFormed = nouns.length === 1 && !isAccompaniment && OUTPUTS_BY_NOUN.has(noun);
  const isMade = (isNamed && isNamedDish) || (canBeFormed && scope.getFormedNouns().has(noun));
  return isMade ? { kind: 'made' } : null;
}

/** Resolves the foods among `matches` that have warnings, or all of them with `includesAll`. */
export function resolveMentions(
  text: string,
  matches: FoodMatch[],
  scope: RecipeScope,
  includesAll = false
): ResolvedMention[] {
  return findMentions(text, matches, scope, includesAll).map((mention): ResolvedMention => {
    const parts = findListedParts(mention, scope);
    const noun = getHeadNoun(mention.name);
    // The catalog has one key for a pie and its pastry, and one for a sandwich and its bread.
    const isListedByName = parts?.some(part =>
      DISH_NAME_PATTERN.test(mention.name)
        ? hasName(part, noun)
        : splitNouns(getOwnName(part)).includes(noun)
    );
    const output = isListedByName ? null : findOutput(mention, scope);
    return {
      ...mention,
      reference: output ?? (parts ? { kind: 'listed', parts } : { kind: 'unlisted' }),
    };
  });
}
