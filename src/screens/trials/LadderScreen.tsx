import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, type ActionButtonProps } from '@/components/atomic/ActionButton';
import { IconAction } from '@/components/atomic/IconAction';
import { Illustration } from '@/components/atomic/Illustration';
import { ButtonRow } from '@/components/atomic/Layout';
import { EmptyState } from '@/components/molecules/EmptyState';
import { PartialResultNotice } from '@/components/molecules/PartialResultNotice';
import { Section } from '@/components/molecules/Section';
import { StatusCard } from '@/components/molecules/StatusCard';
import { LadderOutlines } from '@/components/organisms/trials/LadderOutlines';
import { LadderSummary } from '@/components/organisms/trials/LadderSummary';
import { LadderTimeline } from '@/components/organisms/trials/LadderTimeline';
import { StepEntries } from '@/components/organisms/trials/StepEntries';
import { StepReorderList } from '@/components/organisms/trials/StepReorderList';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { getLadderProgress, isStepPaused } from '@/domain/trials/ladderProgress';
import { combineRecordResults } from '@/hooks/queryResult';
import { useLadderActions } from '@/hooks/trials/useLadderActions';
import { useLadderSteps } from '@/hooks/trials/useLadderSteps';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { formatTrialTitle } from '@/presenters/trialsText';
import type { FoodTrial, LadderStep, TrialEntry } from '@/schemas/foodTrial';
import type { ScreenProps } from '@/screens/routes';

interface LadderDetailsProps {
  childName: string;
  trial: FoodTrial;
  steps: LadderStep[];
  /** Newest first. */
  entries: TrialEntry[];
  notice: ReactNode;
}

function LadderDetails({
  childName,
  trial,
  steps,
  entries,
  notice,
}: LadderDetailsProps): ReactNode {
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
    if (progress.currentIndex === null) {
      return {
        label: t('trials.ladder.finish'),
        onPress: () => setLadderStatus(trial, 'complete'),
      };
    }
    const currentStep = steps[progress.currentIndex]!;
    if (isStepPaused(currentStep)) {
      return null;
    }
    return {
      icon: 'plus',
      label: t('trials.steps.addTry'),
      onPress: () =>
        navigation.navigate('EditTrialEntry', { ...routeParams, stepId: currentStep.id }),
    };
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
      {notice}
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

export function LadderScreen({ route }: ScreenProps<'Ladder'>): ReactNode {
  const { t } = useTranslation();
  const { childId, trialId } = route.params;
  const { name } = useChildProfile(childId).child;
  const result = combineRecordResults({
    trial: useRecord('foodTrial', trialId),
    steps: useLadderSteps(trialId),
    entries: useRecords({ recordType: 'trialEntry', parentId: trialId, order: 'descending' }),
  });

  return (
    <QueryScreen title={t('trials.kinds.ladder.editorTitle', { name })} result={result}>
      {ladder => (
        <LadderDetails
          childName={name}
          notice={<PartialResultNotice result={result} />}
          {...ladder}
        />
      )}
    </QueryScreen>
  );
}
