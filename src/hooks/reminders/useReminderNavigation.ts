import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';

/** Opens the record of a tapped reminder. Call it from Home, which stays mounted below the stack. */
export function useReminderNavigation(): void {
  const navigation = useNavigation();
  const { notificationScheduler } = useServices();

  useEffect(
    () =>
      notificationScheduler.subscribeToTaps(({ recordType, recordId, childId }) => {
        if (recordType === 'medicine') {
          navigation.navigate('Medicine', { childId, medicineId: recordId });
        } else if (recordType === 'appointment') {
          navigation.navigate('ClinicVisit', { childId });
        } else if (recordType === 'doseLog') {
          navigation.navigate('AdrenalineTimer', { childId });
        } else {
          navigation.navigate('OitPlan', { childId, planId: recordId });
        }
      }),
    [navigation, notificationScheduler]
  );
}
