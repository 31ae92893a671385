import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { readScan } from '@/domain/scanner/readScan';
import { useAlertOwnerIds } from '@/hooks/scanner/useLabelAlerts';
import { useScanDetails } from '@/hooks/scanner/useScanDetails';
import { formatScanName } from '@/presenters/scannerText';

import { LabelAlertBanner } from './LabelAlertBanner';

function ScanAlertBanner({ scanId }: { scanId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const details = useScanDetails(scanId).data;
  if (!details) {
    return null;
  }

  const { scan, records, hasUnreadableRecords } = details;
  return (
    <LabelAlertBanner
      reading={readScan(scan, records, hasUnreadableRecords)}
      description={t('scanner.alert', { product: formatScanName(scan, records) })}
      onPress={() => navigation.navigate('ScanResult', { childId: scan.childId, scanId })}
    />
  );
}

/** One banner for each scan in which a later lookup found an allergen of any child. */
export function ScanAlertBanners(): ReactNode {
  return useAlertOwnerIds('scanAlert').map(scanId => (
    <ScanAlertBanner key={scanId} scanId={scanId} />
  ));
}
