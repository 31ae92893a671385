import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/atomic/AppText';
import { IconBadge } from '@/components/atomic/IconBadge';
import { ListCard } from '@/components/molecules/ListRow';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { joinDetails } from '@/presenters/formatters';
import type { TrialEntry } from '@/schemas/foodTrial';

import { OUTCOME_INDICATORS } from './trialIndicators';

export function TrialEntryCard({ entry, now }: { entry: TrialEntry; now: Date }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useDateFormatter();
  const { id: entryId, childId, parentId: trialId } = entry;

  return (
    <ListCard
      title={formatDay(entry.date, now)}
      description={joinDetails(entry.amount, t(`trials.outcomes.${entry.outcome}`))}
      leading={<IconBadge {...OUTCOME_INDICATORS[entry.outcome]} />}
      onPress={() => navigation.navigate('EditTrialEntry', { childId, trialId, entryId })}
    >
      {entry.notes ? <Caption numberOfLines={3}>{entry.notes}</Caption> : null}
    </ListCard>
  );
}
