import { readReportRecords } from '@/database/queries/reportRecords';
import { buildClinicReport } from '@/documents/clinicReport';
import type { DocumentContext } from '@/documents/documentLayout';
import { buildPlanDocument, type PlanDocumentSource } from '@/documents/planDocument';
import type { ChildProfile } from '@/domain/children/childProfile';
import { MAX_REPORT_PHOTO_COUNT, type ReportPeriod } from '@/domain/clinic/clinicReport';
import { getRegionDefaults } from '@/domain/emergency/regionDefaults';
import { getDateFormatter } from '@/presenters/dateFormatter';
import type { Services } from '@/services';

import type { StoreContext } from '../storeContext';
import type { AppThunk, RootState } from '../types';
import { readPlanSource } from './readPlanSource';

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

export async function readPlanDocumentSource(
  context: StoreContext,
  state: RootState,
  profile: ChildProfile
): Promise<PlanDocumentSource> {
  return {
    ...(await createDocumentContext(context.services, profile, profile.child.photoNames)),
    ...(await readPlanSource(context, state, profile)),
  };
}

export function sharePlanDocument(profile: ChildProfile): AppThunk {
  return async (_dispatch, getState, context) => {
    const source = await readPlanDocumentSource(context, getState(), profile);
    await context.services.documentExporter.sharePdf(buildPlanDocument(source));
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
