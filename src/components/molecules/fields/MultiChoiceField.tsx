import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Heading } from '@/components/atomic/AppText';
import { Column } from '@/components/atomic/Layout';
import { useScrollOnFocus } from '@/hooks/useScrollOnFocus';

import { CheckboxChips } from '../CheckboxChips';
import type { ChoiceOption } from '../ChoiceChips';
import { FieldMessage } from './FieldMessage';
import type { FieldProps } from './fieldProps';

interface MultiChoiceFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  TOutput
> {
  options: ChoiceOption<string>[];
}

export function MultiChoiceField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  hint,
  options,
}: MultiChoiceFieldProps<TValues, TOutput>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const containerRef = useScrollOnFocus(field.ref);

  return (
    <Column ref={containerRef}>
      <Heading>{label}</Heading>
      <CheckboxChips
        label={label}
        options={options}
        values={field.value}
        onChange={field.onChange}
      />
      <FieldMessage error={fieldState.error?.message} hint={hint} />
    </Column>
  );
}
