import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { AppIcon } from '@/components/atomic/AppIcon';
import { AppText, Caption } from '@/components/atomic/AppText';
import { Row } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { useAppTheme } from '@/hooks/useAppTheme';
import { layout } from '@/styles/layout';

import type { FieldProps } from './fieldProps';

/** Used in place of Paper's `Checkbox.Item`, which cannot show `hint`. */
export function CheckboxField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  hint,
}: FieldProps<TValues, TOutput>): ReactNode {
  const { colors } = useAppTheme();
  const { field } = useController({ control, name });
  const isChecked: boolean = field.value;

  return (
    <ToneCard role='checkbox' aria-checked={isChecked} onPress={() => field.onChange(!isChecked)}>
      <Row gap='md'>
        <AppIcon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isChecked ? colors.primary : colors.outline}
        />
        <View style={layout.fill}>
          <AppText variant='titleMedium'>{label}</AppText>
          {hint ? <Caption>{hint}</Caption> : null}
        </View>
      </Row>
    </ToneCard>
  );
}
