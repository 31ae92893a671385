import { t } from 'i18next';
import { z } from 'zod';

import type { Scan } from '../scan';
import { lineSchema } from './fields';

export type PackEntry = { productName: string; ingredientsText: string; language: string };

export function createPackLabelFormSchema(maxLength: number): z.ZodType<PackEntry, PackEntry> {
  return z.object({
    productName: lineSchema,
    ingredientsText: z
      .string()
      .trim()
      .min(1, t('scanner.pack.ingredientsRequired'))
      .max(maxLength, t('validation.tooLong', { maxLength })),
    language: z.string(),
  });
}

/** A photo never replaces `text`: a label that wraps around a jar takes several. */
export function appendRecognizedText(text: string, recognizedText: string): string {
  return [text, recognizedText].filter(Boolean).join('\n');
}

/** Ingredients from an earlier scan are not offered, because this pack may differ. */
export function getPackLabelFormValues(scan: Scan | null, recognizedText: string): PackEntry {
  const packLabel = scan?.status === 'manual' ? scan.packLabel : null;
  return {
    productName: scan?.productName ?? '',
    ingredientsText: appendRecognizedText(packLabel?.ingredientsText ?? '', recognizedText),
    language: packLabel?.language ?? 'en',
  };
}
