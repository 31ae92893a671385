import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useScrollOnFocus } from '@/hooks/useScrollOnFocus';

import { CheckboxChips } from '../CheckboxChips';
import type { ChoiceOption } from '../ChoiceChips';
import { Section } from '../Section';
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
    <Section ref={containerRef} title={label}>
      <CheckboxChips
        label={label}
        options={options}
        values={field.value}
        onChange={field.onChange}
      />
      <FieldMessage error={fieldState.error?.message} hint={hint} />
    </Section>
  );
}
