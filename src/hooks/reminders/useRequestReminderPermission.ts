import { useAppDispatch } from '@/hooks/useAppStore';
import { reminderPermissionRequested } from '@/store/reminders/remindersSlice';

/**
 * The returned function shows the system prompt if it can be shown, then schedules the reminders.
 * It returns at once and never throws, so it cannot fail the save that precedes it.
 */
export function useRequestReminderPermission(): () => void {
  const dispatch = useAppDispatch();
  return () => void dispatch(reminderPermissionRequested());
}
