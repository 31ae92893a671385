import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/molecules/fields/TextField';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { buildInsert, buildUpdate } from '@/domain/records/recordChanges';
import { getNextOrder } from '@/domain/records/recordOrder';
import { useContacts } from '@/hooks/emergency/usePlan';
import { useInitialResult } from '@/hooks/queryResult';
import { useChildProfile } from '@/hooks/useFamily';
import { useDeleteWithUndo, useRecordId, useWriteRecords } from '@/hooks/useRecordWrites';
import { useZodForm } from '@/hooks/useZodForm';
import type { Contact } from '@/schemas/actionPlan';
import { contactFormSchema, type ContactFormValues } from '@/schemas/forms/contactForm';
import type { ScreenProps } from '@/screens/routes';

interface ContactFormProps {
  title: string;
  childId: string;
  contactId?: string;
  contacts: Contact[];
}

function ContactForm({ title, childId, contactId, contacts }: ContactFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writeRecords = useWriteRecords();
  const deleteWithUndo = useDeleteWithUndo();
  const id = useRecordId(contactId);
  const contact = contacts.find(candidate => candidate.id === id);
  const { name = '', role = '', phone = '' } = contact ?? {};
  const form = useZodForm(contactFormSchema, { name, role, phone });

  async function saveContact(values: ContactFormValues): Promise<void> {
    await writeRecords([
      contact
        ? buildUpdate(contact, values)
        : buildInsert('contact', { id, childId }, { ...values, order: getNextOrder(contacts) }),
    ]);
    navigation.goBack();
  }

  async function deleteContact(): Promise<void> {
    await deleteWithUndo(id, t('emergency.contacts.deleted', { name }));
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

export function EditContactScreen({ route }: ScreenProps<'EditContact'>): ReactNode {
  const { t } = useTranslation();
  const { child } = useChildProfile(route.params.childId);
  const title = t('emergency.contacts.editorTitle', { name: child.name });
  const result = useInitialResult(useContacts(child.id));

  return (
    <QueryScreen title={title} result={result}>
      {contacts => <ContactForm {...route.params} title={title} contacts={contacts} />}
    </QueryScreen>
  );
}
