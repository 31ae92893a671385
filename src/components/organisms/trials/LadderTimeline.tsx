import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconAction } from '@/components/atomic/IconAction';
import { Column, Row } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { isStepPaused } from '@/domain/trials/ladderProgress';
import { useLadderActions } from '@/hooks/trials/useLadderActions';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useNow } from '@/hooks/useNow';
import type { FoodTrial, LadderStep, TrialEntry } from '@/schemas/foodTrial';
import { spacing } from '@/styles/spacing';

import { FoodConflictChips } from './FoodConflictChips';
import { StepActions } from './StepActions';
import { StepDetails } from './StepDetails';
import { StepEntries } from './StepEntries';
import { StepMarker } from './StepMarker';
import { StepRecipeLink } from './StepRecipeLink';

interface LadderTimelineProps {
  trial: FoodTrial;
  steps: LadderStep[];
  entries: TrialEntry[];
  currentIndex: number | null;
}

export function LadderTimeline({
  trial,
  steps,
  entries,
  currentIndex,
}: LadderTimelineProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const now = useNow();
  const { reopenStep } = useLadderActions();
  const isActive = trial.status === 'active';
  const reopenableIndex = (currentIndex ?? steps.length) - 1;

  return (
    <View>
      {steps.map((step, index) => {
        const stepProps = { stepNumber: index + 1, isCurrent: isActive && index === currentIndex };
        const details = (
          <>
            <StepDetails step={step} now={now} {...stepProps} />
            {step.recipeId !== null && <StepRecipeLink trial={trial} recipeId={step.recipeId} />}
          </>
        );
        const entryList = (
          <StepEntries
            entries={entries.filter(entry => entry.stepId === step.id)}
            isCurrent={stepProps.isCurrent}
            now={now}
          />
        );
        return (
          <Row key={step.id} gap='md' style={styles.row}>
            <View style={styles.markerColumn}>
              <StepMarker isDone={step.doneAt !== null} {...stepProps} />
              {index < steps.length - 1 && (
                <View style={[styles.connector, { backgroundColor: colors.outlineVariant }]} />
              )}
            </View>
            <View style={styles.content}>
              {stepProps.isCurrent ? (
                <ToneCard isOutlined style={styles.currentCard}>
                  {details}
                  <FoodConflictChips
                    childId={trial.childId}
                    food={step.description}
                    ladderFood={trial.food}
                  />
                  {entryList}
                  <StepActions step={step} />
                </ToneCard>
              ) : (
                <Column gap='xs'>
                  {details}
                  {entryList}
                  {isActive && isStepPaused(step) && <StepActions step={step} />}
                </Column>
              )}
            </View>
            {isActive && index === reopenableIndex && (
              <IconAction
                icon='undo-variant'
                label={t('trials.steps.reopen', { description: step.description })}
                onPress={() => reopenStep(step)}
              />
            )}
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  markerColumn: { alignItems: 'center' },
  connector: { flexGrow: 1, width: 2 },
  content: { flex: 1, paddingBottom: spacing.sm },
  currentCard: { marginBottom: spacing.sm },
});
