import { z } from 'zod';

import { calendarDateSchema } from './primitives';
import { baseRecordSchema, mergeableRecordSchema } from './recordEnvelope';

export const PLAN_TEMPLATES = ['international', 'northAmerica'] as const;

export const STEP_LIST_NAMES = ['severeSteps', 'mildSteps'] as const;

/** What a carer does with a food whose label says "may contain". Strictest first. */
export const MAY_CONTAIN_RULES = ['avoid', 'ask', 'allow'] as const;

/** What the child may do with their own medicines. Strictest first. */
export const SELF_CARE_LEVELS = ['none', 'carries', 'administers'] as const;

export const stepKeySchema = z.enum([
  'position',
  'adrenaline',
  'emergencyCall',
  'secondDose',
  'cpr',
  'hospital',
  'stay',
  'findAdrenaline',
  'antihistamine',
  'parentCall',
  'watch',
]);

const MILD_STEP_KEYS: StepKey[] = [
  'stay',
  'findAdrenaline',
  'antihistamine',
  'parentCall',
  'watch',
];

export const STEP_KEYS: Record<PlanTemplate, Record<StepListName, StepKey[]>> = {
  international: {
    severeSteps: ['position', 'adrenaline', 'emergencyCall', 'secondDose', 'cpr', 'hospital'],
    mildSteps: MILD_STEP_KEYS,
  },
  northAmerica: {
    severeSteps: ['adrenaline', 'emergencyCall', 'position', 'secondDose', 'cpr', 'hospital'],
    mildSteps: MILD_STEP_KEYS,
  },
};

export const stepMetadataShape = {
  /** The child's name when `text` was written, if `text` contains it. */
  childName: z.string().optional(),
  /** Identifies an added step across devices. */
  id: z.string().optional(),
};

/** A standard step, whose `text` is null until it is reworded, or a step that the parent added. */
const planStepSchema = z.union([
  z.looseObject({ key: stepKeySchema, text: z.string().nullable(), ...stepMetadataShape }),
  z.looseObject({ key: z.null(), text: z.string(), ...stepMetadataShape }),
]);

/** `photoNames` holds the pages of the signed original. */
export const actionPlanSchema = baseRecordSchema.extend({
  recordType: z.literal('actionPlan'),
  template: z.enum(PLAN_TEMPLATES),
  /** Null until the default steps are edited. */
  mildSteps: z.array(planStepSchema).nullable(),
  severeSteps: z.array(planStepSchema).nullable(),
  prescriber: z.string(),
  reviewDate: calendarDateSchema.nullable(),
  doctorInstructions: z.string().default(''),
  homeAddress: z.string().default(''),
  mayContainRule: z.enum(MAY_CONTAIN_RULES).default('avoid'),
  selfCareLevel: z.enum(SELF_CARE_LEVELS).default('none'),
  suggestedFoods: z.string().default(''),
  carerNotes: z.string().default(''),
});

export const contactSchema = mergeableRecordSchema.extend({
  recordType: z.literal('contact'),
  name: z.string().min(1),
  role: z.string(),
  /** As the parent typed it. */
  phone: z.string().min(1),
  order: z.number(),
});

export type PlanTemplate = (typeof PLAN_TEMPLATES)[number];

export type StepKey = z.infer<typeof stepKeySchema>;

export type PlanStep = z.infer<typeof planStepSchema>;

export type StepListName = (typeof STEP_LIST_NAMES)[number];

export type ActionPlan = z.infer<typeof actionPlanSchema>;

export type Contact = z.infer<typeof contactSchema>;
