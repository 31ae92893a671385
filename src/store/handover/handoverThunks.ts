import { hasUnreadableRows } from '@/database/recordQueries';
import { buildCarerSheet } from '@/documents/carerSheet';
import { buildChefCardDocument } from '@/documents/chefCardDocument';
import type { ChildProfile } from '@/domain/children/childProfile';
import type { ChefCardLanguage } from '@/schemas/languages';

import { createDocumentContext } from '../emergency/documentThunks';
import { readPlanSource } from '../emergency/readPlanSource';
import type { AppThunk } from '../types';

export function shareCarerSheet(profile: ChildProfile): AppThunk {
  return async (_dispatch, getState, context) => {
    const { recordRepository, services } = context;
    const { id: childId, photoNames } = profile.child;
    const source = await readPlanSource(context, getState(), profile);
    const oitPlans = await recordRepository.getRecordPage({ recordType: 'oitPlan', childId });
    const document = buildCarerSheet({
      ...(await createDocumentContext(services, profile, photoNames)),
      ...source,
      oitPlans: oitPlans.records,
      hasUnreadableRecords: source.hasUnreadableRecords || hasUnreadableRows(oitPlans),
    });
    await services.documentExporter.sharePdf(document);
  };
}

export function shareChefCard(profile: ChildProfile, language: ChefCardLanguage): AppThunk {
  return async (_dispatch, _getState, { services }) => {
    const context = await createDocumentContext(services, profile, []);
    await services.documentExporter.sharePdf(buildChefCardDocument(context, language));
  };
}
