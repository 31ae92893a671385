import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { useIntroductionSummary } from '@/hooks/trials/useIntroductionSummary';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatDatedOutcome } from '@/translations/trialText';

import { OUTCOME_INDICATORS } from './trialIndicators';

export function PastReactionNotice({ trialId }: { trialId: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const { data: summary, isError, refetch } = useIntroductionSummary(trialId);

  if (isError) {
    return (
      <StatusCard
        tone='warning'
        icon='alert'
        title={t('trials.entries.loadFailed')}
        description={t('common.retry')}
        onPress={refetch}
      />
    );
  }
  return (
    summary?.reactionEntry && (
      <StatusCard
        {...OUTCOME_INDICATORS[summary.reactionEntry.outcome]}
        title={formatDatedOutcome(summary.reactionEntry, formatter)}
        description={t('trials.entries.reactionAdvice')}
      />
    )
  );
}
