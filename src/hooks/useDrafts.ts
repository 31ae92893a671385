import { createContext, use, useEffect, type Dispatch, type SetStateAction } from 'react';

import { useRequiredContext } from './useRequiredContext';

/** True while the family has a child, or a screen that needs one still has unsaved input. */
export const HasFamilyScreensContext = createContext(false);

export const SetDraftCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

export function useHasFamilyScreens(): boolean {
  return use(HasFamilyScreensContext);
}

/** While `hasDraft`, the family's screens stay open after the deletion of the last child. */
export function useRegisterDraft(hasDraft: boolean): void {
  const setDraftCount = useRequiredContext(SetDraftCountContext, 'SetDraftCountContext');
  useEffect(() => {
    if (!hasDraft) {
      return undefined;
    }
    setDraftCount(count => count + 1);
    return () => setDraftCount(count => count - 1);
  }, [hasDraft, setDraftCount]);
}
