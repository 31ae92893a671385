import { normalizeSearchText } from '@/domain/records/searchText';
import type { Child } from '@/schemas/child';

type ChildIdentity = Pick<Child, 'name' | 'dob'>;

export function isSameName(firstName: string, secondName: string): boolean {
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
