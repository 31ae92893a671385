import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useScrollOnFocus } from '@/hooks/useScrollOnFocus';

import { ChoiceCards } from '../ChoiceCards';
import { ChoiceChips, type ChoiceOption } from '../ChoiceChips';
import { Section } from '../Section';
import { FieldMessage } from './FieldMessage';
import type { FieldProps } from './fieldProps';

interface ChoiceFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  TOutput
> {
  /** Rendered as cards when they have descriptions, and as chips otherwise. */
  options: ChoiceOption<unknown>[];
}

export function ChoiceField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<TValues, TOutput>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const containerRef = useScrollOnFocus(field.ref);
  const Choices = options.some(option => option.description) ? ChoiceCards : ChoiceChips;

  return (
    <Section ref={containerRef} title={label}>
      <Choices label={label} options={options} value={field.value} onChange={field.onChange} />
      <FieldMessage error={fieldState.error?.message} hint={hint} />
    </Section>
  );
}
