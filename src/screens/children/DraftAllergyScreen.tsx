import type { ReactNode } from 'react';

import type { AllergyFields } from '@/schemas/forms/allergyForm';
import type { ScreenProps } from '@/screens/routes';

import { AllergyForm } from './AllergyForm';

/** Edits an allergy of a child who has not been saved yet. */
export function DraftAllergyScreen({ navigation, route }: ScreenProps<'DraftAllergy'>): ReactNode {
  const { childName, allergyDrafts, draftIndex } = route.params;
  const precedingDrafts = allergyDrafts.slice(0, draftIndex);
  const followingDrafts = allergyDrafts.slice(draftIndex + 1);
  const otherDrafts = [...precedingDrafts, ...followingDrafts];

  function returnDrafts(drafts: AllergyFields[]): void {
    navigation.popTo('AddChild', { allergyDrafts: drafts });
  }

  return (
    <AllergyForm
      childName={childName}
      allergy={allergyDrafts[draftIndex]}
      otherAllergies={otherDrafts}
      onSubmit={drafts => returnDrafts([...precedingDrafts, ...drafts, ...followingDrafts])}
      onDelete={() => returnDrafts(otherDrafts)}
    />
  );
}
