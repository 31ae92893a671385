import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/atomic/StatusChip';
import { formatFrequency } from '@/presenters/oitText';

export function ExtraDoseChip({ dailyDoseCount }: { dailyDoseCount: number }): ReactNode {
  const { t } = useTranslation();
  const frequency = formatFrequency(dailyDoseCount).toLowerCase();
  return <StatusChip tone='danger' icon='plus-box' label={t('oit.dose.extra', { frequency })} />;
}
