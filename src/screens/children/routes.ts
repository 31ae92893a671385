import type { AllergyFields } from '@/schemas/forms/allergyForm';

/** A new child's allergies are held in the route until the child is saved. */
type AddChildParams = { allergyDrafts: AllergyFields[] } | undefined;

export type ChildRoutes = {
  AddFirstChild: AddChildParams;
  AddChild: AddChildParams;
  DraftAllergy: {
    returnRouteName: 'AddFirstChild' | 'AddChild';
    childName: string;
    allergyDrafts: AllergyFields[];
    /** `allergyDrafts.length` adds a draft. */
    draftIndex: number;
  };
  EditChild: { childId: string };
  EditAllergy: { childId: string; allergyId?: string };
};
