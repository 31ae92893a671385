import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/atomic/AppIcon';
import { StatusChip } from '@/components/atomic/StatusChip';
import type { FoodTrial } from '@/schemas/foodTrial';

const STATUS_ICONS: Record<FoodTrial['status'], IconName> = {
  active: 'play-circle-outline',
  paused: 'pause-circle-outline',
  complete: 'flag-outline',
};

export function TrialStatusChip({ status }: Pick<FoodTrial, 'status'>): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusChip tone='plain' icon={STATUS_ICONS[status]} label={t(`trials.statuses.${status}`)} />
  );
}
