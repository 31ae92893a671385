import { hasUnreadableRows } from '@/database/recordQueries';
import { buildCarerSheet } from '@/documents/carerSheet';
import { buildChefCardDocument } from '@/documents/chefCardDocument';
import { buildPlanDocument } from '@/documents/planDocument';
import type { ChildProfile } from '@/domain/children/childProfile';
import { appendInternationalNumber } from '@/domain/emergency/phoneNumber';
import { getDateFormatter } from '@/presenters/dateFormatter';
import type { ChefCardLanguage, PlanLanguage } from '@/schemas/languages';

import { createDocumentContext, readPlanDocumentSource } from '../emergency/documentThunks';
import type { AppThunk } from '../types';

export function shareCarerSheet(profile: ChildProfile): AppThunk {
  return async (_dispatch, getState, context) => {
    const { recordRepository, services } = context;
    const childId = profile.child.id;
    const source = await readPlanDocumentSource(context, getState(), profile);
    const oitPlans = await recordRepository.getRecordPage({ recordType: 'oitPlan', childId });
    const document = buildCarerSheet({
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

/** `emergencyNumber` is that of the destination, and replaces this phone's. */
export function shareTranslatedPlan(
  profile: ChildProfile,
  language: PlanLanguage,
  emergencyNumber: string
): AppThunk {
  return async (_dispatch, getState, context) => {
    const { deviceInfo, documentExporter } = context.services;
    const source = await readPlanDocumentSource(context, getState(), profile);
    const contacts = source.contacts.map(contact => ({
      ...contact,
      phone: appendInternationalNumber(contact.phone, deviceInfo.regionCode),
    }));
    const dateFormatter = getDateFormatter({ ...deviceInfo, languageTag: language });
    await documentExporter.sharePdf(
      buildPlanDocument({ ...source, language, emergencyNumber, contacts, dateFormatter })
    );
  };
}
