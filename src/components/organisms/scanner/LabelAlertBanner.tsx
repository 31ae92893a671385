import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { checkFamily } from '@/domain/scanner/checkFamily';
import type { ScanReading } from '@/domain/scanner/readScan';
import { useChildProfiles } from '@/hooks/useFamily';
import { formatWarningFindings } from '@/presenters/scannerText';

import { VERDICT_STYLES } from './verdictStyles';

interface LabelAlertBannerProps {
  reading: ScanReading;
  description: string;
  onPress: () => void;
}

export function LabelAlertBanner({ reading, ...cardProps }: LabelAlertBannerProps): ReactNode {
  const { t } = useTranslation();
  const findings = formatWarningFindings(checkFamily(reading, useChildProfiles(), []));

  // The allergy that caused the alert may have been deleted since.
  return findings[0] ? (
    <StatusCard
      {...VERDICT_STYLES[findings[0].kind]}
      title={findings.map(finding => finding.text).join('\n')}
      {...cardProps}
    />
  ) : (
    <StatusCard tone='info' icon='update' title={t('scanner.result.changed')} {...cardProps} />
  );
}
