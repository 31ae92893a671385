import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/atomic/AppText';
import { Column } from '@/components/atomic/Layout';
import { StatusChip } from '@/components/atomic/StatusChip';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListCard } from '@/components/molecules/ListRow';
import { ReorderButtons } from '@/components/molecules/ReorderButtons';
import { SiblingContactsCards } from '@/components/organisms/emergency/SiblingContactsCards';
import { ListTemplate } from '@/components/templates/ListTemplate';
import { parsePhoneNumber } from '@/domain/emergency/phoneNumber';
import { buildOrderSwap } from '@/domain/records/recordOrder';
import { useContacts } from '@/hooks/emergency/usePlan';
import { useChildProfile } from '@/hooks/useFamily';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import { useServices } from '@/hooks/useServices';
import { joinDetails } from '@/presenters/formatters';
import type { Contact } from '@/schemas/actionPlan';
import type { ScreenProps } from '@/screens/routes';

export function ContactsScreen({ navigation, route }: ScreenProps<'Contacts'>): ReactNode {
  const { t } = useTranslation();
  const { childId } = route.params;
  const { child } = useChildProfile(childId);
  const { regionCode } = useServices().deviceInfo;
  const writeRecords = useWriteRecords();
  const result = useContacts(childId);
  const contacts = result.data ?? [];

  function renderContact({ id, name, role, phone }: Contact): ReactNode {
    const index = contacts.findIndex(contact => contact.id === id);
    return (
      <ListCard
        title={name}
        description={joinDetails(role, phone)}
        onPress={() => navigation.navigate('EditContact', { childId, contactId: id })}
        trailing={
          contacts.length > 1 && (
            <ReorderButtons
              name={name}
              index={index}
              itemCount={contacts.length}
              onMove={targetIndex =>
                writeRecords(buildOrderSwap(contacts, Math.min(index, targetIndex)))
              }
            />
          )
        }
      >
        {parsePhoneNumber(phone, regionCode).warning && (
          <StatusChip
            tone='warning'
            icon='phone-alert-outline'
            label={t('emergency.phoneWarnings.chip')}
          />
        )}
      </ListCard>
    );
  }

  return (
    <ListTemplate
      title={t('emergency.contacts.listTitle', { name: child.name })}
      result={result}
      renderItem={renderContact}
      header={
        <Column>
          {result.data && <SiblingContactsCards childId={childId} contacts={contacts} />}
          {contacts.length > 1 && <Caption>{t('emergency.contacts.orderHint')}</Caption>}
        </Column>
      }
      emptyState={
        <EmptyState
          picture='phone'
          title={t('emergency.contacts.emptyTitle')}
          description={t('emergency.contacts.emptyDescription', { name: child.name })}
        />
      }
      addButton={{
        label: t('emergency.contacts.add'),
        onPress: () => navigation.navigate('EditContact', { childId }),
      }}
    />
  );
}
