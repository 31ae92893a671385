import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AllergyList } from '@/components/organisms/children/AllergyList';
import { ChildFields } from '@/components/organisms/children/ChildFields';
import { IncompleteAllergiesNotice } from '@/components/organisms/children/IncompleteAllergiesNotice';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { buildDelete, buildUpdate } from '@/domain/records/recordChanges';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import { useZodForm } from '@/hooks/useZodForm';
import { createChildFormSchema, getChildFormValues } from '@/schemas/forms/childForm';
import type { RecordFields } from '@/schemas/records';
import type { ScreenProps } from '@/screens/routes';

export function EditChildScreen({ navigation, route }: ScreenProps<'EditChild'>): ReactNode {
  const { t } = useTranslation();
  const { childId } = route.params;
  const profile = useChildProfile(childId);
  const writeRecords = useWriteRecords();
  const [initialChild] = useState(profile.child);
  const { name } = initialChild;
  const form = useZodForm(
    createChildFormSchema(toCalendarDate(useNow())),
    getChildFormValues(initialChild)
  );

  async function saveChild(fields: RecordFields<'child'>): Promise<void> {
    await writeRecords([buildUpdate(initialChild, fields)]);
    navigation.goBack();
  }

  async function deleteChild(): Promise<void> {
    await writeRecords([buildDelete(childId)]);
    navigation.popToTop();
  }

  return (
    <FormTemplate
      title={t('children.editTitle', { name })}
      form={form}
      submitLabel={t('children.save')}
      onSubmit={saveChild}
      deletion={{
        label: t('children.delete', { name }),
        onDelete: deleteChild,
        confirmation: {
          title: t('children.deleteTitle', { name }),
          description: t('children.deleteDescription', { name }),
        },
      }}
    >
      <ChildFields control={form.control} childId={childId}>
        <IncompleteAllergiesNotice profiles={[profile]} />
        <AllergyList
          allergies={profile.allergies}
          onAdd={() => navigation.navigate('EditAllergy', { childId })}
          onEdit={index =>
            navigation.navigate('EditAllergy', { childId, allergyId: profile.allergies[index]?.id })
          }
        />
      </ChildFields>
    </FormTemplate>
  );
}
