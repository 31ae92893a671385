import { t } from 'i18next';

import type { ChildProfile } from '@/domain/children/childProfile';
import type { PlanFields } from '@/domain/emergency/actionPlan';
import {
  getDeviceTextKey,
  getStepMedicines,
  isMedicineStep,
  type DeviceTextKey,
  type MedicineStepKey,
} from '@/domain/emergency/planMedicines';
import { getPlanSteps } from '@/domain/emergency/planSteps';
import { getMedicineStatus, isAdrenalineDevice } from '@/domain/medicines/medicineStatus';
import type { Contact, PlanStep, PlanTemplate, StepKey, StepListName } from '@/schemas/actionPlan';
import type { Medicine } from '@/schemas/medicine';

import type { DateFormatter } from './dateFormatter';
import { joinDetails } from './formatters';

/**
 * The data that a plan renders. `medicines` and `contacts` are undefined until they have loaded.
 */
export interface PlanSource {
  profile: ChildProfile;
  plan: PlanFields;
  medicines: Medicine[] | undefined;
  contacts: Contact[] | undefined;
  emergencyNumber: string;
  dateFormatter: DateFormatter;
  now: Date;
}

export interface StepText {
  key: StepKey | null;
  title: string;
  /** Doses, locations and numbers. They come from current records, also in a reworded step. */
  details: string[];
  note: string | null;
}

export interface SectionText {
  title: string;
  signs: { label: string; text: string }[];
  steps: StepText[];
}

/** Returns "adrenaline" or "epinephrine", for use inside a sentence. */
export function formatDrugName(template: PlanTemplate): string {
  return t(`emergency.drugs.${template}`).toLowerCase();
}

/** Returns "0.15 mg · Nursery bag", followed by what to do if `medicine` has expired. */
export function formatMedicineDetails(medicine: Medicine, now: Date): string {
  return joinDetails(
    medicine.prescribedDose || t('emergency.medicines.noDose'),
    medicine.location,
    getMedicineStatus(medicine, now) === 'expired' &&
      t(`emergency.details.${isAdrenalineDevice(medicine) ? 'expiredDevice' : 'expired'}`)
  );
}

interface StepTitleOptions {
  childName: string;
  template: PlanTemplate;
  deviceTextKey?: DeviceTextKey;
  emergencyNumber?: string;
}

/** Without `deviceTextKey` and `emergencyNumber`, the title names neither, so it is safe to store. */
export function formatStepTitle({ key, text }: PlanStep, options: StepTitleOptions): string {
  if (key === null) {
    return text;
  }
  const { childName, template, deviceTextKey = 'generic', emergencyNumber } = options;
  const drug = formatDrugName(template);
  return (
    text ??
    t(`emergency.steps.${key}`, {
      name: childName,
      drug,
      device: t(`emergency.devices.${deviceTextKey}.first`, { drug }),
      secondDevice: t(`emergency.devices.${deviceTextKey}.second`),
      number: emergencyNumber ?? t('emergency.call.services'),
    })
  );
}

export function formatStepNote(key: StepKey | null): string | null {
  const hasNote = key === 'position' || key === 'adrenaline' || key === 'hospital';
  return hasNote ? t(`emergency.notes.${key}`) : null;
}

function formatMedicineLines(key: MedicineStepKey, { medicines, now }: PlanSource): string[] {
  if (medicines === undefined) {
    return [t('emergency.details.notLoaded')];
  }
  const result = getStepMedicines(key, medicines, now);
  if (result.status !== 'available') {
    return [t(`emergency.details.${result.status}`)];
  }
  const lines = result.medicines.map(medicine =>
    joinDetails(medicine.name, formatMedicineDetails(medicine, now))
  );
  return [...new Set(lines)];
}

function formatStepDetails({ key, text }: PlanStep, source: PlanSource): string[] {
  if (isMedicineStep(key)) {
    return formatMedicineLines(key, source);
  }
  return key === 'emergencyCall' && text
    ? [t('emergency.details.number', { number: source.emergencyNumber })]
    : [];
}

export function formatPlanSection(source: PlanSource, listName: StepListName): SectionText {
  const { profile, plan, medicines = [], emergencyNumber } = source;
  const titleOptions = {
    childName: profile.child.name,
    template: plan.template,
    deviceTextKey: getDeviceTextKey(medicines),
    emergencyNumber,
  };

  return {
    title: t(`emergency.sections.${listName}.title`),
    signs: t(`emergency.signs.${plan.template}.${listName}`, { returnObjects: true }),
    steps: getPlanSteps(plan, listName).map(step => ({
      key: step.key,
      title: formatStepTitle(step, titleOptions),
      details: formatStepDetails(step, source),
      note: formatStepNote(step.key),
    })),
  };
}

/** Returns the statements that every plan shows, whatever its steps say. */
export function formatPlanWarnings(template: PlanTemplate): string[] {
  return [
    t('emergency.warnings.antihistamine'),
    t('emergency.warnings.inhaler', { drug: formatDrugName(template) }),
  ];
}

/** Returns "1:18", or "1:02:05" from one hour on. */
export function formatElapsedTime(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
