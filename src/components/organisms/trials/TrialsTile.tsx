import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeTile } from '@/components/molecules/HomeTile';
import { useRecords } from '@/hooks/useRecords';
import { formatActiveTrials } from '@/translations/trialText';

export function TrialsTile({ childId }: { childId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: activeTrials } = useRecords({
    recordType: 'foodTrial',
    childId,
    fieldValues: { status: 'active' },
    order: 'descending',
    limit: 2,
  });

  return (
    <HomeTile
      icon='stairs'
      title={t('trials.tile.title')}
      summary={activeTrials && formatActiveTrials(activeTrials)}
      onPress={() => navigation.navigate('FoodTrials', { childId })}
    />
  );
}
