import { EditOitDoseScreen } from '@/screens/oit/EditOitDoseScreen';
import { EditOitPlanScreen } from '@/screens/oit/EditOitPlanScreen';
import { OitPlanScreen } from '@/screens/oit/OitPlanScreen';
import { OitPlansScreen } from '@/screens/oit/OitPlansScreen';

import { Stack } from './stack';

export const oitScreens = (
  <Stack.Group>
    <Stack.Screen name='OitPlans' component={OitPlansScreen} />
    <Stack.Screen name='OitPlan' component={OitPlanScreen} />
    <Stack.Screen name='EditOitPlan' component={EditOitPlanScreen} />
    <Stack.Screen name='EditOitDose' component={EditOitDoseScreen} />
  </Stack.Group>
);
