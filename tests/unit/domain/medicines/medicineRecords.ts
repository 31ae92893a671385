import type { InsertChange } from '@/domain/records/recordChanges';
import type { DoseLog, Medicine } from '@/schemas/medicine';
import type { OitPlan } from '@/schemas/oit';

import { buildDoseLog, buildMedicine } from '../../../../dev/fixtures/medicines';
import { buildOitPlan } from '../../../../dev/fixtures/oit';

function toRecord({ recordType, id = recordType, childId, fields }: InsertChange) {
  return { id, recordType, childId, ...fields };
}

export function createMedicine(fields: Partial<Medicine> = {}) {
  return toRecord(buildMedicine('ada', fields)) as Medicine;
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
  return toRecord(buildDoseLog('ada', new Date(localTime), fields)) as DoseLog;
}

export function createOitPlan(fields: Partial<OitPlan>) {
  return toRecord(buildOitPlan({ id: 'plan', childId: 'ada' }, fields)) as OitPlan;
}
