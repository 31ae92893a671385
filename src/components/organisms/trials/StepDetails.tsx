import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText, Caption } from '@/components/atomic/AppText';
import { Column } from '@/components/atomic/Layout';
import { StatusChip } from '@/components/atomic/StatusChip';
import { getOpenOrReactionPauses } from '@/domain/trials/ladderProgress';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatPause, formatStepDate } from '@/presenters/trialsText';
import type { LadderStep } from '@/schemas/foodTrial';
import { MIN_TOUCH_TARGET } from '@/styles/spacing';

interface StepDetailsProps {
  step: LadderStep;
  stepNumber: number;
  isCurrent: boolean;
  now: Date;
}

/** A step's text, which opens its editor, and its pauses. */
export function StepDetails({ step, stepNumber, isCurrent, now }: StepDetailsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateFormatter();
  const { id: stepId, childId, parentId: trialId, description } = step;
  const details = formatStepDate(step, dates, now);

  return (
    <Column gap='xs'>
      <TouchableRipple
        role='button'
        aria-label={t('trials.steps.label', { number: stepNumber, description, details })}
        onPress={() => navigation.navigate('EditLadderStep', { childId, trialId, stepId })}
        style={styles.touchTarget}
      >
        <View>
          <AppText variant={isCurrent ? 'titleLarge' : 'titleMedium'}>{description}</AppText>
          <Caption>{details}</Caption>
        </View>
      </TouchableRipple>
      {getOpenOrReactionPauses(step).map(pause => (
        <StatusChip
          key={pause.pausedAt}
          tone={pause.reason === 'reaction' ? 'danger' : 'neutral'}
          icon='pause-circle-outline'
          label={formatPause(pause, dates)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_TARGET },
});
