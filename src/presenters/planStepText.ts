import { t } from 'i18next';

import type { DrawingName } from '@/assets/planDrawings';
import {
  getDeviceTextKey,
  getStepMedicines,
  isMedicineStep,
  type MedicineStepKey,
} from '@/domain/emergency/planMedicines';
import { getSevereStep, hasCustomText } from '@/domain/emergency/planSteps';
import type { StepKey } from '@/schemas/actionPlan';

import {
  formatHomeAddress,
  formatLiveStepTitle,
  formatMedicineDetails,
  formatStepNote,
  type DisplayedStep,
  type PlanSource,
  type StepTextKey,
} from './emergencyText';
import { joinDetails } from './formatters';

type Callee = 'emergency' | 'parents';

const CALLEES: Partial<Record<StepTextKey, Callee>> = {
  emergencyCall: 'emergency',
  fpiesCall: 'emergency',
  ambulanceCall: 'emergency',
  hospital: 'parents',
  parentCall: 'parents',
};

export interface StepText {
  key: StepTextKey | null;
  title: string;
  /** True when a parent wrote `title`, which is then never translated. */
  isCustomText: boolean;
  /** Doses, locations and numbers. They come from current records, also in a reworded step. */
  details: string[];
  note: string | null;
  drawings: DrawingName[];
  callee: Callee | null;
}

export function formatMedicineLines(key: MedicineStepKey, source: PlanSource): string[] {
  const { medicines, now, language: lng } = source;
  if (medicines === undefined) {
    return [t('plan.details.notLoaded', { lng })];
  }
  const result = getStepMedicines(key, medicines, now);
  if (result.status !== 'available') {
    return [t(`plan.details.${result.status}`, { lng })];
  }
  const lines = result.medicines.map(medicine =>
    joinDetails(medicine.name, formatMedicineDetails(medicine, source))
  );
  return [...new Set(lines)];
}

function formatCallLines({ text }: DisplayedStep, source: PlanSource): string[] {
  const { plan, emergencyNumber: number, language: lng } = source;
  const address = formatHomeAddress(plan);
  const location = address
    ? t('plan.details.locationWithAddress', { lng, address })
    : t('plan.details.location', { lng });
  return text === null ? [location] : [t('plan.details.number', { lng, number }), location];
}

function isInjectionStep({ key }: DisplayedStep, { medicines = [] }: PlanSource): boolean {
  return key === 'adrenaline' && getDeviceTextKey(medicines) === 'autoInjector';
}

function getDrawings(step: DisplayedStep, source: PlanSource): DrawingName[] {
  if (step.key === 'position') {
    return ['lyingFlat', 'sitting', 'onSide', 'noStanding'];
  }
  return isInjectionStep(step, source) ? ['outerThigh'] : [];
}

function formatNote(step: DisplayedStep, source: PlanSource): string | null {
  const note = formatStepNote(step.key, source.language);
  return isInjectionStep(step, source)
    ? `${t('plan.details.injectionSite', { lng: source.language })} ${note}`
    : note;
}

export function formatStep(step: DisplayedStep, source: PlanSource): StepText {
  const { profile, plan, medicines = [], emergencyNumber, language } = source;
  const { key } = step;
  const callee = (key && CALLEES[key]) ?? null;
  return {
    key,
    title: formatLiveStepTitle(step, {
      childName: profile.child.name,
      template: plan.template,
      deviceTextKey: getDeviceTextKey(medicines),
      emergencyNumber,
      language,
    }),
    isCustomText: hasCustomText(step),
    details: [
      ...(isMedicineStep(key) ? formatMedicineLines(key, source) : []),
      ...(callee === 'emergency' ? formatCallLines(step, source) : []),
    ],
    note: formatNote(step, source),
    drawings: getDrawings(step, source),
    callee,
  };
}

export function formatSevereStep(key: StepKey, source: PlanSource): StepText {
  return formatStep(getSevereStep(source.plan, key), source);
}
