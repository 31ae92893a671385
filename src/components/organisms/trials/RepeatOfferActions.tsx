import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { IconBadge } from '@/components/atomic/IconBadge';
import { ListCard } from '@/components/molecules/ListRow';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { isFoodPromptable } from '@/domain/trials/repeatOffers';
import { useSuspectedFoods } from '@/hooks/diary/useSuspectedFoods';
import { combineResults } from '@/hooks/queryResult';
import { useRecordRepeatEntry } from '@/hooks/trials/useRecordRepeatEntry';
import { useTrialSummary } from '@/hooks/trials/useTrialSummary';
import { useChildProfile } from '@/hooks/useFamily';
import type { FoodTrial } from '@/schemas/foodTrial';

interface RepeatOfferActionsProps {
  trial: FoodTrial;
  now: Date;
  onEditInterval: () => void;
}

/** Renders only for a food that was eaten when last offered and has never had a reaction. */
export function RepeatOfferActions({
  trial,
  now,
  onEditInterval,
}: RepeatOfferActionsProps): ReactNode {
  const { t } = useTranslation();
  const profile = useChildProfile(trial.childId);
  const { run, isPending } = useRecordRepeatEntry(trial);
  const { data, isIncomplete } = combineResults({
    summary: useTrialSummary(trial.id),
    suspects: useSuspectedFoods([trial.childId]),
  });
  if (!data || isIncomplete || trial.status === 'paused') {
    return null;
  }
  const { lastEntry, reactionEntry } = data.summary;
  const isRepeatable =
    !reactionEntry &&
    lastEntry?.outcome === 'noReaction' &&
    isFoodPromptable(trial.food, profile, data.suspects);

  return (
    isRepeatable && (
      <>
        <ListCard
          title={t('trials.repeat.title')}
          description={
            trial.offerIntervalDays === null
              ? t('trials.repeat.unset')
              : t('trials.repeat.summary', { count: trial.offerIntervalDays })
          }
          leading={<IconBadge icon='repeat' tone='neutral' />}
          onPress={onEditInterval}
        />
        {lastEntry.date !== toCalendarDate(now) && (
          <ActionButton
            variant='tonal'
            icon='silverware-spoon'
            label={t('trials.repeat.label')}
            isPending={isPending}
            onPress={run}
          />
        )}
      </>
    )
  );
}
