// The current API needs a calendar permission for its form. This one needs none from iOS 17.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { Calendar } from '@/services/reminders';

export function createCalendar(): Calendar {
  return {
    openEventForm: async event => {
      if (Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17) {
        await requestCalendarPermissionsAsync();
      }
      await createEventInCalendarAsync({ ...event, alarms: [{ relativeOffset: 0 }] });
    },
  };
}
