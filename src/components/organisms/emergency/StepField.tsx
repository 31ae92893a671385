import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconAction } from '@/components/atomic/IconAction';
import { Row } from '@/components/atomic/Layout';
import { TextField } from '@/components/molecules/fields/TextField';
import { isRequiredStep } from '@/domain/plans/planSteps';
import type { StepKey } from '@/schemas/actionPlan';
import type { PlanStepsFormValues } from '@/schemas/forms/planForm';
import { layout } from '@/styles/layout';
import { FIELD_HEIGHT } from '@/styles/spacing';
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
  const note = formatStepNote(stepKey);

  return (
    <Row gap='none' style={styles.row}>
      <View style={layout.fill}>
        <TextField
          multiline
          control={control}
          name={`steps.${index}.text`}
          label={t('emergency.editor.step', { number })}
          hint={note ? t('emergency.editor.noteHint', { note }) : undefined}
          minHeight={FIELD_HEIGHT}
        />
        {stepKey === null && (
          <Row gap='none'>
            <IconAction
              icon='arrow-up'
              label={t('emergency.editor.moveStepUp', { number })}
              isDisabled={index === 0}
              onPress={() => onMove(index - 1)}
            />
            <IconAction
              icon='arrow-down'
              label={t('emergency.editor.moveStepDown', { number })}
              isDisabled={number === stepCount}
              onPress={() => onMove(index + 1)}
            />
          </Row>
        )}
      </View>
      {!isRequiredStep(stepKey) && (
        <IconAction
          icon='trash-can-outline'
          label={t('emergency.editor.removeStep', { number })}
          onPress={onRemove}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
