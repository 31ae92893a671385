import { AllergenHistoryScreen } from '@/screens/trials/AllergenHistoryScreen';
import { EditFoodTrialScreen } from '@/screens/trials/EditFoodTrialScreen';
import { EditLadderStepScreen } from '@/screens/trials/EditLadderStepScreen';
import { EditTrialEntryScreen } from '@/screens/trials/EditTrialEntryScreen';
import { FoodTrialsScreen } from '@/screens/trials/FoodTrialsScreen';
import { IntroductionScreen } from '@/screens/trials/IntroductionScreen';
import { LadderScreen } from '@/screens/trials/LadderScreen';
import { PauseLadderStepScreen } from '@/screens/trials/PauseLadderStepScreen';

import { Stack } from './stack';

export const trialScreens = (
  <Stack.Group>
    <Stack.Screen name='FoodTrials' component={FoodTrialsScreen} />
    <Stack.Screen name='AllergenHistory' component={AllergenHistoryScreen} />
    <Stack.Screen name='EditFoodTrial' component={EditFoodTrialScreen} />
    <Stack.Screen name='Introduction' component={IntroductionScreen} />
    <Stack.Screen name='EditTrialEntry' component={EditTrialEntryScreen} />
    <Stack.Screen name='Ladder' component={LadderScreen} />
    <Stack.Screen name='EditLadderStep' component={EditLadderStepScreen} />
    <Stack.Screen name='PauseLadderStep' component={PauseLadderStepScreen} />
  </Stack.Group>
);
