import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PartialResultNotice } from '@/components/molecules/PartialResultNotice';
import { StatusCard } from '@/components/molecules/StatusCard';
import { useTrialSummary } from '@/hooks/trials/useTrialSummary';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatDatedOutcome } from '@/presenters/trialsText';

import { OUTCOME_INDICATORS } from './trialIndicators';

export function PastReactionNotice({
  trialId,
  stepId,
}: {
  trialId: string;
  stepId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const result = useTrialSummary(trialId, stepId);
  const entry = result.data?.reactionEntry;

  return (
    <>
      <PartialResultNotice title={t('trials.entries.loadFailed')} result={result} />
      {entry && (
        <StatusCard
          {...OUTCOME_INDICATORS[entry.outcome]}
          title={formatDatedOutcome(entry, dates)}
          description={t('trials.entries.reactionAdvice')}
        />
      )}
    </>
  );
}
