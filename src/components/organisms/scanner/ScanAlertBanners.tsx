import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { checkScan, readScan } from '@/domain/scans/checkScan';
import { summarizeResult } from '@/domain/scans/scanSummary';
import { useOptionalChildProfile } from '@/hooks/useFamily';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { formatProductName, formatScanSummary } from '@/translations/scannerText';

import { VERDICT_STYLES } from './verdictStyles';

/** Further alerts appear as these are opened. */
const MAX_BANNER_COUNT = 5;

function ScanAlertBanner({ scanId }: { scanId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scan = useRecord('scan', scanId).data;
  const profile = useOptionalChildProfile(scan?.childId ?? null);
  if (!scan || !profile) {
    return null;
  }

  const summary = summarizeResult(checkScan(readScan(scan), profile));
  return (
    <StatusCard
      {...VERDICT_STYLES[summary.verdict]}
      title={formatScanSummary(summary)}
      description={t('scanner.alert', {
        product: formatProductName(scan),
        name: profile.child.name,
      })}
      onPress={() => navigation.navigate('ScanResult', { childId: scan.childId, scanId })}
    />
  );
}

/** One banner for each scan, of any child, in which a later lookup found an allergen. */
export function ScanAlertBanners(): ReactNode {
  const { data: alerts = [] } = useRecords({
    recordType: 'scanAlert',
    order: 'descending',
    limit: MAX_BANNER_COUNT,
  });
  // Two devices can each create an alert for the same scan.
  const scanIds = new Set(alerts.flatMap(alert => alert.parentId ?? []));
  return [...scanIds].map(scanId => <ScanAlertBanner key={scanId} scanId={scanId} />);
}
