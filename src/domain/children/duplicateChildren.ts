import { isBlankValue } from '@/domain/records/mergeUnits';
import { buildUpdate, type UpdateChange } from '@/domain/records/recordChanges';
import { normalizeSearchText } from '@/domain/records/searchText';
import type { Child } from '@/schemas/child';
import type { RecordFields } from '@/schemas/records';

import type { ChildProfile } from './childProfile';

type ChildIdentity = Pick<Child, 'name' | 'dob'>;

function isSameName(firstName: string, secondName: string): boolean {
  const normalizeName = (name: string): string => normalizeSearchText(name).replace(/[\s.-]/g, '');
  return normalizeName(firstName) === normalizeName(secondName);
}

function isPossibleDuplicate(first: ChildIdentity, second: ChildIdentity): boolean {
  const hasDifferentBirthDate =
    first.dob !== null && second.dob !== null && first.dob !== second.dob;
  return isSameName(first.name, second.name) && !hasDifferentBirthDate;
}

/** Returns those of `children` that may be `child` again, unless a parent has said otherwise. */
export function findDuplicateChildren(child: Child, children: Child[]): Child[] {
  return children.filter(
    other =>
      other.id !== child.id &&
      isPossibleDuplicate(child, other) &&
      !child.distinctChildIds?.includes(other.id) &&
      !other.distinctChildIds?.includes(child.id)
  );
}

export interface DuplicatePair {
  id: string;
  profiles: [ChildProfile, ChildProfile];
}

export function listDuplicatePairs(profiles: ChildProfile[]): DuplicatePair[] {
  return profiles.flatMap((profile, index) =>
    profiles
      .slice(index + 1)
      .filter(other => findDuplicateChildren(profile.child, [other.child]).length > 0)
      .map((other): DuplicatePair => ({
        id: `${profile.child.id}.${other.child.id}`,
        profiles: [profile, other],
      }))
  );
}

/** Returns the `children` that have the name of `newChild`, possible duplicates first. */
export function findChildrenByName(newChild: ChildIdentity, children: Child[]): Child[] {
  const getRank = (child: Child): number => Number(!isPossibleDuplicate(newChild, child));
  return children
    .filter(child => isSameName(child.name, newChild.name))
    .sort((first, second) => getRank(first) - getRank(second));
}

/** Stores that `child` and `otherChild` are different children. */
export function buildDistinctUpdate(child: Child, otherChild: Child): UpdateChange {
  return buildUpdate(child, {
    distinctChildIds: [...(child.distinctChildIds ?? []), otherChild.id],
  });
}

/** Adds those `fields` that a parent filled in to `child`. A blank field removes nothing. */
export function buildProfileAddition(child: Child, fields: RecordFields<'child'>): UpdateChange {
  const entries = Object.entries(fields).filter(([, value]) => !isBlankValue(value));
  return buildUpdate(child, { ...Object.fromEntries(entries), name: child.name });
}
