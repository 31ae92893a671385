import { t } from 'i18next';
import { z } from 'zod';

import { MAY_CONTAIN_RULES, SELF_CARE_LEVELS } from '../actionPlan';
import { createPhoneSchema } from './contactForm';
import { lineSchema, notesSchema } from './fields';

export const carerSheetFormSchema = z.object({
  mayContainRule: z.enum(MAY_CONTAIN_RULES),
  selfCareLevel: z.enum(SELF_CARE_LEVELS),
  suggestedFoods: notesSchema,
  carerNotes: notesSchema,
  homeAddress: lineSchema,
});

export const translatedPlanFormSchema = z.object({
  emergencyNumber: createPhoneSchema(() => t('handover.translatedPlan.numberError')),
});
