import { readMedicinePage } from '@/database/queries/medicineStock';
import { hasUnreadableRows } from '@/database/recordQueries';
import type { ChildProfile } from '@/domain/children/childProfile';
import { getDefaultPlan, getPlanId } from '@/domain/emergency/actionPlan';
import { getRegionDefaults } from '@/domain/emergency/regionDefaults';
import { sortByOrder } from '@/domain/records/recordOrder';
import { getDateFormatter } from '@/presenters/dateFormatter';
import type { PlanSource } from '@/presenters/emergencyText';
import type { Contact } from '@/schemas/actionPlan';
import type { Medicine } from '@/schemas/medicine';

import type { StoreContext } from '../storeContext';
import type { RootState } from '../types';

/** Reads past the cache, so that a failed read rejects instead of giving a partial plan. */
export async function readPlanSource(
  { recordRepository, services: { clock, deviceInfo } }: StoreContext,
  { settings }: RootState,
  profile: ChildProfile
): Promise<PlanSource & { medicines: Medicine[]; contacts: Contact[] }> {
  const childId = profile.child.id;
  const { regionCode } = deviceInfo;
  const plans = await recordRepository.getRecordPage({
    recordType: 'actionPlan',
    id: getPlanId(childId),
  });
  const medicines = await readMedicinePage(recordRepository, { childId });
  const contacts = await recordRepository.getRecordPage({ recordType: 'contact', childId });
  return {
    profile,
    plan: plans.records[0] ?? getDefaultPlan(regionCode),
    medicines: medicines.records,
    contacts: sortByOrder(contacts.records),
    hasUnreadableRecords: [plans, medicines, contacts].some(hasUnreadableRows),
    emergencyNumber: settings.emergencyNumber ?? getRegionDefaults(regionCode).emergencyNumber,
    language: 'en',
    dateFormatter: getDateFormatter(deviceInfo),
    now: clock.getNow(),
  };
}
