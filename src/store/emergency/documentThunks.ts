import { readMedicinePage } from '@/database/medicineStock';
import { hasUnreadableRows } from '@/database/recordQueries';
import { readReportRecords } from '@/database/reportRecords';
import { buildClinicReport } from '@/documents/clinicReport';
import type { DocumentContext } from '@/documents/documentLayout';
import { buildPlanDocument } from '@/documents/planDocument';
import type { ChildProfile } from '@/domain/children/childProfile';
import { MAX_REPORT_PHOTO_COUNT, type ReportPeriod } from '@/domain/clinic/clinicReport';
import { getDefaultPlan } from '@/domain/emergency/actionPlan';
import { getRegionDefaults } from '@/domain/emergency/regionDefaults';
import { sortByOrder } from '@/domain/records/recordOrder';
import { getDateFormatter } from '@/presenters/dateFormatter';
import type { Services } from '@/services';

import type { AppThunk } from '../types';

async function createDocumentContext(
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

/** Reads the plan's records again, so that a failed read rejects instead of printing a partial plan. */
export function sharePlanDocument(profile: ChildProfile, emergencyNumber: string): AppThunk {
  return async (_dispatch, _getState, { recordRepository, services }) => {
    const { id: childId, photoNames } = profile.child;
    const plans = await recordRepository.getRecordPage({ recordType: 'actionPlan', childId });
    const medicines = await readMedicinePage(recordRepository, { childId });
    const contacts = await recordRepository.getRecordPage({ recordType: 'contact', childId });
    const document = buildPlanDocument({
      ...(await createDocumentContext(services, profile, photoNames)),
      plan: plans.records[0] ?? getDefaultPlan(services.deviceInfo.regionCode),
      medicines: medicines.records,
      contacts: sortByOrder(contacts.records),
      emergencyNumber,
      hasUnreadableRecords: [plans, medicines, contacts].some(hasUnreadableRows),
    });
    await services.documentExporter.sharePdf(document);
  };
}

export function shareClinicReport(
  profile: ChildProfile,
  period: ReportPeriod,
  shouldIncludePhotos: boolean
): AppThunk<'shared' | 'tooLarge'> {
  return async (_dispatch, _getState, { recordRepository, services }) => {
    const records = await readReportRecords(recordRepository, profile.child.id, period);
    if (!records) {
      return 'tooLarge';
    }
    const photoNames = records.reactions
      .flatMap(reaction => reaction.photoNames)
      .slice(0, shouldIncludePhotos ? MAX_REPORT_PHOTO_COUNT : 0);
    const context = await createDocumentContext(services, profile, photoNames);
    await services.documentExporter.sharePdf(buildClinicReport({ ...context, ...records, period }));
    return 'shared';
  };
}
