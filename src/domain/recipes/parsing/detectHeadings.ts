import { getFoodName, getSourceKeys } from '@/domain/foods/foodGraph';
import type { FoodMatch } from '@/domain/foods/types';

import { isProse } from './classifyLine';
import { collectListedKeys, findOutputs, isIngredientFood, isKindOfAny } from './listedFoods';
import type { SourceLine } from './splitSourceLines';
import {
  COMPONENT_NOUNS,
  HOME_MADE_BASES,
  INGREDIENT_WORDING_PATTERN,
  PANTRY_KEYS,
  SECTION_NOUNS,
} from '../vocabulary/layoutWords';
import { MANUFACTURED_KEYS } from '../vocabulary/recipeOutputs';
import { getHeadNoun } from '../vocabulary/wordLists';

export type TitleCertainty = 'certain' | 'probable' | 'none';

/**
 * What a line without an amount names: something that the lines below it make or repeat, a
 * `component` that they could make but that shops also sell, a food that they lack, or none of these.
 */
type Subject = 'summary' | 'component' | 'pantry' | 'ingredient' | 'other';

const MAX_TITLE_LENGTH = 120;
const MAX_HEADING_LENGTH = 60;
const MAX_SECTION_LINE_COUNT = 15;
const MAIN_INGREDIENT_COUNT = 5;
const MIN_HEADING_SCORE = 2;
const SUBJECT_SCORES: Record<Subject, number> = {
  summary: 2,
  other: 0,
  component: -1,
  ingredient: -3,
  pantry: -5,
};
/** A number that is part of a name: "3-ingredient", "One pot", "Three cheese". */
const NAME_NUMBER_PATTERN =
  /^\w+(?:[ -](?:ingredient|layer|pot|pan|bowl|tray|cheese|bean|step|day|way)s?|-(?:egg(?! white| yolk)|milk|nut|seed))[ -](?!of )[a-z]/i;

function isTitleCase(text: string): boolean {
  return /^\S+ .*\b[A-Z]|^\S+ [A-Z]/.test(text) && !/(?:^| )[a-z]{5}/.test(text);
}

function isUpperCase(text: string): boolean {
  return /[A-Z]{3}/.test(text) && !/[a-z]/.test(text);
}

function removeBrackets(text: string): string {
  return text.replace(/ ?\([^()]*\)/g, '');
}

/** Returns true when the first `linesBelow` make the food: the butter and icing sugar of "Buttercream". */
function isMadeBelow({ key }: FoodMatch, name: string, linesBelow: SourceLine[]): boolean {
  const mainLines = linesBelow.slice(0, MAIN_INGREDIENT_COUNT);
  const mainKeys = collectListedKeys(mainLines.flatMap(line => line.analysis.matches));
  const sourceKeys = getSourceKeys(key);
  const [qualifier = '', noun] = name.toLowerCase().split(' ');
  const hasQualifier =
    noun !== undefined && mainLines.some(({ text }) => text.toLowerCase().includes(qualifier));
  return (
    (HOME_MADE_BASES[key] ?? []).some(baseKey => mainKeys.has(baseKey)) ||
    [name, getFoodName(key)]
      .flatMap(text => findOutputs(getHeadNoun(text), mainKeys))
      .some(
        ({ isSoldReadyMade, evidence, baseGroups }) =>
          isSoldReadyMade &&
          evidence !== 'name' &&
          (hasQualifier ||
            (mainLines.length > 1 &&
              baseGroups.length + sourceKeys.length > 0 &&
              sourceKeys.every(sourceKey => mainKeys.has(sourceKey))))
      )
  );
}

function getSubject({ text, analysis }: SourceLine, linesBelow: SourceLine[]): Subject {
  const foods = analysis.matches.filter(match => match.certainty !== 'nearMiss');
  const head = foods.at(-1);
  const namedFoods = foods.filter(({ key }) => !isKindOfAny(key, PANTRY_KEYS));
  if (!head) {
    return 'other';
  }
  const name = text.slice(head.span.start, head.span.end);
  const foodsBelow = linesBelow.flatMap(line => line.analysis.matches);
  const listedKeys = collectListedKeys(foodsBelow);
  if (namedFoods.length === 0 && analysis.isRecognized) {
    const isFlavouredButter = foods.length > 1 && head.key === 'butter' && listedKeys.has('butter');
    return isFlavouredButter ? 'summary' : 'pantry';
  }
  // Mayonnaise does not repeat "Eggs", but peanut butter explains "Peanut noodles".
  const isRepeated =
    foods.length > 1 || !analysis.isRecognized
      ? namedFoods.some(({ key }) => listedKeys.has(key))
      : foodsBelow.some(({ key }) => isKindOfAny(key, [head.key]));
  const isIngredient = analysis.isRecognized && isIngredientFood(head.key, name);
  const canBeMade = !isKindOfAny(head.key, MANUFACTURED_KEYS);
  if (isRepeated || (canBeMade && isMadeBelow(head, name, linesBelow))) {
    return 'summary';
  }
  if (canBeMade && findOutputs(getHeadNoun(name), listedKeys).length > 0) {
    return isIngredient ? 'component' : 'summary';
  }
  const listedSourceKeys = getSourceKeys(head.key).filter(key => listedKeys.has(key));
  if (name.includes(' ') && listedSourceKeys.length > 1) {
    return 'component';
  }
  return isIngredient ? 'ingredient' : 'other';
}

/** Decides from the shape of the whole text, then from the wording, whether `lines` start with a title. */
export function detectTitle(lines: SourceLine[], hasTitleMarkup: boolean): TitleCertainty {
  const [first, ...body] = lines;
  const [second] = body;
  if (!first || !second || first.form === 'metadata' || first.form.endsWith('Marker')) {
    return 'none';
  }
  const { text, form, ingredient } = first;
  const isAboveMarker = second.form === 'ingredientsMarker' || second.form === 'metadata';
  const isMeasured = ingredient.amount && !NAME_NUMBER_PATTERN.test(text);
  // "15 Bean Soup" has a count, but stands out from the ingredients by its case.
  const hasIngredientsMarker = body.some(line => line.form === 'ingredientsMarker');
  const listLines = body.filter(line => line.form === 'phrase');
  const hasLowercaseList =
    body.length > 2 &&
    !listLines
      .slice(0, 3)
      .some(line => line.ingredient.amount && /^[A-Z]/.test(line.ingredient.name));
  const isDistinct =
    second.form === 'ingredientsMarker' ||
    (isTitleCase(ingredient.description) &&
      (isAboveMarker || hasIngredientsMarker || hasLowercaseList));
  if (text.length > MAX_TITLE_LENGTH || (isMeasured && (ingredient.amount?.unit || !isDistinct))) {
    return 'none';
  }
  if (isAboveMarker || hasTitleMarkup) {
    return 'certain';
  }
  const measuredLines = body.filter(line => line.ingredient.amount && !isProse(line));
  const isStep = isProse(first) && (text.endsWith('.') || measuredLines.length === 0);
  if (isStep || (form === 'heading' && /^(?:for|to) |:$/i.test(text))) {
    return 'none';
  }
  if (hasIngredientsMarker) {
    return 'certain';
  }

  const isUnmeasuredRecipe = measuredLines.length < 2 && listLines.length > 1 && body.some(isProse);
  const subject = getSubject(first, isUnmeasuredRecipe ? listLines : measuredLines);
  const isSeparate =
    second.isBlockStart || second.form === 'heading' || (second.isListItem && !first.isListItem);
  const isWholeRecipe = measuredLines.length > 1 && body.some(isProse);
  if (subject === 'pantry' || (first.isListItem && second.isListItem && !second.isBlockStart)) {
    return isSeparate && isWholeRecipe ? 'probable' : 'none';
  }
  if (subject === 'ingredient' || INGREDIENT_WORDING_PATTERN.test(text)) {
    const hasHeadings = body.some((_, index) => isPlainHeading(body, index, false));
    const isAboveHeading = second.form === 'heading' || isPlainHeading(body, 0, hasHeadings);
    return isWholeRecipe ||
      isAboveHeading ||
      (isSeparate && (isTitleCase(text) || measuredLines.length > 2))
      ? 'probable'
      : 'none';
  }
  if (isSeparate) {
    return 'certain';
  }
  const isDishName =
    first.analysis.isRecognized &&
    (isUnmeasuredRecipe || measuredLines.length > (subject === 'component' ? 1 : 0));
  return subject === 'summary' || isDishName || isWholeRecipe || measuredLines.length > 2
    ? 'probable'
    : 'none';
}

/**
 * Returns true when the line at `index` of an ingredient list is a heading that has neither a colon
 * nor "For the". A list that has other headings also starts with one.
 */
export function isPlainHeading(
  list: SourceLine[],
  index: number,
  hasOtherHeadings: boolean
): boolean {
  const line = list[index];
  const next = list[index + 1];
  if (!line || line.ingredient.amount || next?.form !== 'phrase') {
    return false;
  }
  const text = removeBrackets(line.text);
  const isPlainItem =
    line.isListItem && next.isListItem && !line.isBlockStart && !isUpperCase(text);
  if (
    isPlainItem ||
    text.length > MAX_HEADING_LENGTH ||
    /[,:]| or /.test(text) ||
    INGREDIENT_WORDING_PATTERN.test(line.text)
  ) {
    return false;
  }

  const linesBelow = list.slice(index + 1, index + MAX_SECTION_LINE_COUNT);
  const sectionEnd = linesBelow.findIndex(
    (other, offset) => offset > 0 && (other.isBlockStart || other.form === 'heading')
  );
  const section = sectionEnd < 0 ? linesBelow : linesBelow.slice(0, sectionEnd);
  const noun = getHeadNoun(text.replace(/ for .*/i, ''));
  const subject = getSubject(
    line,
    section.filter(other => other.ingredient.amount)
  );
  const evidence: [isPresent: boolean, score: number][] = [
    [line.isBlockStart && !next.isBlockStart, index === 0 ? 1 : 4],
    [list[0]?.isBlockStart === true && !line.isBlockStart, -1],
    [isUpperCase(text) && !isUpperCase(next.text), 3],
    [next.isListItem && !line.isListItem, 3],
    [isTitleCase(text) && !isTitleCase(next.ingredient.description), 1],
    [SECTION_NOUNS.has(noun), 5],
    [COMPONENT_NOUNS.has(noun), text.includes(' ') ? 1 : 3],
    [hasOtherHeadings, index === 0 ? 6 : 1],
    [section.slice(0, 2).every(other => other.ingredient.amount), 1],
    [/^[a-z]/.test(text), -2],
    [/ and \w+$/.test(text), -3],
    [!next.ingredient.amount, -2],
  ];
  const score = evidence.reduce((sum, [isPresent, points]) => sum + (isPresent ? points : 0), 0);
  return score + SUBJECT_SCORES[subject] >= MIN_HEADING_SCORE;
}
