import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { ChildProfile } from '@/domain/children/childProfile';
import { isAdrenalineDevice } from '@/domain/medicines/medicineStatus';
import { getAllergyKind } from '@/schemas/allergy';
import type { Medicine } from '@/schemas/medicine';

const SETUP_DAY_COUNT = 7;

export type SetupTask = 'device' | 'contact' | 'weight';

/**
 * Returns what the child's emergency plan lacks. A device is relevant only to a quick allergy. After
 * `SETUP_DAY_COUNT` days, only a child with a device or a severe allergy has tasks.
 */
export function listSetupTasks(
  { child, allergies }: ChildProfile,
  medicines: Medicine[],
  contactCount: number,
  now: Date
): SetupTask[] {
  const hasDevice = medicines.some(
    medicine => medicine.childId === child.id && isAdrenalineDevice(medicine)
  );
  const isHighRisk =
    hasDevice ||
    allergies.some(({ severity }) => severity === 'severe' || severity === 'anaphylaxisRisk');
  if (!isHighRisk && differenceInCalendarDays(now, child.createdAt) >= SETUP_DAY_COUNT) {
    return [];
  }

  const isDeviceRelevant = allergies.some(
    allergy => getAllergyKind(allergy) === 'immediate' || allergy.severity === 'anaphylaxisRisk'
  );
  const tasks: (SetupTask | false)[] = [
    isDeviceRelevant && !hasDevice && 'device',
    contactCount === 0 && 'contact',
    child.weightKg === null && 'weight',
  ];
  return tasks.filter(task => task !== false);
}
