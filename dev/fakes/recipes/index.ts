import type { RecipeServices } from '@/services/recipes';

import type { FakeDevice } from '../fakeDevice';

export type RecipeFakes = RecipeServices;

export function createRecipeFakes(_device: FakeDevice): RecipeFakes {
  return {};
}
