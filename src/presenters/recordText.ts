import { t, type ParseKeys } from 'i18next';

import { getPlanSteps } from '@/domain/emergency/planSteps';
import { OMIT_CHOICE } from '@/domain/recipes/adaptation/swapChoices';
import type { ActionPlan, StepListName } from '@/schemas/actionPlan';
import { getAllergyKind } from '@/schemas/allergy';
import { getKeyText, listSubstituteNames } from '@/schemas/recipe';
import type { FamilyRecord, RecordOf, RecordType } from '@/schemas/records';

import { formatToleratedForm } from './allergyText';
import { formatAppointmentTime, formatTestName, formatTestResult } from './clinicText';
import type { DateFormatter } from './dateFormatter';
import { formatExposure, formatReactionTitle, formatSymptoms } from './diaryText';
import { formatStepTitle } from './emergencyText';
import { formatAllergen, formatList, formatWeight, joinDetails } from './formatters';
import { formatExpiry, formatLoggedDrug, formatMedicineLocation } from './medicinesText';
import {
  formatCofactors,
  formatOitDoseAmount,
  formatOitSchedule,
  formatPrescriptionHistory,
} from './oitText';
import { formatProductName } from './scannerText';
import { formatPause, formatTrialTitle } from './trialsText';

/** A record in the parent's words. */
export interface RecordText {
  title: string;
  typeName: string;
  /** Tells apart the records that have the same title. */
  detail?: string;
  /** Values by the translation key of their label. An empty value is null or ''. */
  fields: Partial<Record<ParseKeys, string | null>>;
}

export interface RecordTextContext {
  childName: string;
  dates: DateFormatter;
  /** A reference to any other record is not shown. */
  referencedRecords?: FamilyRecord[];
}

function formatBoolean(value: boolean): string {
  return value ? t('records.yes') : t('records.no');
}

export function formatInstant(instant: string, { formatDate, formatTime }: DateFormatter): string {
  return t('common.dateTime', { date: formatDate(instant), time: formatTime(instant) });
}

function formatSteps(plan: ActionPlan, listName: StepListName, childName: string): string {
  return getPlanSteps(plan, listName)
    .map(step => formatStepTitle(step, { childName, template: plan.template }))
    .map((title, index) => `${index + 1}. ${title}`)
    .join('\n');
}

function formatReference(id: string | null, context: RecordTextContext): string | undefined {
  const { referencedRecords = [] } = context;
  const record = referencedRecords.find(candidate => candidate.id === id);
  if (record?.recordType !== 'medicine') {
    return record && formatRecord(record, context)?.title;
  }
  const medicines = referencedRecords.filter(candidate => candidate.recordType === 'medicine');
  return joinDetails(
    record.name,
    formatMedicineLocation(record, medicines),
    record.expiry && formatExpiry(record.expiry, context.dates)
  );
}

type RecordFormatter<TRecord> = (record: TRecord, context: RecordTextContext) => RecordText;

const RECORD_FORMATTERS: { [T in RecordType]: RecordFormatter<RecordOf<T>> | null } = {
  child: (child, { dates }) => ({
    typeName: t('records.types.child'),
    title: child.name,
    fields: {
      'children.name': child.name,
      'children.birthDate': child.dob && dates.formatDate(child.dob),
      'records.fields.weight': formatWeight(child),
      'records.fields.weightDate':
        child.weightEntry?.date && dates.formatDate(child.weightEntry.date),
      'children.asthma': formatBoolean(child.hasAsthma),
    },
  }),
  allergy: (allergy, { dates }) => ({
    typeName: t('records.types.allergy'),
    title: formatAllergen(allergy),
    fields: {
      'records.fields.food': formatAllergen(allergy),
      'allergies.kind': t(`allergies.kinds.${getAllergyKind(allergy)}`),
      'allergies.severity': t(`allergies.severities.${allergy.severity}`),
      'allergies.confirmed': formatBoolean(allergy.confirmed),
      'allergies.tolerated.title': formatList(
        allergy.toleratedForms.map(form => formatToleratedForm(form, allergy, dates))
      ),
      'allergies.outgrown.title': allergy.outgrownDate
        ? dates.formatDate(allergy.outgrownDate)
        : formatBoolean(false),
      'allergies.notes': allergy.notes,
    },
  }),
  actionPlan: (plan, { childName, dates }) => ({
    typeName: t('records.types.actionPlan'),
    title: t('emergency.title'),
    fields: {
      'emergency.editor.template': t(`emergency.editor.templates.${plan.template}.label`),
      'emergency.sections.severeSteps.editorTitle': formatSteps(plan, 'severeSteps', childName),
      'emergency.sections.mildSteps.editorTitle': formatSteps(plan, 'mildSteps', childName),
      'emergency.editor.doctorInstructions': plan.doctorInstructions,
      'emergency.editor.homeAddress': plan.homeAddress,
      'handover.fields.mayContainRule': t(`handover.mayContainRules.${plan.mayContainRule}.label`),
      'handover.fields.selfCareLevel': t(`handover.selfCareLevels.${plan.selfCareLevel}.label`),
      'handover.fields.suggestedFoods': plan.suggestedFoods,
      'handover.fields.carerNotes': plan.carerNotes,
      'emergency.editor.prescriber': plan.prescriber,
      'emergency.editor.reviewDate': plan.reviewDate && dates.formatDate(plan.reviewDate),
    },
  }),
  contact: ({ name, role, phone }) => ({
    typeName: t('records.types.contact'),
    title: name,
    fields: {
      'emergency.contacts.name': name,
      'emergency.contacts.role': role,
      'emergency.contacts.phone': phone,
    },
  }),
  medicine: (medicine, { dates }) => ({
    typeName: t('records.types.medicine'),
    title: medicine.name,
    detail: medicine.location,
    fields: {
      'medicines.fields.name': medicine.name,
      'medicines.fields.kind': t(`medicines.kinds.${medicine.kind}`),
      'medicines.fields.prescribedDose': medicine.prescribedDose,
      'medicines.fields.location': medicine.location,
      'medicines.fields.expiry': medicine.expiry && formatExpiry(medicine.expiry, dates),
      'medicines.fields.remindDaysBefore': String(medicine.remindDaysBefore),
      'medicines.fields.dailyTimes': formatList(medicine.dailyTimes.map(dates.formatTimeOfDay)),
      'records.fields.usedAt': medicine.usedAt
        ? formatInstant(medicine.usedAt, dates)
        : formatBoolean(false),
      'records.fields.markedFinished': formatBoolean(
        medicine.usedAt !== null && medicine.usedAt !== medicine.mirroredUsedAt
      ),
    },
  }),
  doseLog: (dose, context) => ({
    typeName: t('records.types.doseLog'),
    title: formatLoggedDrug(dose.drug),
    detail: formatInstant(dose.givenAt, context.dates),
    fields: {
      'medicines.doseLog.drug': formatLoggedDrug(dose.drug),
      'records.fields.takenFrom': formatReference(dose.medicineId, context),
      'records.fields.deviceUsed': dose.isAdrenaline
        ? formatBoolean(dose.deviceIndex !== null)
        : null,
      'medicines.doseLog.amount': dose.amount,
      'medicines.doseLog.isAdrenaline': formatBoolean(dose.isAdrenaline),
      'records.fields.time': formatInstant(dose.givenAt, context.dates),
      'records.fields.givenBy': dose.givenBy,
    },
  }),
  reaction: (reaction, { dates }) => ({
    typeName: t('records.types.reaction'),
    title: formatReactionTitle(reaction),
    detail: dates.formatDate(reaction.occurredAt),
    fields: {
      'records.fields.time': formatInstant(reaction.occurredAt, dates),
      'records.fields.food': reaction.food,
      'diary.symptomsTitle': formatSymptoms(reaction),
      'diary.notes': reaction.notes,
      'diary.exposure.title': formatExposure(reaction, dates),
      'diary.severity': reaction.severity && t(`diary.severities.${reaction.severity}`),
      'diary.outcome': reaction.outcome,
    },
  }),
  recipe: recipe => ({
    typeName: t('records.types.recipe'),
    title: recipe.title,
    fields: {
      'records.fields.title': recipe.title,
      'records.fields.recipeText': recipe.rawText,
      'records.fields.siblingCount': String(recipe.siblingIds.length),
      'records.fields.swaps': listSubstituteNames(recipe).join('\n'),
      'recipes.choices.omit': Object.keys(recipe.choices)
        .filter(key => recipe.choices[key] === OMIT_CHOICE)
        .map(getKeyText)
        .join('\n'),
      'recipes.lineClass.corrections': Object.entries(recipe.lineClasses)
        .map(
          ([key, lineClass]) => `${getKeyText(key)}: ${t(`recipes.lineClass.classes.${lineClass}`)}`
        )
        .join('\n'),
      'recipes.editor.notes': recipe.notes,
      'recipes.saved.favourite': formatBoolean(recipe.isFavourite),
    },
  }),
  familySubstitute: substitute => ({
    typeName: t('recipes.substitute.typeName'),
    title: substitute.name,
    fields: {
      'recipes.substitute.name': substitute.name,
      'recipes.substitute.food': substitute.foodName,
      'recipes.substitute.ingredients': substitute.ingredientsText,
      'recipes.substitute.amount': t(`recipes.substitute.amounts.${substitute.amount}`),
    },
  }),
  swapPreference: null,
  scan: (scan, { dates }) => ({
    typeName: t('records.types.scan'),
    title: formatProductName(scan),
    detail: dates.formatDate(scan.scannedAt),
    fields: {},
  }),
  scanAlert: null,
  product: (product, { dates }) => ({
    typeName: t('products.typeName'),
    title: formatProductName(product),
    fields: {
      'products.form.name': product.productName,
      'products.form.note': product.note,
      'products.form.packCheckedDate':
        product.packCheckedAt && dates.formatDate(product.packCheckedAt),
    },
  }),
  productLabel: label => ({
    typeName: t('products.labelTypeName'),
    title: formatProductName(label),
    fields: {},
  }),
  productAlert: null,
  appointment: (appointment, { dates }) => ({
    typeName: t('clinic.appointments.typeName'),
    title: formatAppointmentTime(appointment, dates),
    fields: {
      'clinic.date': formatAppointmentTime(appointment, dates),
      'clinic.appointments.clinic': appointment.clinic,
      'clinic.appointments.reminder':
        appointment.remindDaysBefore === null
          ? null
          : t('clinic.appointments.daysBefore', { count: appointment.remindDaysBefore }),
    },
  }),
  testResult: (result, { dates }) => ({
    typeName: t('clinic.tests.typeName'),
    title: result.food,
    detail: dates.formatDate(result.date),
    fields: {
      'clinic.tests.food': result.food,
      'clinic.tests.kind': formatTestName(result),
      'clinic.tests.result': formatTestResult(result),
      'clinic.date': dates.formatDate(result.date),
      'allergies.notes': result.notes,
    },
  }),
  clinicQuestion: ({ question, isAsked, answer }) => ({
    typeName: t('clinic.questions.question'),
    title: question,
    fields: {
      'clinic.questions.question': question,
      'clinic.questions.asked': formatBoolean(isAsked),
      'clinic.questions.answer': answer,
    },
  }),
  foodTrial: (trial, { dates }) => ({
    typeName: t('records.types.foodTrial'),
    title: formatTrialTitle(trial),
    fields: {
      'trials.food': trial.food,
      'trials.status': t(`trials.statuses.${trial.status}`),
      'trials.repeat.interval': trial.offerIntervalDays?.toString(),
      'trials.prescribedDate': trial.prescribedDate && dates.formatDate(trial.prescribedDate),
      [`trials.kinds.${trial.kind}.notes` satisfies ParseKeys]: trial.notes,
    },
  }),
  trialEntry: (entry, context) => ({
    typeName: t('records.types.trialEntry'),
    title: context.dates.formatDate(entry.date),
    detail: t(`trials.outcomes.${entry.outcome}`),
    fields: {
      'trials.entries.date': context.dates.formatDate(entry.date),
      'records.types.ladderStep': formatReference(entry.stepId, context),
      'trials.entries.amount': entry.amount,
      'trials.entries.outcome': t(`trials.outcomes.${entry.outcome}`),
      'trials.entries.notes': entry.notes,
    },
  }),
  ladderStep: (step, { dates, ...context }) => ({
    typeName: t('records.types.ladderStep'),
    title: step.description,
    fields: {
      'trials.steps.description': step.description,
      'trials.steps.targetDate': step.targetDate && dates.formatDate(step.targetDate),
      'trials.steps.doneDate': step.doneAt && formatInstant(step.doneAt, dates),
      'trials.recipe.title':
        step.recipeId &&
        (formatReference(step.recipeId, { ...context, dates }) ?? t('trials.recipe.linked')),
      'trials.pauses.title': step.pauses.map(pause => formatPause(pause, dates)).join('\n'),
      'records.fields.resumedAt': step.pauses
        .flatMap(({ resumedAt }) => (resumedAt ? formatInstant(resumedAt, dates) : []))
        .join('\n'),
    },
  }),
  oitPlan: (plan, { dates }) => ({
    typeName: t('records.types.oitPlan'),
    title: plan.food,
    fields: {
      'oit.plan.food': plan.food,
      'oit.plan.doseMg': String(plan.doseMg),
      'oit.plan.measuredAmount': plan.measuredAmount,
      'oit.plan.dailyDoseCount': formatOitSchedule(plan, dates),
      'oit.prescription.history': formatPrescriptionHistory(plan, dates),
      'oit.plan.restHours': plan.restHours?.toString(),
      'oit.plan.clinicRules': plan.clinicRules,
      'oit.plan.status': plan.active ? t('oit.plan.active') : t('oit.plan.ended'),
    },
  }),
  oitDose: (dose, { dates }) => ({
    typeName: t('records.types.oitDose'),
    title: formatInstant(dose.takenAt, dates),
    fields: {
      'records.fields.time': formatInstant(dose.takenAt, dates),
      'oit.dose.status': formatOitDoseAmount(dose),
      'oit.dose.reaction': dose.reaction,
      'oit.dose.cofactors': formatCofactors(dose),
      'oit.dose.notes': dose.notes,
      'records.fields.givenBy': dose.givenBy,
    },
  }),
};

/** Returns null for a type that a parent never edits. */
export function formatRecord(record: FamilyRecord, context: RecordTextContext): RecordText | null {
  const formatFields = RECORD_FORMATTERS[record.recordType] as RecordFormatter<FamilyRecord> | null;
  return formatFields && formatFields(record, context);
}
