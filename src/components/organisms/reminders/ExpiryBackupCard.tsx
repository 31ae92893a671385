import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { ButtonRow } from '@/components/atomic/Layout';
import { StatusCard } from '@/components/molecules/StatusCard';
import { listExpiryWarnings } from '@/domain/reminders/expiryWarnings';
import { useMedicines } from '@/hooks/medicines/useMedicines';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useChildName } from '@/hooks/useChildName';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { formatExpiryEvent } from '@/presenters/remindersText';
import type { Medicine } from '@/schemas/medicine';
import { remindersSlice } from '@/store/reminders/remindersSlice';

interface ExpiryBackupCardProps {
  device: Medicine;
  onDismiss?: () => void;
}

/** Offers the ways to get an expiry reminder from an app that is no longer opened. */
export function ExpiryBackupCard({ device, onDismiss }: ExpiryBackupCardProps): ReactNode {
  const { t } = useTranslation();
  const { calendar, notificationScheduler, systemUi } = useServices();
  const { canHibernate } = notificationScheduler;
  const dateFormatter = useDateFormatter();
  const now = useNow();
  const childName = useChildName(device.childId);
  const warning = listExpiryWarnings(device).find(({ date }) => date > now);
  const settingsAction = useAsyncAction('openAppSettings', () => systemUi.openAppSettings());
  const calendarAction = useAsyncAction(
    'openEventForm',
    async (date: Date) => {
      await calendar.openEventForm(formatExpiryEvent(device, childName, date, dateFormatter));
      // With hibernation, the card still has its settings button to offer.
      if (!canHibernate) {
        onDismiss?.();
      }
    },
    t('reminders.backup.calendarFailed')
  );

  return (
    warning && (
      <StatusCard
        tone={onDismiss ? 'info' : 'plain'}
        icon='calendar-clock-outline'
        title={t('reminders.backup.title')}
        description={t(canHibernate ? 'reminders.backup.hibernation' : 'reminders.backup.calendar')}
      >
        <ButtonRow>
          {canHibernate && (
            <ActionButton
              variant='outlined'
              label={t('reminders.backup.openSettings')}
              onPress={settingsAction.run}
            />
          )}
          <ActionButton
            variant='outlined'
            label={t('reminders.backup.addEvent')}
            onPress={() => calendarAction.run(warning.date)}
          />
          {onDismiss && (
            <ActionButton
              variant='text'
              label={t('reminders.backup.dismiss')}
              onPress={onDismiss}
            />
          )}
        </ButtonRow>
      </StatusCard>
    )
  );
}

/** Shows `ExpiryBackupCard` for the adrenaline expiry that was just saved, until it is dismissed. */
export function ExpiryBackupPrompt({ childId }: { childId: string }): ReactNode {
  const dispatch = useAppDispatch();
  const medicineId = useAppSelector(state => state.reminders.expiryPromptMedicineId);
  const device = useMedicines({ childId }).data?.find(({ id }) => id === medicineId);
  return (
    device && (
      <ExpiryBackupCard
        device={device}
        onDismiss={() => dispatch(remindersSlice.actions.expiryPromptChanged(null))}
      />
    )
  );
}
