import { useState, type ReactNode } from 'react';

import { AllergyForm } from '@/components/organisms/children/AllergyForm';
import { buildDelete, buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import { useChildProfile } from '@/hooks/useFamily';
import { useRecordId, useWriteRecords } from '@/hooks/useRecordWrites';
import type { AllergyFields } from '@/schemas/forms/allergyForm';
import type { ScreenProps } from '@/screens/routes';

export function EditAllergyScreen({ navigation, route }: ScreenProps<'EditAllergy'>): ReactNode {
  const { childId, allergyId } = route.params;
  const { child, allergies } = useChildProfile(childId);
  const writeRecords = useWriteRecords();
  const newId = useRecordId();
  const storedAllergy = allergies.find(allergy => allergy.id === allergyId);
  const [initialAllergy] = useState(storedAllergy);
  // An allergy that another device deleted during the edit is saved as a new record.
  const id = storedAllergy?.id ?? newId;

  async function saveAllergy(fields: AllergyFields): Promise<void> {
    await writeRecords([
      initialAllergy && storedAllergy
        ? buildUpdate(initialAllergy, fields)
        : buildInsert('allergy', { id, childId }, fields),
    ]);
    navigation.goBack();
  }

  async function deleteAllergy(): Promise<void> {
    await writeRecords([buildDelete(id)]);
    navigation.goBack();
  }

  return (
    <AllergyForm
      childName={child.name}
      allergy={initialAllergy}
      otherAllergens={allergies.filter(allergy => allergy.id !== id)}
      onSubmit={saveAllergy}
      onDelete={deleteAllergy}
    />
  );
}
