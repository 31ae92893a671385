import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/atomic/AppText';
import { Column } from '@/components/atomic/Layout';
import type { ScanDetails } from '@/database/queries/labelQueries';
import type { ChildResult } from '@/domain/scanner/checkFamily';
import { needsConfirmation } from '@/domain/scanner/productIdentity';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { joinDetails } from '@/presenters/formatters';
import { formatFamilyFindings, formatScanName } from '@/presenters/scannerText';

import { ConfirmProductCard } from './ConfirmProductCard';
import { LabelSections } from './LabelSections';
import { LookupNotice } from './LookupNotice';
import { ProductHeader } from './ProductHeader';
import { RejectProductLink } from './RejectProductLink';
import { ScanChangeNotices } from './ScanChangeNotices';
import { VerdictCards } from './VerdictCards';

interface CheckedScanViewProps {
  details: ScanDetails;
  /** The result of the scan's own child first. */
  childResults: ChildResult[];
  onReject: () => void;
  /** Rendered below the cards. */
  children?: ReactNode;
}

/** The body of a result: the product's labels, checked against the family's current allergies. */
export function CheckedScanView({
  details,
  childResults,
  onReject,
  children,
}: CheckedScanViewProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { scan, product } = details;
  const records = [scan, ...details.records];
  const name = formatScanName(scan, records);
  const time = dates.formatRelativeTime(scan.scannedAt, useNow());
  const isUnconfirmed = needsConfirmation(scan);
  const findings = formatFamilyFindings(childResults, dates);
  useAnnouncement(joinDetails(...findings.map(finding => finding.text), name));

  return (
    <>
      <ProductHeader
        name={name}
        description={joinDetails(
          scan.brand,
          product && !isUnconfirmed && t('products.isStarred'),
          t('scanner.result.scanned', { time })
        )}
        records={records}
      >
        {scan.barcode !== null && <RejectProductLink onReject={onReject} />}
      </ProductHeader>
      <Column gap='md'>
        <VerdictCards childResults={childResults}>
          {isUnconfirmed && <ConfirmProductCard details={details} onReject={onReject} />}
        </VerdictCards>
        <ScanChangeNotices details={details} childResults={childResults} />
        <LookupNotice scan={scan} />
        {!isUnconfirmed && children}
        <Caption>{t('scanner.result.advice')}</Caption>
      </Column>
      <LabelSections childResults={childResults} records={records} />
    </>
  );
}
