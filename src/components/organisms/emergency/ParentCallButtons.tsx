import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { ButtonRow } from '@/components/atomic/Layout';
import { formatContactLabel } from '@/presenters/emergencyText';
import type { Contact } from '@/schemas/actionPlan';

import { PhoneCall } from './PhoneCall';

const MAX_BUTTON_COUNT = 2;

/** Calls the contacts at the top of the list. It renders nothing without `contacts`. */
export function ParentCallButtons({
  contacts = [],
}: {
  contacts: Contact[] | undefined;
}): ReactNode {
  const { t } = useTranslation();

  function renderButton(contact: Contact): ReactNode {
    const name = formatContactLabel(contact, contacts);
    return (
      <PhoneCall key={contact.id} phone={contact.phone}>
        {startCall => (
          <ActionButton
            variant='tonal'
            icon='phone'
            label={name}
            aria-label={t('emergency.call.person', { name })}
            onPress={startCall}
          />
        )}
      </PhoneCall>
    );
  }

  return (
    contacts.length > 0 && (
      <ButtonRow>{contacts.slice(0, MAX_BUTTON_COUNT).map(renderButton)}</ButtonRow>
    )
  );
}
