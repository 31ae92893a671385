import type { SuspectedFood } from '@/domain/diary/suspectedFoods';
import {
  createFamilyRule,
  type FamilyRule,
  type UpdatedSubstitute,
} from '@/domain/substitutes/familyRule';
import type { SwapPreference } from '@/schemas/recipe';
import { recipesApi } from '@/store/recipes/recipesApi';

import { useSuspectedFoods } from '../diary/useSuspectedFoods';
import { combineResults, type QueryResult } from '../queryResult';
import { useRecords } from '../useRecords';

/** The family's records, other than allergies, that affect a swap. */
export interface SwapSources {
  suspects: SuspectedFood[];
  familyRules: FamilyRule[];
  preferences: SwapPreference[];
}

export function useFamilySubstitutes(): QueryResult<UpdatedSubstitute[]> {
  const { currentData, isError, refetch } = recipesApi.useListFamilySubstitutesQuery();
  return { data: currentData, isError, refetch };
}

export function useFamilyRules(): QueryResult<FamilyRule[]> {
  const { data, isError, refetch } = useFamilySubstitutes();
  return { data: data?.map(createFamilyRule), isError, refetch };
}

export function useSwapSources(childIds: string[]): QueryResult<SwapSources> {
  return combineResults({
    suspects: useSuspectedFoods(childIds),
    familyRules: useFamilyRules(),
    preferences: useRecords({ recordType: 'swapPreference' }),
  });
}
