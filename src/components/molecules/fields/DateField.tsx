import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconAction } from '@/components/atomic/IconAction';
import { Column, Row } from '@/components/atomic/Layout';
import { useScrollOnFocus } from '@/hooks/useScrollOnFocus';
import { layout } from '@/styles/layout';

import { FieldMessage } from './FieldMessage';
import type { FieldProps } from './fieldProps';
import { PickerButton } from './PickerButton';

interface DateFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  TOutput
> {
  isClearable?: boolean;
}

/** Edits a `YYYY-MM-DD` date, or null. */
export function DateField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  hint,
  isClearable,
}: DateFieldProps<TValues, TOutput>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const containerRef = useScrollOnFocus(field.ref);

  return (
    <Column ref={containerRef} gap='xs'>
      <Row gap='xs'>
        <View style={layout.fill}>
          <PickerButton
            mode='date'
            label={label}
            value={field.value}
            isInvalid={fieldState.invalid}
            onChange={field.onChange}
          />
        </View>
        {isClearable && field.value !== null && (
          <IconAction
            icon='close'
            label={t('common.clearField', { label })}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
      <FieldMessage error={fieldState.error?.message} hint={hint} />
    </Column>
  );
}
