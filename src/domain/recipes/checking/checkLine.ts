import type { FoodMatch, TextAnalysis, TextSpan } from '@/domain/foods/types';
import type { IngredientLine, LineWarning } from '@/schemas/swapResult';

import { findWarnings, getAllergyId, isDefinite } from './findWarnings';
import type { ListedPart } from './listedParts';
import type { RecipeScope } from './recipeScope';
import { resolveMentions, type ResolvedMention } from './resolveMentions';
import { suggestSubstitutes, type SwapOption } from './suggestSubstitutes';
import { findSwapTarget, type SwapContext, type SwapTarget } from './swapTarget';
import { createFoodMatch } from '../parsing/foodMatches';
import { collectListedKeys, findOutputs, isIngredientFood } from '../parsing/listedFoods';
import type { RecipeLine } from '../parsing/parseRecipeText';
import { isInside } from '../parsing/textSpans';
import { COMPONENT_NOUNS, DISH_HEADING_PATTERN } from '../vocabulary/layoutWords';
import { RECIPE_POINTER_PATTERN } from '../vocabulary/lineWords';
import { getHeadNoun } from '../vocabulary/wordLists';

/** A part that has a warning, with its ranked options. */
export interface PartSwap {
  part: ListedPart;
  /** Null when no single substitute can clear the part. */
  target: SwapTarget | null;
  suggestions: SwapOption[];
}

export interface CheckedLine extends RecipeLine {
  state: IngredientLine['state'];
  /** The warnings for the line's own foods, and for those that it mentions and the list lacks. */
  warnings: LineWarning[];
  /** Why the line may hold a food that was not checked. */
  uncheckedReason: 'unrecognized' | 'separateRecipe' | null;
  parts: ListedPart[];
  swaps: PartSwap[];
  mentions: ResolvedMention[];
}

/** A shorter section makes the dish in its heading only if it has that dish's bases. */
const MIN_DISH_PART_COUNT = 3;
const EGG_WHITES_PATTERN =
  /(?<!egg )\bwhites\b(?! of| and greens)|(?<=\bthe )white(?=[.;]|$| (?:until|to|into|with|only)\b)/gi;

/** `result` defaults to that of a line that is not an ingredient. */
function createCheckedLine(
  { text, ingredient, analysis, lineClass, sourceKey, sourceIndex, isInferred }: RecipeLine,
  result: Partial<CheckedLine> & Pick<CheckedLine, 'warnings'>
): CheckedLine {
  return {
    text,
    ingredient,
    analysis: result.analysis ?? analysis,
    lineClass,
    sourceKey,
    sourceIndex,
    isInferred,
    state: result.state ?? 'heading',
    warnings: result.warnings,
    uncheckedReason: result.uncheckedReason ?? null,
    parts: result.parts ?? [],
    swaps: result.swaps ?? [],
    mentions: result.mentions ?? [],
  };
}

function getUnlistedMatches(mentions: ResolvedMention[]): FoodMatch[] {
  return mentions
    .filter(({ reference }) => reference.kind === 'unlisted')
    .flatMap(({ match }) => match.members ?? match);
}

/** A title or a heading warns about an allergen unless a line below accounts for it. */
export function checkHeading(line: RecipeLine, scope: RecipeScope): CheckedLine {
  const { text, analysis, lineClass, isInferred } = line;
  // Peanut butter accounts for the peanut of "Peanut noodles", but not for "Peanuts".
  const matches = analysis.matches.filter(
    ({ key, span }) => span.end >= text.length || !scope.listedKeys.has(key)
  );
  const mentions = resolveMentions(text, matches, scope);
  // What some brands add does not apply to a dish that is made at home.
  const isDishName = lineClass === 'title' ? !isInferred : DISH_HEADING_PATTERN.test(text);
  const isUnaccounted = (warning: LineWarning): boolean =>
    isDefinite(warning) && !scope.listedAllergyIds.has(getAllergyId(warning));
  // Layout is weak evidence: what looks like a title or a heading may be an ingredient.
  const canBeIngredient = !isDishName && (lineClass !== 'title' || analysis.matches.length === 1);
  const sectionParts = scope.parts.filter(part => part.heading === text);
  const isUnmade = ({ name, warnings, usage }: ResolvedMention): boolean => {
    const sectionKeys = collectListedKeys(sectionParts.flatMap(part => part.foods));
    return (
      usage !== 'definite' &&
      text.toLowerCase().endsWith(name) &&
      sectionParts.length < MIN_DISH_PART_COUNT &&
      (findOutputs(getHeadNoun(name), sectionKeys).length === 0 ||
        (sectionParts.length === 1 && warnings.some(isUnaccounted)))
    );
  };
  const warnedMatches = mentions
    .filter(mention => {
      const { reference, warnings, match, name } = mention;
      if (reference.kind !== 'made') {
        return reference.kind === 'unlisted' && (canBeIngredient || warnings.some(isUnaccounted));
      }
      const canBeBought =
        reference.isSoldReadyMade ||
        (isInferred && canBeIngredient && isIngredientFood(match.key, name));
      return (
        (canBeBought && warnings.some(isUnaccounted)) ||
        (lineClass === 'heading' && canBeIngredient && isUnmade(mention))
      );
    })
    .flatMap(({ match }) => match.members ?? match);
  const warnings = findWarnings({ ...analysis, matches: warnedMatches }, scope.profiles).filter(
    warning => !isDishName || isUnaccounted(warning)
  );
  const isUnknown =
    lineClass === 'heading' &&
    isInferred &&
    !analysis.isRecognized &&
    !COMPONENT_NOUNS.has(getHeadNoun(text));
  return createCheckedLine(line, { warnings, uncheckedReason: isUnknown ? 'unrecognized' : null });
}

/** A step warns about the foods that are neither listed nor made from the list. */
export function checkStep(line: RecipeLine, scope: RecipeScope, isScaled: boolean): CheckedLine {
  const { text, analysis } = line;
  const foodEnds = new Set(analysis.matches.map(match => match.span.end));
  const whites =
    text.includes('white') && scope.listedKeys.has('egg')
      ? [...text.matchAll(EGG_WHITES_PATTERN)]
          // "Spring onion whites" follows a food.
          .filter(({ index }) => !foodEnds.has(index - 1))
          .map(({ 0: word, index }) =>
            createFoodMatch('eggWhite', { start: index, end: index + word.length })
          )
      : [];
  const matches = [...analysis.matches, ...whites].sort(
    (first, second) => first.span.start - second.span.start
  );
  const mentions = resolveMentions(text, matches, scope, isScaled);
  const warnings = findWarnings(
    { ...analysis, matches: getUnlistedMatches(mentions) },
    scope.profiles
  );
  return createCheckedLine(line, { warnings, mentions });
}

/** Returns false inside the line's label and its purposes. */
function isInOwnText(span: TextSpan, parts: ListedPart[]): boolean {
  return (
    span.start >= (parts[0]?.start ?? 0) &&
    !parts.some(part => part.purposes.some(purpose => isInside(span, purpose)))
  );
}

/** A line that points to another recipe is unchecked, unless a section of this one has its name. */
function getUncheckedReason(
  { text, matches, unrecognizedSpans, isRecognized }: TextAnalysis,
  parts: ListedPart[],
  scope: RecipeScope
): CheckedLine['uncheckedReason'] {
  if (
    RECIPE_POINTER_PATTERN.test(text) &&
    !scope.sectionNouns.has(getHeadNoun(parts[0]?.name ?? ''))
  ) {
    return 'separateRecipe';
  }
  if (isRecognized) {
    return null;
  }
  // "For the topping" names a part of the dish, not an unknown food.
  const hasUnknownFood = unrecognizedSpans.some(
    span =>
      isInOwnText(span, parts) ||
      !COMPONENT_NOUNS.has(getHeadNoun(text.slice(span.start, span.end)))
  );
  return hasUnknownFood || matches.length === 0 ? 'unrecognized' : null;
}

function getLineState(warnings: LineWarning[], isUnchecked: boolean): CheckedLine['state'] {
  if (warnings.length > 0) {
    return warnings.some(isDefinite) ? 'clash' : 'possible';
  }
  return isUnchecked ? 'unrecognized' : 'noMatch';
}

/** `analysis` is that of `line`, with the foods that only an ingredient line implies. */
export function checkIngredient(
  line: RecipeLine,
  analysis: TextAnalysis,
  parts: ListedPart[],
  scope: RecipeScope,
  context: SwapContext
): CheckedLine {
  const { text } = line;
  const otherMatches = analysis.matches.filter(({ span }) => !isInOwnText(span, parts));
  const mentions = otherMatches.length > 0 ? resolveMentions(text, otherMatches, scope) : [];
  const matches =
    otherMatches.length === 0
      ? analysis.matches
      : analysis.matches
          .filter(({ span }) => isInOwnText(span, parts))
          .concat(getUnlistedMatches(mentions));
  // Most lines are one part, which has already been checked.
  const onlyPart = parts.find(
    part => part.end - part.start === text.length && part.analysis.matches.length === matches.length
  );
  const warnings = onlyPart?.warnings ?? findWarnings({ ...analysis, matches }, scope.profiles);
  const uncheckedReason = getUncheckedReason(analysis, parts, scope);
  const swaps = parts
    .filter(part => part.warnings.length > 0)
    .map(part => {
      const target = findSwapTarget(part, context);
      return { part, target, suggestions: target ? suggestSubstitutes(target, context) : [] };
    });
  const state = getLineState(warnings, uncheckedReason !== null);
  return createCheckedLine(line, {
    analysis,
    state,
    warnings,
    uncheckedReason,
    parts,
    swaps,
    mentions,
  });
}
