import type { ReactNode } from 'react';

import { Picture } from '@/components/atomic/Picture';
import { ListCard } from '@/components/molecules/ListRow';
import { getLadderProgress } from '@/domain/trials/ladderProgress';
import { useLadderSteps } from '@/hooks/trials/useLadderSteps';
import { useOpenTrial } from '@/hooks/trials/useOpenTrial';
import { joinDetails } from '@/presenters/formatters';
import { formatLadderProgress, formatTrialTitle } from '@/presenters/trialsText';
import type { FoodTrial } from '@/schemas/foodTrial';

import { TrialStatusChip } from './TrialStatusChip';

export function LadderCard({ trial }: { trial: FoodTrial }): ReactNode {
  const openTrial = useOpenTrial();
  const { data: steps } = useLadderSteps(trial.id);
  const progress = steps && getLadderProgress(trial, steps);

  return (
    <ListCard
      title={formatTrialTitle(trial)}
      description={
        progress &&
        joinDetails(
          formatLadderProgress(progress),
          progress.currentIndex !== null && steps[progress.currentIndex]?.description
        )
      }
      leading={<Picture name='trials' backdrop='mint' />}
      onPress={() => openTrial(trial)}
    >
      {progress && <TrialStatusChip status={progress.status} />}
    </ListCard>
  );
}
