import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, type ActionButtonProps } from '@/components/atomic/ActionButton';
import { IconAction } from '@/components/atomic/IconAction';
import { Illustration } from '@/components/atomic/Illustration';
import { ButtonRow } from '@/components/atomic/Layout';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Section } from '@/components/molecules/Section';
import { StatusCard } from '@/components/molecules/StatusCard';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { getLadderProgress } from '@/domain/trials/ladderProgress';
import { useLadderActions } from '@/hooks/trials/useLadderActions';
import { useNow } from '@/hooks/useNow';
import { formatTrialTitle } from '@/presenters/trialsText';
import type { FoodTrial, LadderStep, TrialEntry } from '@/schemas/foodTrial';

import { LadderOutlines } from './LadderOutlines';
import { LadderSummary } from './LadderSummary';
import { LadderTimeline } from './LadderTimeline';
import { StepEntries } from './StepEntries';
import { StepReorderList } from './StepReorderList';

interface LadderViewProps {
  childName: string;
  trial: FoodTrial;
  steps: LadderStep[];
  /** Newest first. */
  entries: TrialEntry[];
}

export function LadderView({ childName, trial, steps, entries }: LadderViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setLadderStatus } = useLadderActions();
  const [isReordering, setIsReordering] = useState(false);
  const progress = getLadderProgress(trial, steps);
  const now = useNow();
  const orphanedEntries = entries.filter(({ stepId }) => !steps.some(step => step.id === stepId));
  const hasSteps = steps.length > 0;
  const routeParams = { childId: trial.childId, trialId: trial.id };
  const addStepAction: ActionButtonProps = {
    icon: 'plus',
    label: t('trials.steps.add'),
    onPress: () => navigation.navigate('EditLadderStep', routeParams),
  };

  function getFooterAction(): ActionButtonProps | null {
    if (isReordering) {
      return { label: t('trials.ladder.finishReordering'), onPress: () => setIsReordering(false) };
    }
    if (trial.status !== 'active') {
      return {
        variant: 'outlined',
        label: trial.status === 'paused' ? t('trials.ladder.resume') : t('trials.ladder.reopen'),
        onPress: () => setLadderStatus(trial, 'active'),
      };
    }
    if (!hasSteps) {
      return addStepAction;
    }
    return progress.currentIndex === null
      ? { label: t('trials.ladder.finish'), onPress: () => setLadderStatus(trial, 'complete') }
      : null;
  }
  const footerAction = getFooterAction();

  return (
    <ScreenTemplate
      title={formatTrialTitle(trial)}
      actions={
        <IconAction
          icon='pencil-outline'
          label={t('trials.kinds.ladder.edit')}
          onPress={() => navigation.navigate('EditFoodTrial', { ...routeParams, kind: 'ladder' })}
        />
      }
      footer={footerAction && <ActionButton {...footerAction} />}
    >
      <LadderSummary childName={childName} trial={trial} progress={progress} />
      {!hasSteps && (
        <>
          <LadderOutlines trial={trial} />
          <EmptyState
            picture={<Illustration name='ladder' size={80} />}
            title={t('trials.ladder.emptyTitle')}
            description={t('trials.ladder.emptyDescription', { name: childName })}
          />
        </>
      )}
      {isReordering && <StepReorderList steps={steps} />}
      {hasSteps && !isReordering && (
        <>
          <LadderTimeline
            trial={trial}
            steps={steps}
            entries={entries}
            currentIndex={progress.currentIndex}
          />
          <ButtonRow>
            <ActionButton variant='tonal' {...addStepAction} />
            {steps.length > 1 && (
              <ActionButton
                variant='outlined'
                icon='swap-vertical'
                label={t('trials.ladder.reorder')}
                onPress={() => setIsReordering(true)}
              />
            )}
          </ButtonRow>
          <StatusCard
            tone='info'
            icon='information-outline'
            description={t('trials.ladder.advice', { name: childName })}
          />
        </>
      )}
      {orphanedEntries.length > 0 && !isReordering && (
        <Section title={t('trials.steps.orphanedTries')}>
          <StepEntries entries={orphanedEntries} isCurrent={false} now={now} />
        </Section>
      )}
    </ScreenTemplate>
  );
}
