import { z } from 'zod';

import { lineSchema } from './fields';

export const caregiverFormSchema = z.object({ caregiverName: lineSchema });
