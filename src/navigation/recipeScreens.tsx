import { SwapInputScreen } from '@/screens/recipes/SwapInputScreen';
import { SwapResultScreen } from '@/screens/recipes/SwapResultScreen';

import { Stack } from './stack';

export const recipeScreens = (
  <Stack.Group>
    <Stack.Screen name='SwapInput' component={SwapInputScreen} />
    <Stack.Screen name='SwapResult' component={SwapResultScreen} />
  </Stack.Group>
);
