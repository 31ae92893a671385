import { EditRecipeDraftScreen } from '@/screens/recipes/EditRecipeDraftScreen';
import { EditSavedRecipeScreen } from '@/screens/recipes/EditSavedRecipeScreen';
import { SavedRecipeScreen } from '@/screens/recipes/SavedRecipeScreen';
import { SavedRecipesScreen } from '@/screens/recipes/SavedRecipesScreen';
import { SwapInputScreen } from '@/screens/recipes/SwapInputScreen';
import { SwapResultScreen } from '@/screens/recipes/SwapResultScreen';

import { Stack } from './stack';

export const recipeScreens = (
  <Stack.Group>
    <Stack.Screen name='SwapInput' component={SwapInputScreen} />
    <Stack.Screen name='SwapResult' component={SwapResultScreen} />
    <Stack.Screen name='EditRecipeDraft' component={EditRecipeDraftScreen} />
    <Stack.Screen name='SavedRecipes' component={SavedRecipesScreen} />
    <Stack.Screen name='SavedRecipe' component={SavedRecipeScreen} />
    <Stack.Screen name='EditSavedRecipe' component={EditSavedRecipeScreen} />
  </Stack.Group>
);
