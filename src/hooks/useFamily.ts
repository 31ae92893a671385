import { createContext } from 'react';

import { findCurrentProfile, type ChildProfile } from '@/domain/children/childProfile';

import { useRequiredContext } from './useRequiredContext';
import { useSetting } from './useSettings';

export const FamilyContext = createContext<ChildProfile[] | null>(null);

/** Returns every child with their allergies. No screen renders before these have loaded. */
export function useChildProfiles(): ChildProfile[] {
  return useRequiredContext(FamilyContext, 'FamilyContext');
}

/** Returns undefined when the child with `childId` has been deleted. */
export function useOptionalChildProfile(childId: string | null): ChildProfile | undefined {
  return useChildProfiles().find(profile => profile.child.id === childId);
}

/** `childId` must be the route's parameter, for which `ChildRouteGuard` guarantees a profile. */
export function useChildProfile(childId: string): ChildProfile {
  const profile = useOptionalChildProfile(childId);
  if (!profile) {
    throw new Error(`No profile has childId=${childId}`);
  }
  return profile;
}

/** Like `useOptionalChildProfile`, but follows a merge or a restoration of the child. */
export function useCurrentChildProfile(childId: string | null): ChildProfile | undefined {
  return findCurrentProfile(useChildProfiles(), childId);
}

/** Returns the child selected on Home, or undefined when the family has no children. */
export function useActiveChildProfile(): ChildProfile | undefined {
  const profiles = useChildProfiles();
  return useCurrentChildProfile(useSetting('activeChildId')) ?? profiles[0];
}
