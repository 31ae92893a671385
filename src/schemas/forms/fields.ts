import { t } from 'i18next';
import { z } from 'zod';

import { calendarDateSchema, instantSchema } from '../primitives';

export const MAX_LINE_LENGTH = 120;
const MAX_NOTES_LENGTH = 2000;

type GetMessage = () => string;

function createBoundedTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => t('validation.tooLong', { maxLength }) });
}

/** One optional line of text. */
export const lineSchema = createBoundedTextSchema(MAX_LINE_LENGTH);

/** Optional multiline text. */
export const notesSchema = createBoundedTextSchema(MAX_NOTES_LENGTH);

export function createRequiredLineSchema(getMessage: GetMessage): z.ZodString {
  return lineSchema.min(1, { error: getMessage });
}

/** Rejects a null output of `schema`, for a field that starts empty and must be filled in. */
export function requireValue<TOutput, TInput>(
  schema: z.ZodType<TOutput | null, TInput>,
  getMessage: GetMessage
): z.ZodType<TOutput, TInput> {
  return schema.transform((value, context) => {
    if (value === null) {
      context.addIssue(getMessage());
      return z.NEVER;
    }
    return value;
  });
}

/** Accepts a `YYYY-MM-DD` date up to and including `today`. */
export function createPastDateSchema(
  today: string,
  getMessage: GetMessage = () => t('validation.futureDate')
): z.ZodType<string, string> {
  return calendarDateSchema.refine(date => date <= today, { error: getMessage });
}

/** Accepts a UTC instant up to `getNow()`, which is read at validation time. */
export function createPastInstantSchema(getNow: () => Date): z.ZodType<string, string> {
  return instantSchema.refine(instant => instant <= getNow().toISOString(), {
    error: () => t('validation.futureTime'),
  });
}
