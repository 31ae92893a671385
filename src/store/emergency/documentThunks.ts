import { readMedicinePage } from '@/database/queries/medicineStock';
import { getPlanQuery } from '@/database/queries/planQuery';
import { hasUnreadableRows } from '@/database/recordQueries';
import type { DocumentContext } from '@/documents/documentLayout';
import { buildPlanDocument, type PlanDocumentSource } from '@/documents/planDocument';
import type { ChildProfile } from '@/domain/children/childProfile';
import { getDefaultPlan } from '@/domain/emergency/actionPlan';
import { getRegionDefaults } from '@/domain/emergency/regionDefaults';
import { sortByOrder } from '@/domain/records/recordOrder';
import { getDateFormatter } from '@/presenters/dateFormatter';
import type { Services } from '@/services';

import type { StoreContext } from '../storeContext';
import type { AppThunk, RootState } from '../types';

export async function createDocumentContext(
  { clock, deviceInfo, photoStorage }: Services,
  profile: ChildProfile,
  photoNames: string[]
): Promise<DocumentContext> {
  const photoUris = new Map<string, string | null>();
  for (const photoName of photoNames) {
    photoUris.set(photoName, await photoStorage.readDataUri(photoName));
  }
  return {
    profile,
    photoUris,
    paperSize: getRegionDefaults(deviceInfo.regionCode).paperSize,
    dateFormatter: getDateFormatter(deviceInfo),
    now: clock.getNow(),
  };
}

/** Bypasses the cache, so that a failed read rejects instead of giving a partial plan. */
export async function readPlanDocumentSource(
  { recordRepository, services }: StoreContext,
  { settings }: RootState,
  profile: ChildProfile
): Promise<PlanDocumentSource> {
  const { id: childId, photoNames } = profile.child;
  const { regionCode } = services.deviceInfo;
  const [plans, medicines, contacts] = await Promise.all([
    recordRepository.getRecordPage(getPlanQuery(childId)),
    readMedicinePage(recordRepository, { childId }),
    recordRepository.getRecordPage({ recordType: 'contact', childId }),
  ]);
  return {
    ...(await createDocumentContext(services, profile, photoNames)),
    plan: plans.records[0] ?? getDefaultPlan(regionCode),
    medicines: medicines.records,
    contacts: sortByOrder(contacts.records),
    hasUnreadableRecords: [plans, medicines, contacts].some(hasUnreadableRows),
    emergencyNumber: settings.emergencyNumber ?? getRegionDefaults(regionCode).emergencyNumber,
    language: 'en',
  };
}

export function sharePlanDocument(profile: ChildProfile): AppThunk {
  return async (_dispatch, getState, context) => {
    const source = await readPlanDocumentSource(context, getState(), profile);
    await context.services.documentExporter.sharePdf(buildPlanDocument(source));
  };
}
