import type { Allergen } from '@/schemas/allergenKeys';

import { findWholeWords } from './findWholeWords';
import { hasHigherPrecedence } from './foodContents';
import { resolveAllergen } from './resolveAllergen';
import { collectCommonAllergens, getMatchReason, type CommonAllergens } from './screenFoods';
import type { AllergenMatch, FoodKey, MatchReason, TextAnalysis, TextSpan } from './types';

interface Evidence {
  reason: MatchReason;
  span: TextSpan;
  key?: FoodKey;
}

function collectEvidence(analysis: TextAnalysis, allergen: Allergen): Evidence[] {
  const resolved = resolveAllergen(allergen);
  const evidence: Evidence[] = [];
  for (const { key, span, contents } of analysis.matches) {
    const reason = getMatchReason(contents, resolved);
    if (reason) {
      evidence.push({ reason, span, key });
    }
  }
  for (const term of resolved.unresolvedTerms) {
    for (const span of findWholeWords(analysis.text, term)) {
      evidence.push({ reason: 'ingredient', span });
    }
  }
  return evidence.sort((first, second) => first.span.start - second.span.start);
}

export function mergeOverlappingSpans(sortedSpans: TextSpan[]): TextSpan[] {
  const mergedSpans: TextSpan[] = [];
  for (const span of sortedSpans) {
    const lastSpan = mergedSpans.at(-1);
    if (lastSpan && span.start < lastSpan.end) {
      lastSpan.end = Math.max(lastSpan.end, span.end);
    } else {
      mergedSpans.push({ ...span });
    }
  }
  return mergedSpans;
}

/**
 * Returns the highest-precedence match for `allergen`. A definite match omits the possible spans.
 */
export function findAllergenMatch(
  analysis: TextAnalysis,
  allergen: Allergen
): AllergenMatch | null {
  const evidence = collectEvidence(analysis, allergen);
  if (evidence.length === 0) {
    return null;
  }

  const { reason } = evidence.reduce((selected, item) =>
    hasHigherPrecedence(item.reason, selected.reason) ? item : selected
  );
  const causes =
    reason === 'ingredient' ? evidence.filter(item => item.reason === reason) : evidence;
  const spans = mergeOverlappingSpans(causes.map(cause => cause.span));
  const foodKeys = [...new Set(causes.flatMap(cause => cause.key ?? []))];
  return reason === 'ingredient'
    ? { level: 'contains', reason, spans, foodKeys }
    : { level: 'possible', reason, spans, foodKeys };
}

export function findCommonAllergens(analysis: TextAnalysis): CommonAllergens {
  return collectCommonAllergens(analysis.matches.map(match => match.contents));
}
