import { readReportRecords } from '@/database/queries/reportRecords';
import { buildClinicReport } from '@/documents/clinicReport';
import type { ChildProfile } from '@/domain/children/childProfile';
import { MAX_REPORT_PHOTO_COUNT, type ReportPeriod } from '@/domain/clinic/clinicReport';

import { createDocumentContext } from '../emergency/documentThunks';
import type { AppThunk } from '../types';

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
