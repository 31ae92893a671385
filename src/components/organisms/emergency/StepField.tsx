import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconAction } from '@/components/atomic/IconAction';
import { Row } from '@/components/atomic/Layout';
import { TextField } from '@/components/molecules/fields/TextField';
import { ReorderButtons } from '@/components/molecules/ReorderButtons';
import { isRequiredStep } from '@/domain/emergency/planSteps';
import { formatStepNote } from '@/presenters/emergencyText';
import type { StepKey } from '@/schemas/actionPlan';
import type { PlanStepsFormValues } from '@/schemas/forms/planForm';
import { layout } from '@/styles/layout';
import { FIELD_HEIGHT, MIN_TOUCH_TARGET, spacing } from '@/styles/spacing';

interface StepFieldProps {
  control: Control<PlanStepsFormValues>;
  stepKey: StepKey | null;
  index: number;
  stepCount: number;
  /** True when any step of the list can be removed, so that all fields have one width. */
  hasRemoveColumn: boolean;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
}

/** Only an added step can be moved, so that the adrenaline step precedes the call step. */
export function StepField({
  control,
  stepKey,
  index,
  stepCount,
  hasRemoveColumn,
  onMove,
  onRemove,
}: StepFieldProps): ReactNode {
  const { t } = useTranslation();
  const number = index + 1;
  const label = t('emergency.editor.step', { number });
  const note = formatStepNote(stepKey);

  return (
    <Row gap='none' style={styles.row}>
      <View style={layout.fill}>
        <TextField
          multiline
          control={control}
          name={`steps.${index}.text`}
          label={label}
          hint={note ? t('emergency.editor.noteHint', { note }) : undefined}
          minHeight={FIELD_HEIGHT}
        />
        {stepKey === null && (
          <Row gap='none'>
            <ReorderButtons
              name={label.toLowerCase()}
              index={index}
              itemCount={stepCount}
              onMove={onMove}
            />
          </Row>
        )}
      </View>
      {hasRemoveColumn && (
        <View style={styles.removeColumn}>
          {!isRequiredStep(stepKey) && (
            <IconAction
              icon='trash-can-outline'
              label={t('emergency.editor.removeStep', { number })}
              onPress={onRemove}
            />
          )}
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  removeColumn: { paddingTop: spacing.sm, width: MIN_TOUCH_TARGET },
});
