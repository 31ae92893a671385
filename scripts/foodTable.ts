import { FOOD_KEYS } from '@/domain/foods/catalog';
import { getFoodContents } from '@/domain/foods/foodContents';
import {
  getAncestorKeys,
  getDescendantKeys,
  getFoodAliases,
  getFoodName,
  isBaseFood,
  isKindOf,
} from '@/domain/foods/foodGraph';
import { getCommonAllergens } from '@/domain/foods/screenFoods';
import type { FoodContents, FoodKey } from '@/domain/foods/types';
import { COMMON_ALLERGEN_KEYS } from '@/schemas/allergenKeys';

export const FOOD_TABLE_PATH = 'guides/food-allergens.csv';

const COLUMN_NAMES = [
  'Food',
  'Contains',
  'May contain',
  'Other ingredients',
  'Other possible ingredients',
  'Group',
  'Other names',
];
/** Without it, Excel does not decode the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

const compareNames = new Intl.Collator('en').compare;

/** Returns the definite base foods without their groups. Wheat is an allergy of its own, and stays. */
function getDefiniteKeys(contents: FoodContents): FoodKey[] {
  const isDefinite = (key: FoodKey): boolean => contents.get(key) === 'ingredient';
  return [...contents.keys()].filter(
    key =>
      isBaseFood(key) &&
      isDefinite(key) &&
      (key === 'wheat' || !getDescendantKeys(key).some(isDefinite))
  );
}

/** Returns the other base foods. A group replaces its members when `contents` has all of them. */
function getPossibleKeys(contents: FoodContents, definiteKeys: FoodKey[]): FoodKey[] {
  const hasAllMembers = (key: FoodKey): boolean =>
    contents.has(key) && getDescendantKeys(key).every(memberKey => contents.has(memberKey));
  const hasPossibleMember = (key: FoodKey): boolean =>
    [key, ...getDescendantKeys(key)].some(memberKey => contents.get(memberKey) !== 'ingredient');
  return [...contents.keys()]
    .filter(key => isBaseFood(key) && !definiteKeys.includes(key) && hasPossibleMember(key))
    .filter(key => hasAllMembers(key) && !getAncestorKeys(key).some(hasAllMembers));
}

function joinNames(keys: FoodKey[]): string {
  return keys.map(getFoodName).sort(compareNames).join(', ');
}

/** Lists `allergenKeys`, and the allergen of each of `foodKeys`: "milk, gluten (barley, wheat)". */
function formatCommonAllergens(allergenKeys: FoodKey[], foodKeys: FoodKey[]): string {
  return COMMON_ALLERGEN_KEYS.flatMap(allergenKey => {
    const name = getFoodName(allergenKey);
    const memberKeys = foodKeys.filter(key => getAncestorKeys(key).includes(allergenKey));
    if (memberKeys.length > 0) {
      return `${name} (${joinNames(memberKeys)})`;
    }
    if (allergenKeys.includes(allergenKey)) {
      return name;
    }
    return foodKeys.includes(allergenKey) ? `${name} (any kind)` : [];
  }).join(', ');
}

function createRow(key: FoodKey): [string, ...string[]] {
  const contents = getFoodContents(key);
  const { contains, possible } = getCommonAllergens([key]);
  const definiteKeys = getDefiniteKeys(contents);
  const possibleKeys = getPossibleKeys(contents, definiteKeys);
  const isOtherFood = (otherKey: FoodKey): boolean =>
    otherKey !== key && !COMMON_ALLERGEN_KEYS.some(allergenKey => isKindOf(otherKey, allergenKey));
  return [
    getFoodName(key),
    formatCommonAllergens(contains, definiteKeys),
    formatCommonAllergens(possible, possibleKeys),
    joinNames(definiteKeys.filter(isOtherFood)),
    joinNames(possibleKeys.filter(isOtherFood)),
    joinNames(getAncestorKeys(key).slice(0, 1)),
    getFoodAliases(key).join(', '),
  ];
}

function quoteField(field: string): string {
  return /[",]/.test(field) ? `"${field.replaceAll('"', '""')}"` : field;
}

/** Returns the effective allergens of every catalog food as CSV, with one line for each food. */
export function createFoodTable(): string {
  const rows = FOOD_KEYS.map(createRow).sort(([first], [second]) => compareNames(first, second));
  const lines = [COLUMN_NAMES, ...rows].map(row => `${row.map(quoteField).join(',')}\n`);
  return BYTE_ORDER_MARK + lines.join('');
}
