import type { PageResult, RecipeServices, ShareReceiver } from '@/services/recipes';

import { findSamplePictureUri } from '../../fixtures/productPictures';
import {
  buildRecipePage,
  SAMPLE_RECIPES,
  SAMPLE_SITE_URL,
  type SampleRecipe,
} from '../../fixtures/recipePages';
import type { FakeDevice } from '../fakeDevice';

interface FakeShareReceiver extends ShareReceiver {
  simulateShare(text: string): void;
}

export interface RecipeFakes extends RecipeServices {
  shareReceiver: FakeShareReceiver;
}

/** Paths of the simulated site that do not give a recipe. */
const FAILURE_BY_PATH: Record<string, PageResult> = {
  slow: { status: 'timeout' },
  'members-only': { status: 'refused' },
  huge: { status: 'tooLarge' },
  about: { status: 'fetched', html: '<h1>About us</h1>', finalUrl: `${SAMPLE_SITE_URL}/about` },
};

function findByUrl<TValue>(valueByPath: Record<string, TValue>, url: string): TValue | undefined {
  return Object.entries(valueByPath).find(([path]) =>
    url.startsWith(`${SAMPLE_SITE_URL}/${path}`)
  )?.[1];
}

function buildPageResult(url: string, recipe: SampleRecipe, imageUrl: string): PageResult {
  const html = buildRecipePage({
    name: recipe.title,
    image: imageUrl,
    recipeYield: recipe.servingCount,
    totalTime: `PT${recipe.totalMinutes}M`,
    recipeIngredient: recipe.ingredients,
    recipeInstructions: recipe.steps.map(text => ({ '@type': 'HowToStep', text })),
  });
  return { status: 'fetched', html, finalUrl: url };
}

/** A link to any other site gives one fixed recipe, whose title says that it is simulated. */
function getPage(url: string): PageResult {
  if (!url.startsWith(SAMPLE_SITE_URL)) {
    const recipe = { ...SAMPLE_RECIPES['banana-pancakes'], title: 'Pancakes (simulated page)' };
    return buildPageResult(url, recipe, `${SAMPLE_SITE_URL}/banana-pancakes.jpg`);
  }
  const recipe = findByUrl<SampleRecipe>(SAMPLE_RECIPES, url);
  return recipe
    ? buildPageResult(url, recipe, `${url}.jpg`)
    : (findByUrl(FAILURE_BY_PATH, url) ?? { status: 'notFound' });
}

function createFakeShareReceiver(): FakeShareReceiver {
  const listeners = new Set<() => void>();
  const pendingTexts: string[] = [];
  return {
    takeSharedText: () => pendingTexts.shift() ?? null,
    subscribe: listener => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    simulateShare: text => {
      pendingTexts.push(text);
      listeners.forEach(listener => listener());
    },
  };
}

export function createRecipeFakes(device: FakeDevice): RecipeFakes {
  return {
    pageFetcher: {
      fetchPage: async url => (device.getState().isOnline ? getPage(url) : { status: 'failed' }),
    },
    photoDownloader: {
      downloadPhoto: async (url, consumeFile) => {
        const photoUri =
          findByUrl<SampleRecipe>(SAMPLE_RECIPES, url)?.drawPhoto?.() ?? findSamplePictureUri(url);
        if (!photoUri || !device.getState().isOnline) {
          throw new Error(`Simulated download failure for url=${url}`);
        }
        return consumeFile(photoUri);
      },
    },
    shareReceiver: createFakeShareReceiver(),
  };
}
