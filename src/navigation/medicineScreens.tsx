import { EditDoseLogScreen } from '@/screens/medicines/EditDoseLogScreen';
import { EditMedicineScreen } from '@/screens/medicines/EditMedicineScreen';
import { MedicineScreen } from '@/screens/medicines/MedicineScreen';
import { MedicinesScreen } from '@/screens/medicines/MedicinesScreen';
import { ReplaceMedicineScreen } from '@/screens/medicines/ReplaceMedicineScreen';

import { Stack } from './stack';

export const medicineScreens = (
  <Stack.Group>
    <Stack.Screen name='Medicines' component={MedicinesScreen} />
    <Stack.Screen name='Medicine' component={MedicineScreen} />
    <Stack.Screen name='EditMedicine' component={EditMedicineScreen} />
    <Stack.Screen name='ReplaceMedicine' component={ReplaceMedicineScreen} />
    <Stack.Screen name='EditDoseLog' component={EditDoseLogScreen} />
  </Stack.Group>
);
