import { buildDelete, buildInsert, type RecordChange } from '@/domain/records/recordChanges';
import { getProductId, type SwapPreference } from '@/schemas/recipe';
import { FAMILY_ID } from '@/schemas/recordEnvelope';

import type { SwapOption } from '../checking/suggestSubstitutes';
import type { SwapTarget } from '../checking/swapTarget';

/** A preference holds for one role. The family's own product holds for all, except for eggs. */
function getPreferenceRole(target: SwapTarget, option: SwapOption): SwapPreference['role'] {
  return option.source === 'family' && !target.ruleSet.itemName ? null : (target.role ?? null);
}

/** Returns the preferences that apply to `target`. */
export function filterPreferences(
  preferences: SwapPreference[],
  { ruleSet, role }: SwapTarget
): SwapPreference[] {
  return preferences.filter(
    preference => preference.foodId === ruleSet.id && (preference.role ?? role) === role
  );
}

export function isPreferred(
  preferences: SwapPreference[],
  target: SwapTarget,
  option: SwapOption
): boolean {
  return filterPreferences(preferences, target).some(
    ({ productId }) => productId === getProductId(option.ruleId)
  );
}

/** Makes `option` the only preference for `target`, or removes it if it already is one. */
export function buildPreferenceChanges(
  preferences: SwapPreference[],
  target: SwapTarget,
  option: SwapOption
): RecordChange[] {
  const deletions = filterPreferences(preferences, target).map(({ id }) => buildDelete(id));
  const fields = {
    foodId: target.ruleSet.id,
    role: getPreferenceRole(target, option),
    productId: getProductId(option.ruleId),
  };
  return isPreferred(preferences, target, option)
    ? deletions
    : [...deletions, buildInsert('swapPreference', { childId: FAMILY_ID }, fields)];
}
