import type { Control, FieldPath, FieldValues } from 'react-hook-form';

export interface FieldProps<TValues extends FieldValues, TOutput> {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPath<TValues>;
  label: string;
  hint?: string;
}
