import type { AllergyFields } from '@/schemas/forms/allergyForm';

export type ChildRoutes = {
  /** A new child's allergies are held in the route until the child is saved. */
  AddChild: { allergyDrafts: AllergyFields[] } | undefined;
  DraftAllergy: {
    childName: string;
    allergyDrafts: AllergyFields[];
    /** `allergyDrafts.length` adds a draft. */
    draftIndex: number;
  };
  DuplicateChildren: undefined;
  EditChild: { childId: string; shouldFocusWeight?: boolean };
  EditAllergy: { childId: string; allergyId?: string; suggestedFields?: Partial<AllergyFields> };
};
