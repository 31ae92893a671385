import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { FieldProps } from '@/components/molecules/fields/fieldProps';
import { TextField } from '@/components/molecules/fields/TextField';

/** The input of `doseAmountSchema`. Autocorrection is off because it can change a unit. */
export function DoseAmountField<TValues extends FieldValues, TOutput>(
  props: FieldProps<TValues, TOutput>
): ReactNode {
  return (
    <TextField
      {...props}
      keyboardType='numbers-and-punctuation'
      autoCapitalize='none'
      autoCorrect={false}
    />
  );
}
