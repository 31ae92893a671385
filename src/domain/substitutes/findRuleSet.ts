import { getSelfAndAncestorKeys } from '@/domain/foods/foodGraph';
import { memoize } from '@/domain/foods/memoize';
import type { FoodKey } from '@/domain/foods/types';

import { RULE_SETS } from './rules';
import type { RuleSet } from './types';

/** Returns the sets of `key` and of its groups: nearest food first, then sets with a pattern. */
const getCandidateRuleSets = memoize((key: FoodKey): RuleSet[] =>
  getSelfAndAncestorKeys(key).flatMap(foodKey => {
    const ruleSets = RULE_SETS.filter(ruleSet => ruleSet.foodKeys.includes(foodKey));
    return [
      ...ruleSets.filter(ruleSet => ruleSet.textPattern),
      ...ruleSets.filter(ruleSet => !ruleSet.textPattern),
    ];
  })
);

/** Returns the most specific rule set for `key` whose `textPattern`, if any, is in one of `texts`. */
export function findRuleSet(key: FoodKey, texts: string[]): RuleSet | undefined {
  return getCandidateRuleSets(key).find(
    ({ textPattern }) => !textPattern || texts.some(text => textPattern.test(text))
  );
}
