import type { DoseLog, Medicine } from '@/schemas/medicine';
import type { OitPlan } from '@/schemas/oit';

import { buildDoseLog, buildMedicine } from '../../../../dev/fixtures/medicines';
import { buildOitPlan } from '../../../../dev/fixtures/oit';
import { createRecord } from '../../../support/recordFactory';

export function createMedicine(fields: Partial<Medicine> = {}) {
  return createRecord<'medicine'>(buildMedicine('ada', fields));
}

export function createDailyMedicine(dailyTimes: string[], fields: Partial<Medicine> = {}) {
  return createMedicine({
    name: 'Cetirizine syrup',
    kind: 'antihistamine',
    expiry: null,
    dailyTimes,
    ...fields,
  });
}

export function createDose(localTime: string, fields: Partial<DoseLog> = {}) {
  return createRecord<'doseLog'>(
    buildDoseLog(fields.childId ?? 'ada', new Date(localTime), fields)
  );
}

export function createOitPlan(fields: Partial<OitPlan>) {
  return createRecord<'oitPlan'>(buildOitPlan({ id: 'plan', childId: 'ada' }, fields));
}
