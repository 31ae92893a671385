import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/molecules/fields/TextField';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { getNextOrder } from '@/domain/records/recordOrder';
import { useContacts } from '@/hooks/emergency/usePlan';
import { combineRecordResults, useInitialResult } from '@/hooks/queryResult';
import { useChildProfile } from '@/hooks/useFamily';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useDeleteWithUndo } from '@/hooks/useRecordWrites';
import { useZodForm } from '@/hooks/useZodForm';
import type { Contact } from '@/schemas/actionPlan';
import { contactFormSchema, type ContactFormValues } from '@/schemas/forms/contactForm';
import type { RecordFields } from '@/schemas/records';
import type { ScreenProps } from '@/screens/routes';

interface ContactFormProps {
  title: string;
  /** Null for a new contact. */
  contact: Contact | null;
  onSubmit: (values: ContactFormValues) => Promise<void>;
  onDelete: (contact: Contact) => Promise<void>;
}

function ContactForm({ title, contact, onSubmit, onDelete }: ContactFormProps): ReactNode {
  const { t } = useTranslation();
  const { name = '', role = '', phone = '' } = contact ?? {};
  const form = useZodForm(contactFormSchema, { name, role, phone });

  return (
    <FormTemplate
      title={title}
      form={form}
      submitLabel={t('emergency.contacts.save')}
      onSubmit={onSubmit}
      deletion={
        contact
          ? { label: t('emergency.contacts.delete'), onDelete: () => onDelete(contact) }
          : undefined
      }
    >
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
      <TextField
        control={form.control}
        name='phone'
        label={t('emergency.contacts.phone')}
        inputMode='tel'
        autoComplete='tel'
      />
    </FormTemplate>
  );
}

export function EditContactScreen({ navigation, route }: ScreenProps<'EditContact'>): ReactNode {
  const { t } = useTranslation();
  const { childId, contactId } = route.params;
  const deleteWithUndo = useDeleteWithUndo();
  const editor = useRecordEditor('contact', { id: contactId, childId });
  const result = combineRecordResults({
    contact: editor.result,
    contacts: useInitialResult(useContacts(childId)),
  });
  const title = t('emergency.contacts.editorTitle', { name: useChildProfile(childId).child.name });

  async function saveContact(fields: RecordFields<'contact'>): Promise<void> {
    await editor.saveRecord(fields);
    navigation.goBack();
  }

  async function deleteContact({ id, name }: Contact): Promise<void> {
    await deleteWithUndo(id, t('emergency.contacts.deleted', { name }));
    navigation.goBack();
  }

  return (
    <QueryScreen title={title} result={result}>
      {({ contact: { record: contact }, contacts }) => (
        <ContactForm
          title={title}
          contact={contact}
          onSubmit={values =>
            saveContact({ ...values, order: contact?.order ?? getNextOrder(contacts) })
          }
          onDelete={deleteContact}
        />
      )}
    </QueryScreen>
  );
}
