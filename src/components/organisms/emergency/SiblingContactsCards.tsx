import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { buildContactCopies, listMissingContacts } from '@/domain/emergency/siblingContacts';
import { useContacts } from '@/hooks/emergency/usePlan';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useChildProfiles } from '@/hooks/useFamily';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import { formatList } from '@/presenters/formatters';
import type { Contact } from '@/schemas/actionPlan';
import type { Child } from '@/schemas/child';

interface SiblingContactsProps {
  childId: string;
  contacts: Contact[];
  onCopied?: () => void;
}

function SiblingContactsCard({
  childId,
  contacts,
  onCopied,
  sibling,
}: SiblingContactsProps & { sibling: Child }): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useWriteRecords();
  const missingContacts = listMissingContacts(contacts, useContacts(sibling.id).data ?? []);
  const copyAction = useAsyncAction('copySiblingContacts', async () => {
    await writeRecords(buildContactCopies(childId, contacts, missingContacts));
    onCopied?.();
  });

  return (
    missingContacts.length > 0 && (
      <StatusCard
        tone='primary'
        icon='content-copy'
        title={t('emergency.contacts.copy', { name: sibling.name })}
        description={formatList(missingContacts.map(contact => contact.name))}
        onPress={copyAction.run}
      />
    )
  );
}

/** Offers to copy each sibling's contacts that are not among `contacts`. */
export function SiblingContactsCards(props: SiblingContactsProps): ReactNode {
  return useChildProfiles()
    .filter(({ child }) => child.id !== props.childId)
    .map(({ child }) => <SiblingContactsCard key={child.id} {...props} sibling={child} />);
}
