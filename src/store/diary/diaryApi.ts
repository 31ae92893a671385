import { listChildProfiles } from '@/database/queries/childProfiles';
import { selectReactionFoods } from '@/database/queries/diaryQueries';
import { collectSuspectedFoods, type SuspectedFood } from '@/domain/diary/suspectedFoods';
import { SOURCE_RECORD_TYPES } from '@/schemas/reaction';

import { findSourceLink, type DiaryContext, type SourceLink } from './sourceLinks';
import { getRecordTag, recordsApi } from '../recordsApi';

export async function listSuspectedFoods(
  { database, recordRepository }: DiaryContext,
  childIds: string[]
): Promise<SuspectedFood[]> {
  const profiles = await listChildProfiles(recordRepository);
  const suspects: SuspectedFood[] = [];
  for (const profile of profiles.filter(({ child }) => childIds.includes(child.id))) {
    const reactions = await database.runExclusive(connection =>
      selectReactionFoods(connection, profile.child.id)
    );
    suspects.push(...collectSuspectedFoods(reactions, profile));
  }
  return suspects;
}

/** Separate from the child profiles, so that start-up reads neither the diary nor the catalog. */
export const diaryApi = recordsApi.injectEndpoints({
  endpoints: build => ({
    listSuspectedFoods: build.query<SuspectedFood[], string[]>({
      query: childIds => context => listSuspectedFoods(context, childIds),
      providesTags: ['child', 'allergy', 'reaction'].map(getRecordTag),
      keepUnusedDataFor: Infinity,
    }),
    findSourceLink: build.query<SourceLink | null, string>({
      query: sourceKey => context => findSourceLink(context, sourceKey),
      providesTags: [...SOURCE_RECORD_TYPES, 'reaction'].map(getRecordTag),
    }),
  }),
});
