import { AdrenalineTimerScreen } from '@/screens/emergency/AdrenalineTimerScreen';
import { ContactsScreen } from '@/screens/emergency/ContactsScreen';
import { EditContactScreen } from '@/screens/emergency/EditContactScreen';
import { EditEmergencyNumberScreen } from '@/screens/emergency/EditEmergencyNumberScreen';
import { EditPlanDetailsScreen } from '@/screens/emergency/EditPlanDetailsScreen';
import { EditPlanStepsScreen } from '@/screens/emergency/EditPlanStepsScreen';
import { EmergencyPlanScreen } from '@/screens/emergency/EmergencyPlanScreen';
import { FullScreenPlanScreen } from '@/screens/emergency/FullScreenPlanScreen';
import { PhotoScreen } from '@/screens/emergency/PhotoScreen';

import { Stack } from './stack';

export const emergencyScreens = (
  <Stack.Group>
    <Stack.Screen name='EmergencyPlan' component={EmergencyPlanScreen} />
    <Stack.Screen name='FullScreenPlan' component={FullScreenPlanScreen} />
    <Stack.Screen name='AdrenalineTimer' component={AdrenalineTimerScreen} />
    <Stack.Screen name='EditPlanSteps' component={EditPlanStepsScreen} />
    <Stack.Screen name='EditPlanDetails' component={EditPlanDetailsScreen} />
    <Stack.Screen name='EditEmergencyNumber' component={EditEmergencyNumberScreen} />
    <Stack.Screen name='Contacts' component={ContactsScreen} />
    <Stack.Screen name='EditContact' component={EditContactScreen} />
    <Stack.Screen name='Photo' component={PhotoScreen} />
  </Stack.Group>
);
