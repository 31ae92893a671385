import { t } from 'i18next';

import { listScanFindings, resolveWarningReason } from '@/domain/scanner/scanFindings';
import type { LabelWarning } from '@/schemas/labelResult';
import type { Scan, ScanSummary, ScanVerdict } from '@/schemas/scan';

import { formatAllergenList, joinDetails } from './formatters';

export function formatProductName({ productName, barcode }: Scan): string {
  if (productName) {
    return productName;
  }
  return barcode ? t('scanner.result.barcode', { barcode }) : t('scanner.result.unnamed');
}

export function formatFindings(summary: ScanSummary): { verdict: ScanVerdict; text: string }[] {
  return listScanFindings(summary).map(({ verdict, allergens }) => ({
    verdict,
    text: t(`scanner.verdicts.${verdict}`, { allergens: formatAllergenList(allergens) }),
  }));
}

/** Returns "Contains egg · May contain milk". */
export function formatScanSummary(summary: ScanSummary): string {
  return joinDetails(...formatFindings(summary).map(finding => finding.text));
}

export function formatWarningCause(warning: LabelWarning): string {
  return t(`scanner.result.reasons.${resolveWarningReason(warning)}`, { cause: warning.cause });
}
