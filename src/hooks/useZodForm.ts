import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** `initialValues` is read on the first render only. */
export function useZodForm<TValues extends FieldValues, TOutput>(
  schema: z.ZodType<TOutput, TValues>,
  initialValues: NoInfer<TValues>
): UseFormReturn<TValues, unknown, TOutput> {
  return useForm<TValues, unknown, TOutput>({
    resolver: zodResolver(schema),
    defaultValues: initialValues as DefaultValues<TValues>,
  });
}
