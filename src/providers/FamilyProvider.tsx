import { useState, type ReactNode } from 'react';

import { HasFamilyScreensContext, SetDraftCountContext } from '@/hooks/useDrafts';
import { FamilyContext } from '@/hooks/useFamily';
import { FailureScreen } from '@/screens/failure/FailureScreen';
import { recordsApi } from '@/store/recordsApi';

/** Renders `children` only with loaded profiles, so that loading never appears as "no allergies". */
export function FamilyProvider({ children }: { children: ReactNode }): ReactNode {
  const { currentData, isError, refetch } = recordsApi.useListChildProfilesQuery();
  const [draftCount, setDraftCount] = useState(0);
  if (!currentData) {
    return isError ? <FailureScreen kind='startup' onRetry={() => void refetch()} /> : null;
  }

  // After a failed refresh the cached profiles may lack a new allergy.
  const profiles = isError
    ? currentData.map(profile => ({ ...profile, isAllergyListIncomplete: true }))
    : currentData;
  return (
    <FamilyContext value={profiles}>
      <HasFamilyScreensContext value={profiles.length > 0 || draftCount > 0}>
        <SetDraftCountContext value={setDraftCount}>{children}</SetDraftCountContext>
      </HasFamilyScreensContext>
    </FamilyContext>
  );
}
