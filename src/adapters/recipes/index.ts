import type { RecipeServices } from '@/services/recipes';

import { createPageFetcher } from './pageFetcher';
import { createPhotoDownloader } from './photoDownloader';
import { createShareReceiver } from './shareReceiver';

export function createRecipeAdapters(): RecipeServices {
  return {
    pageFetcher: createPageFetcher(),
    photoDownloader: createPhotoDownloader(),
    shareReceiver: createShareReceiver(),
  };
}
