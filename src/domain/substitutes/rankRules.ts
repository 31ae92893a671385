import type { Role, SubstituteRule } from './types';

const MIN_SECOND_OPTION_SCORE_RATIO = 0.8;

/** The ratings of a rule that the recipe or the family supplies, and that is never ranked. */
export const UNRATED: Pick<SubstituteRule, 'taste' | 'texture'> = {
  taste: [0, ''],
  texture: [0, ''],
};

function getScore({ taste, texture }: SubstituteRule): number {
  return (taste[0] + texture[0]) / 2;
}

function compareScores(first: SubstituteRule, second: SubstituteRule): number {
  return getScore(second) - getScore(first);
}

/** Returns the `rules` that work in `role`, best first. */
export function sortRules(
  rules: readonly SubstituteRule[],
  role: Role | undefined
): SubstituteRule[] {
  return [
    ...rules.filter(rule => role && rule.roles?.includes(role)).sort(compareScores),
    ...rules.filter(rule => !rule.roles).sort(compareScores),
  ];
}

/**
 * Returns the best usable rule for `role`, and the next one when it is a real alternative.
 * `isUsable` is expensive, so it is called in rank order and only until two rules pass.
 */
export function rankRules(
  rules: readonly SubstituteRule[],
  role: Role | undefined,
  isUsable: (rule: SubstituteRule) => boolean = () => true
): SubstituteRule[] {
  const rankedRules = sortRules(rules, role);
  const bestIndex = rankedRules.findIndex(isUsable);
  const best = rankedRules[bestIndex];
  if (!best) {
    return [];
  }
  const next = rankedRules.slice(bestIndex + 1).find(isUsable);
  return next && getScore(next) / getScore(best) >= MIN_SECOND_OPTION_SCORE_RATIO
    ? [best, next]
    : [best];
}
