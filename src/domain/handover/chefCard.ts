import { sortBySeverity } from '@/domain/children/childProfile';
import type { FoodKey } from '@/domain/foods/types';
import type { Allergen } from '@/schemas/allergenKeys';
import { getAllergyKind, type Allergy } from '@/schemas/allergy';

/** Groups that cooks divide differently from one country to the next. */
export const SPLIT_GROUPS: Partial<Record<FoodKey, FoodKey[]>> = {
  shellfish: ['crustaceans', 'molluscs'],
  seafood: ['fish', 'crustaceans', 'molluscs'],
};

/** The tree nuts that EU and UK labels must declare. */
export const COMMON_TREE_NUT_KEYS = [
  'almond',
  'brazilNut',
  'cashew',
  'hazelnut',
  'macadamia',
  'pecan',
  'pistachio',
  'walnut',
] as const;

/** Coeliac disease that is recorded for wheat alone must not read as allowing barley. */
const COELIAC_ALLERGEN: Allergen = { allergenKey: 'gluten', customName: null };

/** Most serious first. Each has its own sentence on the card. */
const CATEGORIES = ['seriousAllergy', 'allergy', 'coeliac', 'intolerance'] as const;

type ChefCardCategory = (typeof CATEGORIES)[number];

interface ChefCardGroup {
  category: ChefCardCategory;
  allergens: Allergen[];
}

function getCategory(allergy: Allergy): ChefCardCategory {
  const kind = getAllergyKind(allergy);
  if (allergy.severity === 'anaphylaxisRisk') {
    return 'seriousAllergy';
  }
  if (kind === 'coeliac' || kind === 'intolerance') {
    return kind;
  }
  return allergy.severity === 'severe' ? 'seriousAllergy' : 'allergy';
}

/** Beside a serious allergy every allergy counts as serious, so that no cook ranks them. */
export function groupForChefCard(allergies: Allergy[]): ChefCardGroup[] {
  const hasSeriousAllergy = allergies.map(getCategory).includes('seriousAllergy');
  const getGroupCategory = (allergy: Allergy): ChefCardCategory =>
    hasSeriousAllergy && getCategory(allergy) === 'allergy'
      ? 'seriousAllergy'
      : getCategory(allergy);

  return CATEGORIES.flatMap(category => {
    const members = sortBySeverity(allergies).filter(
      allergy => getGroupCategory(allergy) === category
    );
    const allergens = category === 'coeliac' ? [COELIAC_ALLERGEN, ...members] : members;
    return members.length > 0 ? { category, allergens } : [];
  });
}
