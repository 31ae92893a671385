import type { FakeDeviceState } from '../../../dev/fakes/fakeDevice';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { SAMPLE_SITE_URL } from '../../../dev/fixtures/recipePages';
import { buildRecipe } from '../../../dev/fixtures/recipes';
import type { AppDriver } from '../support/appDriver';
import { defineScenes } from '../support/scenes';

const RECIPE_TEXT = `Sticky noodle bowls with crunchy greens and a fried egg on top

For the noodles:
200 g rice noodles
2 tbsp peanut butter
1 tbsp Zingo relish
For the topping:
1 tbsp egg powder
1 tbsp margarine

Method
Soak the noodles for 5 minutes, then toss them in the sauce.
Scatter with sesame seeds and serve.`;

const CAKE_TEXT = `Birthday cake
Serves 12
Total time: 50 minutes
225 g butter, softened
225 g caster sugar
4 eggs, plus another to glaze
2 tbsp milk
200 g self-raising flour
Heat the oven to 190°C. Grease two 20 cm tins.
Beat the butter with the sugar until pale, then work in the eggs one by one.
Fold in the flour, then loosen with the milk.
Bake for 20 minutes, and serve with cream.`;

async function submitField(app: AppDriver, label: string, text: string, siblingName?: string) {
  await app.pressButton(/^Swap a recipe/);
  if (siblingName) {
    await app.toggleCheckbox(siblingName);
  }
  await app.fillField(label, text);
  await app.pressButton('Find swaps');
}

async function openOtherChoices(app: AppDriver) {
  await submitField(app, 'Recipe', 'Shortbread\n\n150 g butter or olive oil\n200 g flour');
  await app.pressButton(/^Other choices/);
}

function submitLink(app: AppDriver, path: string) {
  return submitField(app, 'Paste link', `${SAMPLE_SITE_URL}/${path}`);
}

async function openSavedRecipes(
  app: AppDriver,
  storageMode: FakeDeviceState['storageMode'] = 'normal'
) {
  await app.getButton(/^Saved recipes/).waitFor();
  await app.setDeviceState({ storageMode });
  await app.pressButton(/^Saved recipes/);
}

async function openSavedRecipe(app: AppDriver, name: RegExp) {
  await openSavedRecipes(app);
  await app.pressButton(name);
}

defineScenes('recipes', [
  {
    name: 'input',
    navigate: app => app.pressButton(/^Swap a recipe/),
    expectedText: 'Find swaps',
    isFilled: true,
  },
  {
    name: 'input-one-child',
    dataSet: {
      changes: [buildChild('Ada'), buildAllergy('ada', 'milk'), buildAllergy('ada', 'egg')],
    },
    navigate: app => app.pressButton(/^Swap a recipe/),
    expectedText: 'For Ada',
    isFilled: true,
  },
  {
    name: 'input-invalid',
    navigate: app => submitField(app, 'Paste link', 'pancakes'),
    expectedText: /isn’t a web link/,
  },
  {
    name: 'input-offline',
    deviceState: { isOnline: false },
    navigate: async app => {
      await submitLink(app, 'banana-pancakes');
      await app.getButton(/^Already in your recipes/).waitFor();
      await app.fillField('Recipe', '2 eggs\n200 ml milk');
    },
    expectedText: /^Can't fetch link offline/,
    isFilled: true,
  },
  {
    name: 'input-no-recipe',
    navigate: app => submitLink(app, 'about'),
    expectedText: /couldn’t find a recipe/,
  },
  {
    name: 'result-saved-copy',
    navigate: app => submitLink(app, 'lemon-cheesecake'),
    expectedText: 'Already in your recipes',
  },
  {
    name: 'result',
    dataSet: 'childrenOnly',
    navigate: app => submitLink(app, 'lemon-cheesecake'),
    expectedText: 'Option 1',
    isFilled: true,
  },
  {
    name: 'result-siblings',
    navigate: app => submitField(app, 'Recipe', RECIPE_TEXT, 'Theo'),
    expectedText: 'Option 1',
    isFilled: true,
  },
  {
    name: 'result-long-names',
    dataSet: 'largeFamily',
    navigate: app => submitField(app, 'Recipe', RECIPE_TEXT, 'Isla'),
    expectedText: 'Nothing was checked for Isla',
    isFilled: true,
  },
  {
    name: 'result-partly-checked',
    dataSet: { changes: [buildChild('Ada'), buildAllergy('ada', 'Zingo')] },
    navigate: app => submitField(app, 'Recipe', '2 leeks, 3 potatoes, 1 litre water'),
    expectedText: 'Only partly checked',
  },
  {
    name: 'result-art',
    navigate: app => submitField(app, 'Recipe', CAKE_TEXT),
    expectedText: '4 eggs is a lot to replace',
    isFilled: true,
  },
  {
    name: 'result-notices',
    dataSet: {
      changes: [
        buildChild('Ada'),
        buildAllergy('ada', 'egg'),
        buildAllergy('ada', 'Kiwi', { confirmed: false }),
        buildReaction('ada', { food: 'Butter' }),
      ],
    },
    navigate: app => submitField(app, 'Recipe', CAKE_TEXT),
    expectedText: /^Ada reacted to/,
    isFilled: true,
  },
  {
    name: 'other-choices',
    navigate: openOtherChoices,
    expectedText: 'Always use this',
    isFilled: true,
  },
  {
    name: 'own-substitute',
    navigate: async app => {
      await openOtherChoices(app);
      await app.pressButton('Add your own substitute');
      await app.fillField('Name', 'Golden spread');
      await app.fillField('Its ingredients', 'Sunflower oil, water, buttermilk, salt');
    },
    expectedText: 'Won’t be offered for Ada',
    isFilled: true,
  },
  {
    name: 'own-substitute-products',
    navigate: async app => {
      await openOtherChoices(app);
      await app.pressButton('Add your own substitute');
      await app.pressButton('Use a scanned product');
    },
    expectedText: 'Sea salt crisps',
  },
  {
    name: 'lines',
    dataSet: { changes: [buildChild('Ada'), buildAllergy('ada', 'milk')] },
    navigate: async app => {
      await submitField(
        app,
        'Recipe',
        'Leek bake\nButter:\n2 leeks\n1 tbsp Zingo relish\nBake the leeks until soft.'
      );
      await app.pressButton('Lines');
      await app.selectRadio('Ingredient: Butter');
      await app.getButton(/^Undo the correction/).waitFor();
    },
    expectedText: /^Did we misread a line/,
    isFilled: true,
  },
  {
    name: 'cook',
    navigate: async app => {
      await submitField(app, 'Recipe', CAKE_TEXT, 'Theo');
      await app.pressButton('Cook');
      await app.toggleCheckbox('225 g caster sugar');
    },
    expectedText: 'Check these packs',
    isFilled: true,
  },
  {
    name: 'saved-list-no-favourites',
    dataSet: { changes: [buildChild('Ada'), buildRecipe('ada', 'Carrot soup')] },
    navigate: async app => {
      await openSavedRecipes(app);
      await app.selectRadio('Favourites');
    },
    expectedText: 'No favourites yet',
  },
  {
    name: 'saved-list',
    navigate: app => openSavedRecipes(app),
    expectedText: 'Lemon cheesecake',
    isFilled: true,
  },
  {
    name: 'saved-list-empty',
    dataSet: 'childrenOnly',
    navigate: app => openSavedRecipes(app),
    expectedText: 'No saved recipes yet',
  },
  {
    name: 'saved-list-loading',
    navigate: app => openSavedRecipes(app, 'stalled'),
    expectedText: 'Saved recipes',
  },
  {
    name: 'saved-list-error',
    navigate: app => openSavedRecipes(app, 'failingReads'),
    expectedText: 'This didn’t load',
  },
  {
    name: 'saved-list-no-results',
    navigate: async app => {
      await openSavedRecipes(app);
      await app.page.getByRole('searchbox').fill('haggis');
    },
    expectedText: 'No recipes match',
  },
  {
    name: 'saved',
    navigate: app => openSavedRecipe(app, /^Roast tomato soup/),
    expectedText: 'Adapted for Ada and Theo',
    isFilled: true,
  },
  {
    name: 'saved-changed',
    navigate: app => openSavedRecipe(app, /^Banana pancakes/),
    expectedText: 'Changed since you saved it',
  },
  {
    name: 'editor',
    navigate: async app => {
      await openSavedRecipe(app, /^Banana pancakes/);
      await app.pressButton('Edit recipe');
    },
    expectedText: 'Save changes',
    isFilled: true,
  },
]);
