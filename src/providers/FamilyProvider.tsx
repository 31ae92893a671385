import type { ReactNode } from 'react';

import { FamilyContext } from '@/hooks/useFamily';
import { FailureScreen } from '@/screens/failure/FailureScreen';
import { recordsApi } from '@/store/recordsApi';

/** Renders `children` only with loaded profiles, so that loading never appears as "no allergies". */
export function FamilyProvider({ children }: { children: ReactNode }): ReactNode {
  const { currentData, isError, refetch } = recordsApi.useListChildProfilesQuery();
  if (!currentData) {
    return isError ? <FailureScreen kind='startup' onRetry={() => void refetch()} /> : null;
  }

  // After a failed refresh the cached profiles may lack a new allergy.
  const profiles = isError
    ? currentData.map(profile => ({ ...profile, isAllergyListIncomplete: true }))
    : currentData;
  return <FamilyContext value={profiles}>{children}</FamilyContext>;
}
