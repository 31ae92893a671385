import { listChildProfiles } from '@/database/childProfiles';
import { selectLinkedReactions, selectReactionFoods } from '@/database/diaryQueries';
import { collectSuspectedFoods, type SuspectedFood } from '@/domain/diary/suspectedFoods';
import type { Reaction } from '@/schemas/reaction';

import { getRecordTag, recordsApi } from '../recordsApi';
import type { StoreContext } from '../storeContext';

export async function listSuspectedFoods(
  { database, recordRepository }: Pick<StoreContext, 'database' | 'recordRepository'>,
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
    listLinkedReactions: build.query<Reaction[], void>({
      query: () => context => context.database.runExclusive(selectLinkedReactions),
      providesTags: [getRecordTag('reaction')],
    }),
  }),
});
