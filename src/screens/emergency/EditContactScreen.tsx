import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/molecules/fields/TextField';
import { PhoneNumberField } from '@/components/organisms/emergency/PhoneNumberField';
import { SiblingContactsCards } from '@/components/organisms/emergency/SiblingContactsCards';
import { FormLoader } from '@/components/templates/FormLoader';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { getNextOrder } from '@/domain/records/recordOrder';
import { useContacts } from '@/hooks/emergency/usePlan';
import { useChildProfile } from '@/hooks/useFamily';
import { useRecordEditor, type RecordEditor } from '@/hooks/useRecordEditor';
import { useDeleteWithUndo } from '@/hooks/useRecordWrites';
import { useZodForm } from '@/hooks/useZodForm';
import type { Contact } from '@/schemas/actionPlan';
import { contactFormSchema, type ContactFormValues } from '@/schemas/forms/contactForm';
import type { ScreenProps } from '@/screens/routes';

interface ContactFormProps {
  title: string;
  childId: string;
  editor: RecordEditor<'contact', { contacts: Contact[] }>;
}

function ContactForm({ title, childId, editor }: ContactFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const { record: contact, related } = editor;
  const { name = '', role = '', phone = '' } = contact ?? {};
  const form = useZodForm(contactFormSchema, { name, role, phone });

  async function saveContact(values: ContactFormValues): Promise<void> {
    await editor.saveRecord({ ...values, order: contact?.order ?? getNextOrder(related.contacts) });
    navigation.goBack();
  }

  async function deleteContact(): Promise<void> {
    await deleteWithUndo(editor.id, t('emergency.contacts.deleted', { name }));
    navigation.goBack();
  }

  return (
    <FormTemplate
      title={title}
      form={form}
      submitLabel={t('emergency.contacts.save')}
      onSubmit={saveContact}
      deletion={contact && { label: t('emergency.contacts.delete'), onDelete: deleteContact }}
    >
      {!contact && (
        <SiblingContactsCards
          childId={childId}
          contacts={related.contacts}
          onCopied={navigation.goBack}
        />
      )}
      <TextField
        control={form.control}
        name='name'
        label={t('emergency.contacts.name')}
        autoCapitalize='words'
      />
      <TextField
        control={form.control}
        name='role'
        label={t('emergency.contacts.role')}
        hint={t('emergency.contacts.roleHint')}
      />
      <PhoneNumberField control={form.control} name='phone' label={t('emergency.contacts.phone')} />
    </FormTemplate>
  );
}

export function EditContactScreen({ route }: ScreenProps<'EditContact'>): ReactNode {
  const { t } = useTranslation();
  const { childId, contactId } = route.params;
  const state = useRecordEditor(
    'contact',
    { id: contactId, childId },
    { contacts: useContacts(childId) }
  );
  const title = t('emergency.contacts.editorTitle', { name: useChildProfile(childId).child.name });

  return (
    <FormLoader title={title} state={state}>
      {editor => <ContactForm title={title} childId={childId} editor={editor} />}
    </FormLoader>
  );
}
