import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeTile, MainHomeTile } from '@/components/molecules/HomeTile';
import { getRecentScanCutoff } from '@/domain/scanner/retryRules';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { useRecordCount, useRecords } from '@/hooks/useRecords';

export function ScanTile({ childId }: { childId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MainHomeTile
      icon='barcode-scan'
      title={t('scanner.scanLabel')}
      summary={t('scanner.tileSummary')}
      onPress={() => navigation.navigate('Scanner', { childId })}
    />
  );
}

function useHistorySummary(childId: string): string | undefined {
  const { t } = useTranslation();
  const { formatRelativeDay } = useDateFormatter();
  const now = useNow();
  const scans = useRecords({ recordType: 'scan', childId, order: 'descending', limit: 1 }).data;
  const pendingCount = useRecordCount({
    recordType: 'scan',
    childId,
    minSortKey: getRecentScanCutoff(now),
    fieldValues: { status: 'pending' },
  }).data;

  if (pendingCount) {
    return t('scanner.history.waiting', { count: pendingCount });
  }
  if (scans?.[0]) {
    return t('scanner.history.last', { day: formatRelativeDay(scans[0].scannedAt, now) });
  }
  return scans && t('scanner.history.none');
}

export function ScanHistoryTile({ childId }: { childId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useHistorySummary(childId);
  return (
    <HomeTile
      icon='history'
      title={t('scanner.history.title')}
      summary={summary}
      onPress={() => navigation.navigate('ScanHistory', { childId })}
    />
  );
}
