import { parseAmount } from '@/domain/amounts/parseAmount';
import { matchFoods } from '@/domain/foods/matchFoods';
import { findRuleSet } from '@/domain/substitutes/findRuleSet';

import { type ClassifiedLine, hasAmount } from './classifyLine';

type TitleCertainty = 'certain' | 'probable' | 'none';

const MAX_TITLE_LENGTH = 120;
const DISH_PATTERN =
  /(?:cake|\b(?:bake|bar|biscuit|bite|bolognese|bowl|bread|brownie|bun|burger|carbonara|casserole|cookie|cr[eê]pe|crumble|curry|dip|flapjack|fritter|frittata|gratin|lasagn[ae]|loaf|meatball|meringue|mousse|muffin|omelett?e?|pavlova|pie|pizza|pudding|quiche|recipe|risotto|salad|sandwich|scone|shortbread|smoothie|soup|sponge|stew|stir[ -]fry|taco|tart|toast|traybake|waffle))s?\b|^scrambled /i;

function isTitleCase(text: string): boolean {
  return / [A-Z]/.test(text) && !/ [a-z]{5}/.test(text);
}

function canBeTitle({ kind, text }: ClassifiedLine): boolean {
  if (kind !== 'ingredient' && kind !== 'heading') {
    return false;
  }
  if (text.length > MAX_TITLE_LENGTH || /^(?:for|to) |:$/i.test(text)) {
    return false;
  }
  const { amount } = parseAmount(text);
  return !amount || (amount.unit === null && isTitleCase(text) && DISH_PATTERN.test(text));
}

/** Returns true for the name of one food that recipes use: "Butter", "Crusty bread". */
function isIngredientName(text: string): boolean {
  const { matches, isRecognized } = matchFoods(text);
  const [match, ...otherMatches] = matches;
  if (!match || otherMatches.length > 0 || !isRecognized) {
    return false;
  }
  return !DISH_PATTERN.test(text) || findRuleSet(match.key, [text]) !== undefined;
}

/** Returns true for "Scrambled eggs" above "3 eggs". */
function isDishOfNextLine(text: string, nextText: string): boolean {
  return (
    DISH_PATTERN.test(text) &&
    matchFoods(text).matches[0]?.key === matchFoods(nextText).matches[0]?.key
  );
}

/** Returns true for any short line above "Ingredients", such as "Melt in the middle puddings". */
function isAboveIngredientsMarker({ kind, text }: ClassifiedLine, next: ClassifiedLine): boolean {
  return (
    next.kind === 'ingredientsMarker' &&
    (kind === 'step' || kind === 'ingredient') &&
    text.length <= MAX_TITLE_LENGTH &&
    !parseAmount(text).amount?.unit
  );
}

/** Decides from the layout, then from the wording, whether the first of `lines` is a title. */
export function detectTitle(lines: ClassifiedLine[], rawLines: string[]): TitleCertainty {
  const [first, second] = lines;
  if (first && second && isAboveIngredientsMarker(first, second)) {
    return 'certain';
  }
  if (!first || !second || !canBeTitle(first)) {
    return 'none';
  }
  const hasTitleMarkup =
    lines.some(line => line.kind === 'ingredientsMarker') ||
    second.kind === 'metadata' ||
    rawLines[0]?.startsWith('# ');
  if (hasTitleMarkup) {
    return 'certain';
  }
  if (first.isListItem) {
    return 'none';
  }

  const { text } = first;
  const isDoubleSpaced = rawLines[3] === '' && !rawLines[5];
  const isSeparate =
    (rawLines[1] === '' && !isDoubleSpaced) || second.isListItem || second.kind === 'heading';
  if (hasAmount(text) || (isIngredientName(text) && !isDishOfNextLine(text, second.text))) {
    const hasTitleWording = isTitleCase(text) || DISH_PATTERN.test(text);
    return isSeparate && hasTitleWording ? 'probable' : 'none';
  }
  if (isSeparate) {
    return 'certain';
  }
  return DISH_PATTERN.test(text) && lines.some(line => hasAmount(line.text)) ? 'probable' : 'none';
}
