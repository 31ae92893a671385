import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/molecules/Section';
import { AllergyList, AllergyRows } from '@/components/organisms/children/AllergyList';
import { ChildFields } from '@/components/organisms/children/ChildFields';
import { IncompleteAllergiesNotice } from '@/components/organisms/children/IncompleteAllergiesNotice';
import { FormLoader } from '@/components/templates/FormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { buildDelete } from '@/domain/records/recordChanges';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { useRecordEditor, type ExistingRecordEditor } from '@/hooks/useRecordEditor';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import { useServices } from '@/hooks/useServices';
import { useZodForm } from '@/hooks/useZodForm';
import { formatChildDeletion } from '@/presenters/deletionText';
import type { Allergy } from '@/schemas/allergy';
import { createChildFormSchema, getChildFormValues } from '@/schemas/forms/childForm';
import type { RecordFields } from '@/schemas/records';
import type { ScreenProps } from '@/screens/routes';
import { buildStepRenames } from '@/store/emergency/planThunks';
import { deletionsApi } from '@/store/sync/deletionsApi';

interface ChildFormProps extends ScreenProps<'EditChild'> {
  title: string;
  editor: ExistingRecordEditor<'child'>;
}

function ChildForm({ navigation, route, title, editor }: ChildFormProps): ReactNode {
  const { t } = useTranslation();
  const { childId } = route.params;
  const profile = useChildProfile(childId);
  const dispatch = useAppDispatch();
  const writeRecords = useWriteRecords();
  const { name } = editor.record;
  const { currentData: deletionPreview } = deletionsApi.useGetDeletionPreviewQuery(childId);
  const form = useZodForm(
    createChildFormSchema(toCalendarDate(useNow()), editor.record),
    getChildFormValues(useServices().deviceInfo.regionCode, editor.record)
  );

  function openAllergy({ id: allergyId }: Allergy): void {
    navigation.navigate('EditAllergy', { childId, allergyId });
  }

  async function saveChild(fields: RecordFields<'child'>): Promise<void> {
    await editor.saveRecord(
      fields,
      await dispatch(buildStepRenames(editor.latestRecord, fields.name))
    );
    navigation.goBack();
  }

  async function deleteChild(): Promise<void> {
    await writeRecords([buildDelete(childId)]);
    navigation.popToTop();
  }

  return (
    <FormTemplate
      title={title}
      form={form}
      discardDescription={t('children.discardDescription', { name })}
      submitLabel={t('children.save')}
      onSubmit={saveChild}
      deletion={{
        label: t('children.delete', { name }),
        onDelete: deleteChild,
        confirmation: {
          title: t('children.deleteTitle', { name }),
          description: formatChildDeletion(name, deletionPreview),
        },
      }}
    >
      <ChildFields
        control={form.control}
        childId={childId}
        shouldFocusWeight={route.params.shouldFocusWeight}
      >
        <IncompleteAllergiesNotice profiles={[profile]} />
        <AllergyList
          allergies={profile.allergies}
          onAdd={() => navigation.navigate('EditAllergy', { childId })}
          onEdit={openAllergy}
        />
        {profile.outgrownAllergies.length > 0 && (
          <Section
            title={t('allergies.outgrown.title')}
            description={t('allergies.outgrown.listHint')}
          >
            <AllergyRows allergies={profile.outgrownAllergies} onEdit={openAllergy} />
          </Section>
        )}
      </ChildFields>
    </FormTemplate>
  );
}

export function EditChildScreen(props: ScreenProps<'EditChild'>): ReactNode {
  const { t } = useTranslation();
  const { childId } = props.route.params;
  const state = useRecordEditor('child', { id: childId, childId });
  const title = t('children.editTitle', { name: useChildProfile(childId).child.name });

  return (
    <FormLoader title={title} state={state}>
      {editor => <ChildForm {...props} title={title} editor={editor} />}
    </FormLoader>
  );
}
