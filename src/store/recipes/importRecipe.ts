import { extractRecipe, type ExtractionFailure } from '@/domain/recipes/extraction/extractRecipe';
import { toRecipeText } from '@/domain/recipes/extraction/toRecipeText';
import { findSizeProblem } from '@/domain/recipes/parsing/recipeLimits';
import type { RecipeDraft } from '@/schemas/recipe';
import type { PageFailure } from '@/services/recipes';

import { importPhoto } from '../photoThunks';
import type { AppThunk } from '../types';

export type ImportFailure = PageFailure | ExtractionFailure | 'offline';

export type RecipeContent = Pick<RecipeDraft, 'title' | 'rawText' | 'sourceUrl' | 'photoNames'>;

type ImportResult = { status: 'imported'; content: RecipeContent } | { status: ImportFailure };

/** Returns the stored photo's name, or no name after a failure, which must not stop the swap. */
function importRecipePhoto(recipeId: string, imageUrl: string): AppThunk<string[]> {
  return async (dispatch, _getState, { services }) => {
    try {
      const photoName = await services.photoDownloader.downloadPhoto(imageUrl, fileUri =>
        dispatch(importPhoto(recipeId, fileUri))
      );
      return [photoName];
    } catch (error) {
      services.logger.logError('importRecipePhoto', error);
      return [];
    }
  };
}

/** Fetches the recipe at `url`, and stores its photo for the future record with `recipeId`. */
export function importRecipe(recipeId: string, url: string): AppThunk<ImportResult> {
  return async (dispatch, _getState, { services }) => {
    if (!(await services.connectivity.isOnline())) {
      return { status: 'offline' };
    }
    const page = await services.pageFetcher.fetchPage(url);
    if (page.status !== 'fetched') {
      return page;
    }
    const extraction = extractRecipe(page.html, page.finalUrl);
    if (extraction.status !== 'extracted') {
      return extraction;
    }
    const { recipe } = extraction;
    const rawText = toRecipeText(recipe);
    if (findSizeProblem(rawText)) {
      return { status: 'recipeTooLong' };
    }

    const { title, imageUrl } = recipe;
    const photoNames = imageUrl ? await dispatch(importRecipePhoto(recipeId, imageUrl)) : [];
    return { status: 'imported', content: { title, rawText, sourceUrl: url, photoNames } };
  };
}
