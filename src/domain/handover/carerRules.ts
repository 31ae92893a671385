import type { PlanFields } from '@/domain/emergency/actionPlan';
import { findAllergenMatch } from '@/domain/foods/findAllergenMatch';
import { matchFoods } from '@/domain/foods/matchFoods';
import { getFieldValues } from '@/domain/records/fieldValues';
import { MAY_CONTAIN_RULES, SELF_CARE_LEVELS } from '@/schemas/actionPlan';
import type { Allergy } from '@/schemas/allergy';

/** Returns the strictest live value of each rule on which two phones can disagree. */
export function getCarerRules(
  plan: PlanFields
): Pick<PlanFields, 'mayContainRule' | 'selfCareLevel'> {
  const rules = getFieldValues(plan, 'mayContainRule');
  const levels = getFieldValues(plan, 'selfCareLevel');
  return {
    mayContainRule: MAY_CONTAIN_RULES.find(rule => rules.includes(rule))!,
    selfCareLevel: SELF_CARE_LEVELS.find(level => levels.includes(level))!,
  };
}

/** Returns the `allergies` that `suggestedFoods` contain. The text can predate an allergy. */
export function findSuggestedAllergies(suggestedFoods: string, allergies: Allergy[]): Allergy[] {
  // Each item is read by itself, so that one item's "dairy-free" cannot clear the next.
  const analyses = suggestedFoods.split(/[,;\n]/).map(item => matchFoods(item));
  return allergies.filter(allergy =>
    analyses.some(analysis => findAllergenMatch(analysis, allergy)?.level === 'contains')
  );
}
