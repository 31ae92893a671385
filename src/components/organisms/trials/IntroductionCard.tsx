import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/atomic/StatusChip';
import { ListCard } from '@/components/molecules/ListRow';
import { useOpenTrial } from '@/hooks/trials/useOpenTrial';
import { useTrialSummary } from '@/hooks/trials/useTrialSummary';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { joinDetails } from '@/presenters/formatters';
import { formatDatedOutcome, formatLastEntry } from '@/presenters/trialsText';
import type { FoodTrial } from '@/schemas/foodTrial';

import { FoodBadge } from './FoodBadge';
import { FoodConflictChips } from './FoodConflictChips';
import { OUTCOME_INDICATORS } from './trialIndicators';

export function IntroductionCard({ trial, now }: { trial: FoodTrial; now: Date }): ReactNode {
  const { t } = useTranslation();
  const openTrial = useOpenTrial();
  const dates = useDateFormatter();
  const { id: trialId, childId, food, status } = trial;
  const { data: summary, isError, isIncomplete } = useTrialSummary(trialId);
  const pendingText =
    isError || isIncomplete ? t('trials.entries.loadFailed') : t('common.loading');

  return (
    <ListCard
      title={food}
      description={joinDetails(
        status !== 'active' && t(`trials.statuses.${status}`),
        summary && !isIncomplete ? formatLastEntry(summary.lastEntry, dates, now) : pendingText
      )}
      leading={<FoodBadge food={food} />}
      onPress={() => openTrial(trial)}
    >
      <FoodConflictChips childId={childId} food={food} />
      {summary?.reactionEntry && (
        <StatusChip
          {...OUTCOME_INDICATORS[summary.reactionEntry.outcome]}
          label={formatDatedOutcome(summary.reactionEntry, dates)}
        />
      )}
    </ListCard>
  );
}
