import { EditAllergyScreen } from '@/screens/children/EditAllergyScreen';
import { EditChildScreen } from '@/screens/children/EditChildScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { AllergenReferenceScreen } from '@/screens/settings/AllergenReferenceScreen';
import { CommonAllergensScreen } from '@/screens/settings/CommonAllergensScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import { diaryScreens } from './diaryScreens';
import { emergencyScreens } from './emergencyScreens';
import { medicineScreens } from './medicineScreens';
import { oitScreens } from './oitScreens';
import { recipeScreens } from './recipeScreens';
import { scannerScreens } from './scannerScreens';
import { Stack } from './stack';
import { trialScreens } from './trialScreens';

/** The screens of a family that has at least one child. The first is the initial route. */
export const familyScreens = (
  <Stack.Group>
    <Stack.Screen name='Home' component={HomeScreen} />
    <Stack.Screen name='EditChild' component={EditChildScreen} />
    <Stack.Screen name='EditAllergy' component={EditAllergyScreen} />
    <Stack.Screen name='Settings' component={SettingsScreen} />
    <Stack.Screen name='CommonAllergens' component={CommonAllergensScreen} />
    <Stack.Screen name='AllergenReference' component={AllergenReferenceScreen} />
    {recipeScreens}
    {scannerScreens}
    {emergencyScreens}
    {diaryScreens}
    {medicineScreens}
    {trialScreens}
    {oitScreens}
  </Stack.Group>
);
