import { getFixedT, t } from 'i18next';

import type { PlanFields } from '@/domain/emergency/actionPlan';
import type { DeviceTextKey } from '@/domain/emergency/planMedicines';
import type { PlanRecords } from '@/domain/emergency/planSections';
import { getCustomText, type LiveStep } from '@/domain/emergency/planSteps';
import { getMedicineStatus, isAdrenalineDevice } from '@/domain/medicines/medicineStatus';
import { getFieldValues } from '@/domain/records/fieldValues';
import type { Contact, PlanTemplate } from '@/schemas/actionPlan';
import { getAllergyKind, type Allergy } from '@/schemas/allergy';
import type { PlanLanguage } from '@/schemas/languages';
import type { Medicine } from '@/schemas/medicine';
import { plan } from '@/translations/en/plan';
import { isolateText } from '@/translations/isolateText';

import type { DateFormatter } from './dateFormatter';
import { formatAlternatives, joinDetails } from './formatters';

/** The data that a plan renders. `contacts` is undefined until it has loaded. */
export interface PlanSource extends PlanRecords {
  contacts: Contact[] | undefined;
  emergencyNumber: string;
  language: PlanLanguage;
  dateFormatter: DateFormatter;
  now: Date;
}

/** The key of any standard step, also of one that cannot be edited. */
export type StepTextKey = keyof typeof plan.steps;

export type DisplayedStep = LiveStep | { key: StepTextKey; text: null; otherVersions?: never };

/** Returns "adrenaline" or "epinephrine", for use inside a sentence. */
export function formatDrugName(template: PlanTemplate, language: PlanLanguage = 'en'): string {
  return t(`plan.drugs.${template}`, { lng: language });
}

/** Returns "Intolerance, mild" or "Allergy, anaphylaxis risk, not confirmed". */
export function formatAllergyClass(allergy: Allergy, language: PlanLanguage): string {
  const translate = getFixedT(language);
  return [
    translate(`plan.kinds.${getAllergyKind(allergy)}`),
    translate(`plan.severities.${allergy.severity}`),
    ...(allergy.confirmed ? [] : [translate('plan.unconfirmed')]),
  ].join(', ');
}

/** Returns every value of a dose on which two phones disagree. */
export function formatMedicineDose(medicine: Medicine, language: PlanLanguage = 'en'): string {
  const doses = getFieldValues(medicine, 'prescribedDose').map(
    dose => dose || t('plan.details.noDose', { lng: language })
  );
  const text = doses.join(t('plan.details.doseSeparator', { lng: language }));
  return doses.length > 1 ? t('plan.details.disputedDose', { lng: language, doses: text }) : text;
}

/** Returns each non-empty live value of a typed text, under a remark if there are several. */
export function formatDisputedText(values: string[], language: PlanLanguage = 'en'): string {
  const texts = values.filter(Boolean);
  return texts.length > 1
    ? [t('plan.details.disputedText', { lng: language }), ...texts].join('\n• ')
    : texts.join('');
}

/** Returns "0.15 mg · Nursery bag", followed by what to do if `medicine` has expired. */
export function formatMedicineDetails(medicine: Medicine, { now, language }: PlanSource): string {
  const expiryKey = isAdrenalineDevice(medicine) ? 'expiredDevice' : 'expired';
  return joinDetails(
    formatMedicineDose(medicine, language),
    formatAlternatives(getFieldValues(medicine, 'location')),
    getMedicineStatus(medicine, now) === 'expired' &&
      t(`plan.details.${expiryKey}`, { lng: language })
  );
}

interface StepTitleOptions {
  childName: string;
  template: PlanTemplate;
  language?: PlanLanguage;
  deviceTextKey?: DeviceTextKey;
  emergencyNumber?: string;
}

/** Without `deviceTextKey` and `emergencyNumber`, the title names neither, so it is safe to store. */
export function formatStepTitle(step: DisplayedStep, options: StepTitleOptions): string {
  const { childName, template, language: lng, deviceTextKey = 'generic' } = options;
  if (step.key === null || step.text !== null) {
    return getCustomText(step, childName);
  }
  const drug = formatDrugName(template, lng);
  return t(`plan.steps.${step.key}`, {
    lng,
    name: childName,
    drug,
    device: t(`plan.devices.${deviceTextKey}.first`, { lng, drug }),
    secondDevice: t(`plan.devices.${deviceTextKey}.second`, { lng }),
    number: options.emergencyNumber ?? t('emergency.call.services'),
  });
}

/** For display. A disputed step has one line for each wording, because either can hold a dose. */
export function formatLiveStepTitle(step: DisplayedStep, options: StepTitleOptions): string {
  const otherLines = (step.otherVersions ?? []).map(version =>
    t('plan.details.otherWording', {
      lng: options.language,
      text: formatStepTitle(version, options),
    })
  );
  const title = formatStepTitle(step, options);
  return [step.text === null ? title : isolateText(title), ...otherLines].join('\n');
}

/** Returns every address on which two phones disagree, or an empty string without one. */
export function formatHomeAddress(actionPlan: PlanFields): string {
  return formatAlternatives(getFieldValues(actionPlan, 'homeAddress'));
}

function hasNote(key: StepTextKey | null): key is keyof typeof plan.notes {
  return key !== null && key in plan.notes;
}

export function formatStepNote(
  key: StepTextKey | null,
  language: PlanLanguage = 'en'
): string | null {
  return hasNote(key) ? t(`plan.notes.${key}`, { lng: language }) : null;
}

/** Returns the role of `contact`, such as "Mum", if no other of `contacts` has it. */
export function formatContactLabel(contact: Contact, contacts: Contact[]): string {
  const isRoleShared = contacts.some(({ id, role }) => id !== contact.id && role === contact.role);
  return contact.role === '' || isRoleShared ? contact.name : contact.role;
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
