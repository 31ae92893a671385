import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/components/atomic/IconAction';
import { StatusChip } from '@/components/atomic/StatusChip';
import { MenuDialog } from '@/components/dialogs/MenuDialog';
import { ListCard } from '@/components/molecules/ListRow';
import { SwipeToDelete } from '@/components/molecules/SwipeToDelete';
import { WrongTimeChip } from '@/components/molecules/WrongTimeChip';
import type { ScanDetails } from '@/database/queries/labelQueries';
import { findSupersession, readScan } from '@/domain/scanner/readScan';
import { getEarlierDataInstant } from '@/domain/scanner/scanFields';
import { matchesSavedResult } from '@/domain/scanner/scanSummary';
import { useFamilyCheck } from '@/hooks/scanner/useFamilyCheck';
import { useStarToggle } from '@/hooks/scanner/useStarToggle';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useOptionalChildProfile } from '@/hooks/useFamily';
import { useDeleteWithUndo } from '@/hooks/useRecordWrites';
import { joinDetails } from '@/presenters/formatters';
import { formatScanFindings, formatScanName } from '@/presenters/scannerText';
import { keepCurrentLabels } from '@/store/scanner/labelThunks';

import { FindingChips } from './FindingChips';
import { ProductPicture } from './ProductPicture';

/** A separate component, so that the label is not analysed again when `now` changes. */
function ResultChips({
  details: { scan, records, hasUnreadableRecords },
}: {
  details: ScanDetails;
}): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const childResults = useFamilyCheck(readScan(scan, records, hasUnreadableRecords), scan.childId);
  const isSuperseded = findSupersession(scan, records) !== null;
  const isChanged =
    !hasUnreadableRecords &&
    childResults[0] &&
    !matchesSavedResult(childResults[0].result, scan.savedResult);
  return (
    <FindingChips findings={formatScanFindings(childResults, scan.childId, dates)}>
      {(isSuperseded || isChanged) && (
        <StatusChip
          tone='plain'
          icon='update'
          label={t(isSuperseded ? 'scanner.history.superseded' : 'scanner.history.changed')}
        />
      )}
      {!isSuperseded && getEarlierDataInstant(scan) !== null && (
        <StatusChip tone='plain' icon='history' label={t('scanner.history.earlierData')} />
      )}
    </FindingChips>
  );
}

export function ScanRow({ details, now }: { details: ScanDetails; now: Date }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { formatTime } = useDateFormatter();
  const { scan, records } = details;
  const { id: scanId, childId } = scan;
  const profile = useOptionalChildProfile(childId);
  // The list recycles this component, so a boolean would move the menu to another scan.
  const [menuScanId, setMenuScanId] = useState<string | null>(null);
  const starToggle = useStarToggle(details);
  const deleteWithUndo = useDeleteWithUndo();
  const deleteAction = useAsyncAction('deleteScan', async () => {
    await dispatch(keepCurrentLabels(details.product));
    await deleteWithUndo(scanId, t('scanner.history.deleted'));
  });
  if (!profile) {
    return null;
  }

  const name = formatScanName(scan, records);
  return (
    <>
      <SwipeToDelete itemId={scanId} onDelete={deleteAction.run}>
        <ListCard
          title={name}
          description={joinDetails(profile.child.name, formatTime(scan.scannedAt), scan.brand)}
          leading={<ProductPicture records={[scan, ...records]} />}
          onPress={() => navigation.navigate('ScanResult', { childId, scanId })}
          trailing={
            <IconAction
              icon='dots-vertical'
              label={t('scanner.history.menu', { name })}
              onPress={() => setMenuScanId(scanId)}
            />
          }
        >
          <ResultChips details={details} />
          <WrongTimeChip instant={scan.scannedAt} now={now} />
        </ListCard>
      </SwipeToDelete>
      {menuScanId === scanId && (
        <MenuDialog
          title={name}
          items={[
            ...(starToggle ? [starToggle] : []),
            {
              icon: 'trash-can-outline',
              label: t('scanner.history.delete'),
              onPress: deleteAction.run,
            },
          ]}
          onClose={() => setMenuScanId(null)}
        />
      )}
    </>
  );
}
