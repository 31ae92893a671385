import type { ChildProfile } from '@/domain/children/childProfile';
import { isAdrenalineDevice } from '@/domain/medicines/medicineStatus';
import { getAllergyKind } from '@/schemas/allergy';
import type { Medicine } from '@/schemas/medicine';

export type SetupTask = 'device' | 'contact' | 'weight';

/** Returns what the child's emergency plan lacks. A device is relevant only to a quick allergy. */
export function listSetupTasks(
  { child, allergies }: ChildProfile,
  medicines: Medicine[],
  contactCount: number
): SetupTask[] {
  const hasDevice = medicines.some(
    medicine => medicine.childId === child.id && isAdrenalineDevice(medicine)
  );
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
