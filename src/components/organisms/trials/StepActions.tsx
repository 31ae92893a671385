import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { ButtonRow } from '@/components/atomic/Layout';
import { isStepPaused } from '@/domain/trials/ladderProgress';
import { useLadderActions } from '@/hooks/trials/useLadderActions';
import type { LadderStep } from '@/schemas/foodTrial';

/** The buttons of the current step, or of any paused step. */
export function StepActions({ step }: { step: LadderStep }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { markStepDone, resumeStep } = useLadderActions();
  const routeParams = { childId: step.childId, trialId: step.parentId, stepId: step.id };

  if (isStepPaused(step)) {
    return (
      <ActionButton
        variant='outlined'
        label={t('trials.steps.resume')}
        onPress={() => resumeStep(step)}
      />
    );
  }
  return (
    <ButtonRow>
      <ActionButton
        variant='outlined'
        label={t('trials.steps.pause')}
        onPress={() => navigation.navigate('PauseLadderStep', routeParams)}
      />
      <ActionButton
        variant='tonal'
        label={t('trials.steps.markDone')}
        onPress={() => markStepDone(step)}
      />
    </ButtonRow>
  );
}
