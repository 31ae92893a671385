import { isAdrenalineDevice } from '@/domain/medicines/medicineStatus';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { Medicine } from '@/schemas/medicine';
import { remindersSlice } from '@/store/reminders/remindersSlice';

import { useRequestReminderPermission } from './useRequestReminderPermission';

type SavedMedicine = Pick<Medicine, 'id' | 'kind' | 'expiry' | 'dailyTimes'>;

/** The returned function starts the prompts that follow the save of `medicine`. It never throws. */
export function useMedicineReminderPrompts(): (
  medicine: SavedMedicine,
  previousExpiry: Medicine['expiry']
) => void {
  const dispatch = useAppDispatch();
  const requestReminderPermission = useRequestReminderPermission();
  return (medicine, previousExpiry) => {
    const { id, expiry, dailyTimes } = medicine;
    // An adrenaline device without an expiry still needs the timer's notification.
    if (isAdrenalineDevice(medicine) || expiry !== null || dailyTimes.length > 0) {
      requestReminderPermission();
    }
    if (isAdrenalineDevice(medicine) && expiry !== previousExpiry) {
      dispatch(remindersSlice.actions.expiryPromptChanged(id));
    }
  };
}
