import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/atomic/AppText';
import { Column } from '@/components/atomic/Layout';
import { StatusCard } from '@/components/molecules/StatusCard';
import type { ChildProfile } from '@/domain/children/childProfile';
import type { ScanReading, ScanResult } from '@/domain/scanner/checkScan';
import { areSummariesEqual, summarizeResult } from '@/domain/scanner/scanSummary';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { joinDetails } from '@/presenters/formatters';
import { formatProductName, formatScanSummary } from '@/presenters/scannerText';
import type { Scan } from '@/schemas/scan';

import { IngredientsSection } from './IngredientsSection';
import { LookupNotice } from './LookupNotice';
import { OtherAllergensSection } from './OtherAllergensSection';
import { ProductHeader } from './ProductHeader';
import { SiblingSection } from './SiblingSection';
import { SourceCredit } from './SourceCredit';
import { VerdictCards } from './VerdictCards';

interface CheckedScanViewProps {
  scan: Scan;
  profile: ChildProfile;
  reading: ScanReading;
  result: ScanResult;
}

/** The body of a result: the scan's stored labels, checked against the current allergies. */
export function CheckedScanView({
  scan,
  profile,
  reading,
  result,
}: CheckedScanViewProps): ReactNode {
  const { t } = useTranslation();
  const summary = summarizeResult(result);
  useAnnouncement(
    joinDetails(profile.child.name, formatScanSummary(summary), formatProductName(scan))
  );

  return (
    <>
      <ProductHeader scan={scan} />
      <Column gap='md'>
        <VerdictCards result={result} profile={profile} />
        <LookupNotice scan={scan} />
        {!areSummariesEqual(summary, scan.savedResult) && (
          <StatusCard
            tone='info'
            icon='update'
            title={t('scanner.result.changed')}
            description={t('scanner.result.savedResult', {
              result: formatScanSummary(scan.savedResult),
            })}
          />
        )}
        <Caption>{t('scanner.result.advice')}</Caption>
      </Column>
      <SiblingSection reading={reading} childId={scan.childId} />
      <OtherAllergensSection result={result} />
      {result.labels.map(label => (
        <IngredientsSection key={label.source} label={label} />
      ))}
      {scan.listing && <SourceCredit listing={scan.listing} />}
    </>
  );
}
