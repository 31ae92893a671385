import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/components/atomic/IconAction';
import { StatusChip } from '@/components/atomic/StatusChip';
import { ListCard } from '@/components/molecules/ListRow';
import type { ChildProfile } from '@/domain/children/childProfile';
import { checkScan, readScan } from '@/domain/scanner/checkScan';
import { getEarlierDataInstant } from '@/domain/scanner/scanFields';
import { areSummariesEqual, summarizeResult } from '@/domain/scanner/scanSummary';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useOptionalChildProfile } from '@/hooks/useFamily';
import { useDeleteWithUndo } from '@/hooks/useRecordWrites';
import { joinDetails } from '@/presenters/formatters';
import { formatProductName } from '@/presenters/scannerText';
import type { Scan } from '@/schemas/scan';

import { FindingChips } from './FindingChips';

/** A separate component, so that the label is not analysed again when `now` changes. */
function ResultChips({ scan, profile }: { scan: Scan; profile: ChildProfile }): ReactNode {
  const { t } = useTranslation();
  const result = checkScan(readScan(scan), profile);
  return (
    <FindingChips result={result}>
      {!areSummariesEqual(summarizeResult(result), scan.savedResult) && (
        <StatusChip tone='plain' icon='update' label={t('scanner.history.changed')} />
      )}
      {getEarlierDataInstant(scan) !== null && (
        <StatusChip tone='plain' icon='history' label={t('scanner.history.earlierData')} />
      )}
    </FindingChips>
  );
}

export function ScanRow({ scan, now }: { scan: Scan; now: Date }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormatter();
  const { id: scanId, childId } = scan;
  const profile = useOptionalChildProfile(childId);
  const deleteWithUndo = useDeleteWithUndo();
  const deleteAction = useAsyncAction('deleteScan', () =>
    deleteWithUndo(scanId, t('scanner.history.deleted'))
  );
  if (!profile) {
    return null;
  }

  const name = formatProductName(scan);
  return (
    <ListCard
      title={name}
      description={joinDetails(profile.child.name, formatDateTime(scan.scannedAt, now), scan.brand)}
      onPress={() => navigation.navigate('ScanResult', { childId, scanId })}
      trailing={
        <IconAction
          icon='trash-can-outline'
          label={t('scanner.history.delete', { name })}
          onPress={deleteAction.run}
        />
      }
    >
      <ResultChips scan={scan} profile={profile} />
    </ListCard>
  );
}
