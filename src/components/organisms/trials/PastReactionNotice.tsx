import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PartialResultNotice } from '@/components/molecules/PartialResultNotice';
import { StatusCard } from '@/components/molecules/StatusCard';
import { useIntroductionSummary } from '@/hooks/trials/useIntroductionSummary';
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
  const formatter = useDateFormatter();
  const result = useIntroductionSummary(trialId, stepId);
  const entry = result.data?.reactionEntry;

  return (
    <>
      <PartialResultNotice title={t('trials.entries.loadFailed')} result={result} />
      {entry && (
        <StatusCard
          {...OUTCOME_INDICATORS[entry.outcome]}
          title={formatDatedOutcome(entry, formatter)}
          description={t('trials.entries.reactionAdvice')}
        />
      )}
    </>
  );
}
