import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeTile } from '@/components/molecules/HomeTile';
import { useLadderSteps } from '@/hooks/trials/useLadderSteps';
import { useRecords } from '@/hooks/useRecords';
import { formatTrialSummary } from '@/presenters/trialsText';

/** The number of active trials that are searched for a ladder. */
const ACTIVE_TRIAL_LIMIT = 20;

export function TrialsTile({ childId }: { childId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: activeTrials } = useRecords({
    recordType: 'foodTrial',
    childId,
    fieldValues: { status: 'active' },
    order: 'descending',
    limit: ACTIVE_TRIAL_LIMIT,
  });
  const trial = activeTrials?.find(({ kind }) => kind === 'ladder') ?? activeTrials?.[0];
  const { data: steps = [] } = useLadderSteps(trial?.id ?? '');

  return (
    <HomeTile
      icon='stairs'
      title={t('trials.tile.title')}
      summary={activeTrials && formatTrialSummary(trial, steps)}
      onPress={() => navigation.navigate('FoodTrials', { childId })}
    />
  );
}
