import type { DocumentContext } from '@/documents/documentLayout';
import { buildPlanDocument, type PlanDocumentSource } from '@/documents/planDocument';
import type { ChildProfile } from '@/domain/children/childProfile';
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
