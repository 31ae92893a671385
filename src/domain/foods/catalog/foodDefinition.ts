import { splitList } from '../tokenizeText';

export interface FoodDefinition<Key extends string = string> {
  /** The display name. The default is the key in lowercase words: `sourCream` is "sour cream". */
  name?: string;
  /** Comma-separated names, most common first. Plurals, accents and hyphens need no entry. */
  aliases?: string;
  /** The group that this food is a member of. A member inherits the edges of its group. */
  parent?: Key;
  contains?: readonly Key[];
  /** Ingredients that depend on the brand or the recipe. Adds to the lists of its groups. */
  mayContain?: readonly Key[];
  /** Entries of its groups' `mayContain` lists that do not apply to this food or its members. */
  excludesInherited?: readonly Key[];
  /** Foods that the product is certified not to contain, whatever its other edges lead to. */
  freeFrom?: readonly Key[];
  /** Foods outside this group that its name can also refer to. */
  possibleMembers?: readonly Key[];
}

export type FoodTable = Record<string, FoodDefinition>;

type MemberTable<Parent, Members> = { [Key in keyof Members]: Members[Key] & { parent: Parent } };

/** Returns `members` with `parent` set on each entry. */
export function defineMembers<const Parent extends string, const Members extends FoodTable>(
  parent: Parent,
  members: Members
): MemberTable<Parent, Members> {
  const entries = Object.entries(members).map(([key, member]) => [key, { ...member, parent }]);
  return Object.fromEntries(entries) as MemberTable<Parent, Members>;
}

/** Returns each of `modifiers` before each of `nouns`. All three lists are comma-separated. */
export function combineAliases(modifiers: string, nouns: string): string {
  return splitList(modifiers)
    .flatMap(modifier => splitList(nouns).map(noun => `${modifier} ${noun}`))
    .join(',');
}
