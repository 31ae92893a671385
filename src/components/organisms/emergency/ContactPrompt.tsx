import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import type { Contact } from '@/schemas/actionPlan';
import type { Child } from '@/schemas/child';

import { SiblingContactsCards } from './SiblingContactsCards';

interface ContactPromptProps {
  child: Child;
  /** Undefined until loaded. */
  contacts: Contact[] | undefined;
}

/** Renders only for an empty `contacts` list. */
export function ContactPrompt({
  child: { id: childId, name },
  contacts,
}: ContactPromptProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    contacts?.length === 0 && (
      <>
        <StatusCard
          tone='info'
          icon='account-plus-outline'
          title={t('emergency.contacts.add')}
          description={t('emergency.contacts.addHint', { name })}
          onPress={() => navigation.navigate('EditContact', { childId })}
        />
        <SiblingContactsCards childId={childId} contacts={contacts} />
      </>
    )
  );
}
