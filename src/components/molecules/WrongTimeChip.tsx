import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/atomic/StatusChip';
import { isImplausibleTime } from '@/domain/dates/futureTime';

/** Renders nothing unless `instant` is implausibly far after `now`. */
export function WrongTimeChip({ instant, now }: { instant: string; now: Date }): ReactNode {
  const { t } = useTranslation();
  return (
    isImplausibleTime(instant, now) && (
      <StatusChip tone='warning' icon='clock-alert-outline' label={t('common.wrongTime')} />
    )
  );
}
