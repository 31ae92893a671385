import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '@/components/dialogs/AppDialog';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { exactAlarmPermissionRequested, remindersSlice } from '@/store/reminders/remindersSlice';

/** Android has no prompt for exact alarms, only a settings page, so the app gives the reason first. */
export function ExactAlarmDialog(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isVisible = useAppSelector(state => state.reminders.isExactAlarmDialogVisible);

  function closeDialog(): void {
    dispatch(remindersSlice.actions.exactAlarmDialogToggled(false));
  }

  function openSetting(): void {
    closeDialog();
    dispatch(exactAlarmPermissionRequested());
  }

  return (
    isVisible && (
      <AppDialog
        title={t('reminders.exactAlarms.title')}
        description={t('reminders.failures.inexact.description')}
        dismissLabel={t('reminders.exactAlarms.cancel')}
        onDismiss={closeDialog}
        action={{ label: t('reminders.exactAlarms.confirm'), onPress: openSetting }}
      />
    )
  );
}
