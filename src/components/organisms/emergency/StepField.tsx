import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconAction } from '@/components/atomic/IconAction';
import { Row } from '@/components/atomic/Layout';
import { TextField } from '@/components/molecules/fields/TextField';
import { ReorderButtons } from '@/components/molecules/ReorderButtons';
import { isRequiredStep } from '@/domain/plans/planSteps';
import type { StepKey } from '@/schemas/actionPlan';
import type { PlanStepsFormValues } from '@/schemas/forms/planForm';
import { FIELD_HEIGHT, spacing } from '@/styles/spacing';
import { formatStepNote } from '@/translations/emergencyText';

interface StepFieldProps {
  control: Control<PlanStepsFormValues>;
  stepKey: StepKey | null;
  index: number;
  stepCount: number;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
}

/** Only an added step can be moved, so that adrenaline always stays ahead of the call. */
export function StepField({
  control,
  stepKey,
  index,
  stepCount,
  onMove,
  onRemove,
}: StepFieldProps): ReactNode {
  const { t } = useTranslation();
  const number = index + 1;
  const label = t('emergency.editor.step', { number });
  const note = formatStepNote(stepKey);

  return (
    <View>
      <TextField
        multiline
        control={control}
        name={`steps.${index}.text`}
        label={label}
        hint={note ? t('emergency.editor.noteHint', { note }) : undefined}
        minHeight={FIELD_HEIGHT}
      />
      {!isRequiredStep(stepKey) && (
        <Row gap='none' style={styles.actions}>
          {stepKey === null && (
            <ReorderButtons
              name={label.toLowerCase()}
              index={index}
              itemCount={stepCount}
              onMove={onMove}
            />
          )}
          <IconAction
            icon='trash-can-outline'
            label={t('emergency.editor.removeStep', { number })}
            onPress={onRemove}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons' own padding already separates this step from the next.
  actions: { justifyContent: 'flex-end', marginBottom: -spacing.md },
});
