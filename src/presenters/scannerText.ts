import { t } from 'i18next';

import type { LabelWarning } from '@/schemas/labelResult';
import type { Scan, ScanSummary, ScanVerdict } from '@/schemas/scan';

import { formatAllergenList, joinDetails } from './formatters';

export function formatProductName({ productName, barcode }: Scan): string {
  if (productName) {
    return productName;
  }
  return barcode ? t('scanner.result.barcode', { barcode }) : t('scanner.result.unnamed');
}

/** Returns one finding for each warning level in `summary`, or its verdict when it has no warnings. */
export function formatFindings(summary: ScanSummary): { verdict: ScanVerdict; text: string }[] {
  const verdicts = new Set([summary.verdict, ...summary.warnings.map(warning => warning.level)]);
  return [...verdicts].map(verdict => {
    const warnings = summary.warnings.filter(warning => warning.level === verdict);
    const allergens = formatAllergenList(warnings.map(warning => warning.allergen));
    return { verdict, text: t(`scanner.verdicts.${verdict}`, { allergens }) };
  });
}

/** Returns "Contains egg · May contain milk". */
export function formatScanSummary(summary: ScanSummary): string {
  return joinDetails(...formatFindings(summary).map(finding => finding.text));
}

export function formatWarningCause({ level, reason, cause }: LabelWarning): string {
  if (cause !== null || reason === 'traceTag') {
    return t(`scanner.result.reasons.${reason}`, { cause });
  }
  return t(`scanner.result.reasons.${level === 'contains' ? 'tag' : 'relatedTag'}`);
}
