import { useOptionalChildProfile } from './useFamily';

/** Returns an empty string for a deleted child, whose records can stay cached until a refetch. */
export function useChildName(childId: string): string {
  return useOptionalChildProfile(childId)?.child.name ?? '';
}
