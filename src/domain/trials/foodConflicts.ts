import { findAllergenMatch, findCommonAllergens } from '@/domain/foods/findAllergenMatch';
import { matchFoods } from '@/domain/foods/matchFoods';
import type { CommonAllergens } from '@/domain/foods/screenFoods';
import type { AllergenMatch } from '@/domain/foods/types';
import type { Allergy } from '@/schemas/allergy';

const CONFLICT_LEVELS = ['contains', 'possible', 'related'] as const;

export interface FoodConflict {
  level: (typeof CONFLICT_LEVELS)[number];
  allergies: Allergy[];
}

interface FoodCheck {
  /** Most certain first. */
  conflicts: FoodConflict[];
  /** Allergies that have no conflict but cannot be excluded, because the name is unrecognized. */
  uncheckedAllergies: Allergy[];
}

function getConflictLevel(match: AllergenMatch | null): FoodConflict['level'] | undefined {
  return match?.reason === 'closeRelative' ? 'related' : match?.level;
}

/** Compares `food` with all of `allergies`, confirmed or not. */
export function checkFood(food: string, allergies: Allergy[]): FoodCheck {
  const analysis = matchFoods(food);
  const levels = allergies.map(allergy => getConflictLevel(findAllergenMatch(analysis, allergy)));
  const filterAllergies = (level: FoodConflict['level'] | undefined): Allergy[] =>
    allergies.filter((_, index) => levels[index] === level);

  return {
    conflicts: CONFLICT_LEVELS.filter(level => levels.includes(level)).map(level => ({
      level,
      allergies: filterAllergies(level),
    })),
    uncheckedAllergies:
      analysis.isRecognized || food.trim() === '' ? [] : filterAllergies(undefined),
  };
}

/** Omits the allergies that a ladder of `ladderFood` reintroduces, since each step has those. */
export function excludeLadderAllergies(
  ladderFood: string | undefined,
  allergies: Allergy[]
): Allergy[] {
  if (ladderFood === undefined) {
    return allergies;
  }
  const analysis = matchFoods(ladderFood);
  return allergies.filter(allergy => findAllergenMatch(analysis, allergy)?.level !== 'contains');
}

export function findFoodAllergens(food: string): CommonAllergens {
  return findCommonAllergens(matchFoods(food));
}
