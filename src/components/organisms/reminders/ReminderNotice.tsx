import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { StatusCard } from '@/components/molecules/StatusCard';
import { MAX_REMINDER_COUNT } from '@/domain/reminders/reminderSchedule';
import { useRequestReminderPermission } from '@/hooks/reminders/useRequestReminderPermission';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { exactAlarmPermissionRequested } from '@/store/reminders/remindersSlice';

/** Explains why reminders are not scheduled or may be late. Otherwise it renders nothing. */
export function ReminderNotice(): ReactNode {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const dispatch = useAppDispatch();
  const failure = useAppSelector(state => state.reminders.failure);
  const requestReminderPermission = useRequestReminderPermission();
  const settingsAction = useAsyncAction('openAppSettings', () => systemUi.openAppSettings());
  if (failure === null) {
    return null;
  }

  const action = {
    requestable: { label: t('reminders.allow'), onPress: requestReminderPermission },
    denied: { label: t('reminders.openSettings'), onPress: settingsAction.run },
    error: { label: t('common.retry'), onPress: requestReminderPermission },
    inexact: {
      label: t('reminders.exactAlarms.allow'),
      onPress: () => dispatch(exactAlarmPermissionRequested()),
    },
    limitExceeded: null,
  }[failure];

  return (
    <StatusCard
      tone='info'
      icon='bell-off-outline'
      title={t(`reminders.failures.${failure}.title`)}
      description={t(`reminders.failures.${failure}.description`, { maxCount: MAX_REMINDER_COUNT })}
    >
      {action && <ActionButton variant='outlined' {...action} />}
    </StatusCard>
  );
}
