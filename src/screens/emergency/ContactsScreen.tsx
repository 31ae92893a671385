import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/atomic/AppText';
import { IconAction } from '@/components/atomic/IconAction';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListCard } from '@/components/molecules/ListRow';
import { ListTemplate } from '@/components/templates/ListTemplate';
import { buildOrderSwap } from '@/domain/records/recordOrder';
import { useContacts } from '@/hooks/emergency/usePlan';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useChildProfile } from '@/hooks/useFamily';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import type { Contact } from '@/schemas/actionPlan';
import type { ScreenProps } from '@/screens/routes';
import { joinDetails } from '@/translations/formatters';

export function ContactsScreen({ navigation, route }: ScreenProps<'Contacts'>): ReactNode {
  const { t } = useTranslation();
  const { childId } = route.params;
  const { child } = useChildProfile(childId);
  const writeRecords = useWriteRecords();
  const result = useContacts(childId);
  const contacts = result.data ?? [];
  const swapContacts = useAsyncAction((index: number) =>
    writeRecords(buildOrderSwap(contacts, index))
  );

  function renderContact({ id, name, role, phone }: Contact): ReactNode {
    const index = contacts.findIndex(contact => contact.id === id);
    return (
      <ListCard
        title={name}
        description={joinDetails(role, phone)}
        onPress={() => navigation.navigate('EditContact', { childId, contactId: id })}
        trailing={
          contacts.length > 1 && (
            <>
              <IconAction
                icon='arrow-up'
                label={t('emergency.contacts.moveUp', { name })}
                isDisabled={index === 0}
                onPress={() => swapContacts.run(index - 1)}
              />
              <IconAction
                icon='arrow-down'
                label={t('emergency.contacts.moveDown', { name })}
                isDisabled={index === contacts.length - 1}
                onPress={() => swapContacts.run(index)}
              />
            </>
          )
        }
      />
    );
  }

  return (
    <ListTemplate
      title={t('emergency.contacts.listTitle', { name: child.name })}
      result={result}
      renderItem={renderContact}
      header={contacts.length > 1 && <Caption>{t('emergency.contacts.orderHint')}</Caption>}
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
