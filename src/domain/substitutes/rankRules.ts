import type { Role, SubstituteRule } from './types';

const MIN_SECOND_OPTION_SCORE_RATIO = 0.8;

function getScore({ taste: [tasteScore], texture: [textureScore] }: SubstituteRule): number {
  return (tasteScore + textureScore) / 2;
}

/** Returns the best rule for `role`, and the next one when it is a real alternative. */
export function rankRules(
  rules: readonly SubstituteRule[],
  role: Role | undefined
): SubstituteRule[] {
  const sortedRules = [...rules].sort((first, second) => getScore(second) - getScore(first));
  const [best, next] = [
    ...sortedRules.filter(rule => role && rule.roles?.includes(role)),
    ...sortedRules.filter(rule => !rule.roles),
  ];
  if (!best) {
    return [];
  }
  return next && getScore(next) / getScore(best) >= MIN_SECOND_OPTION_SCORE_RATIO
    ? [best, next]
    : [best];
}
