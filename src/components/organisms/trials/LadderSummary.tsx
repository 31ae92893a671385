import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Caption, Heading } from '@/components/atomic/AppText';
import { WrapRow } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import type { LadderProgress } from '@/domain/trials/ladderProgress';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { joinDetails } from '@/presenters/formatters';
import { formatLadderProgress } from '@/presenters/trialsText';
import type { FoodTrial } from '@/schemas/foodTrial';
import { layout } from '@/styles/layout';
import { radius, spacing } from '@/styles/spacing';

import { TrialStatusChip } from './TrialStatusChip';

interface LadderSummaryProps {
  childName: string;
  trial: FoodTrial;
  progress: LadderProgress;
}

export function LadderSummary({ childName, trial, progress }: LadderSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate } = useDateFormatter();
  const { doneStepCount, stepCount, status } = progress;

  return (
    <ToneCard tone={status === 'active' ? 'primary' : 'neutral'}>
      <WrapRow>
        <Heading variant='headlineSmall' style={[layout.grow, layout.shrink]}>
          {formatLadderProgress(progress)}
        </Heading>
        <TrialStatusChip status={status} />
      </WrapRow>
      {stepCount > 0 && (
        <View style={styles.progressBar}>
          <ProgressBar
            animatedValue={doneStepCount / stepCount}
            aria-label={t('trials.ladder.progressLabel', { doneStepCount, stepCount })}
            style={[styles.progressBar, { backgroundColor: colors.surface }]}
          />
        </View>
      )}
      <Caption>
        {joinDetails(
          childName,
          trial.prescribedDate &&
            t('trials.ladder.prescribedOn', { date: formatDate(trial.prescribedDate) })
        )}
      </Caption>
      {trial.notes ? <Caption>{trial.notes}</Caption> : null}
    </ToneCard>
  );
}

const styles = StyleSheet.create({
  progressBar: { borderRadius: radius.small, height: spacing.sm },
});
