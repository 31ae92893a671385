import { z } from 'zod';

import { instantSchema } from './primitives';
import { baseRecordSchema } from './recordEnvelope';

export const scanSchema = baseRecordSchema.extend({
  recordType: z.literal('scan'),
  barcode: z.string().nullable(),
  productName: z.string().nullable(),
  brand: z.string().nullable(),
  allergens: z.array(z.string()),
  traces: z.array(z.string()),
  status: z.enum(['pending', 'resolved', 'unresolved', 'manual']),
  scannedAt: instantSchema,
});

export type Scan = z.infer<typeof scanSchema>;
