import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { checkScan, readScan } from '@/domain/scanner/checkScan';
import { summarizeResult } from '@/domain/scanner/scanSummary';
import { useChildProfiles } from '@/hooks/useFamily';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { formatProductName, formatScanSummary } from '@/presenters/scannerText';

import { VERDICT_STYLES } from './verdictStyles';

/** Further alerts appear as these are opened. */
const MAX_BANNER_COUNT = 5;

function ScanAlertBanner({ scanId }: { scanId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profiles = useChildProfiles();
  const scan = useRecord('scan', scanId).data;
  if (!scan) {
    return null;
  }

  const reading = readScan(scan);
  const childResults = profiles
    .map(profile => ({ name: profile.child.name, result: checkScan(reading, profile) }))
    .filter(({ result }) => result.warnings.length > 0);
  const lines = childResults.map(({ name, result }) =>
    t('scanner.alert.warning', { name, result: formatScanSummary(summarizeResult(result)) })
  );
  const hasDefiniteWarning = childResults.some(({ result }) => result.verdict === 'contains');
  const cardProps = {
    description: t('scanner.alert.product', { product: formatProductName(scan) }),
    onPress: () => navigation.navigate('ScanResult', { childId: scan.childId, scanId }),
  };

  // The allergy that caused the alert may have been deleted since.
  return lines.length === 0 ? (
    <StatusCard tone='info' icon='update' title={t('scanner.result.changed')} {...cardProps} />
  ) : (
    <StatusCard
      {...VERDICT_STYLES[hasDefiniteWarning ? 'contains' : 'mayContain']}
      title={lines.join('\n')}
      {...cardProps}
    />
  );
}

/** One banner for each scan in which a later lookup found an allergen of any child. */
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
