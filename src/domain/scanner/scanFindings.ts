import type { Allergen } from '@/schemas/allergenKeys';
import type { LabelWarning } from '@/schemas/labelResult';
import type { ScanSummary, ScanVerdict } from '@/schemas/scan';

interface ScanFinding {
  verdict: ScanVerdict;
  allergens: Allergen[];
}

/** Returns one finding for each warning level in `summary`, or its verdict when it has none. */
export function listScanFindings(summary: ScanSummary): ScanFinding[] {
  const verdicts = new Set([summary.verdict, ...summary.warnings.map(warning => warning.level)]);
  return [...verdicts].map(verdict => ({
    verdict,
    allergens: summary.warnings
      .filter(warning => warning.level === verdict)
      .map(warning => warning.allergen),
  }));
}

/** A null `cause` comes from a tag, which is a `relatedTag` unless it names the allergen itself. */
export function resolveWarningReason({
  level,
  reason,
  cause,
}: LabelWarning): LabelWarning['reason'] | 'relatedTag' {
  if (cause !== null || reason === 'traceTag') {
    return reason;
  }
  return level === 'contains' ? 'tag' : 'relatedTag';
}
