import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeTile } from '@/components/molecules/HomeTile';
import { useRecords } from '@/hooks/useRecords';
import { formatActivePlans } from '@/presenters/oitText';

const ACTIVE_PLAN_LIMIT = 10;

export function OitTile({ childId }: { childId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: activePlans } = useRecords({
    recordType: 'oitPlan',
    childId,
    fieldValues: { active: true },
    limit: ACTIVE_PLAN_LIMIT,
  });
  const onlyPlan = activePlans?.length === 1 ? activePlans[0] : undefined;

  return (
    <HomeTile
      icon='chart-timeline-variant'
      title={t('oit.tile.title')}
      summary={activePlans && formatActivePlans(activePlans)}
      onPress={() =>
        onlyPlan
          ? navigation.navigate('OitPlan', { childId, planId: onlyPlan.id })
          : navigation.navigate('OitPlans', { childId })
      }
    />
  );
}
