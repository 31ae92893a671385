import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import type { ScanDetails } from '@/database/queries/labelQueries';
import type { ChildResult } from '@/domain/scanner/checkFamily';
import { findScanChange, findSupersession } from '@/domain/scanner/readScan';
import { matchesSavedResult } from '@/domain/scanner/scanSummary';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatSavedResult } from '@/presenters/scannerText';

import { LabelChangeCard } from './LabelChangeCard';

interface ScanChangeNoticesProps {
  details: ScanDetails;
  /** The result of the scan's own child first. */
  childResults: ChildResult[];
}

/** Shows how the result differs from the saved one, and how the product's label has changed. */
export function ScanChangeNotices({
  details: { scan, records, hasUnreadableRecords },
  childResults,
}: ScanChangeNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const supersession = findSupersession(scan, records);
  const change = supersession ? supersession.change : findScanChange(scan, records);
  const isResultChanged =
    childResults[0] && !matchesSavedResult(childResults[0].result, scan.savedResult);
  const result = formatSavedResult(scan.savedResult);
  // `savedResult` can say "None listed", which an unreadable record can contradict.
  const showsSavedResult = !hasUnreadableRecords;

  return (
    <>
      {showsSavedResult && supersession && (
        <StatusCard
          tone='info'
          icon='update'
          title={t('scanner.change.superseded', { date: formatDate(supersession.seenAt) })}
          description={t('scanner.change.supersededResult', { result })}
        />
      )}
      {showsSavedResult && !supersession && isResultChanged && (
        <StatusCard
          tone='info'
          icon='update'
          title={t('scanner.result.changed')}
          description={t('scanner.result.savedResult', { result })}
        />
      )}
      {change && <LabelChangeCard change={change} childResults={childResults} />}
    </>
  );
}
